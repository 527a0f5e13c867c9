import { ActivityIndicator, StyleSheet } from 'react-native';

import { PhotoGallery } from './PhotoGallery';
import { THUMBNAIL_SIZE } from './PhotoThumbnail';
import { useFeedback } from '../../context/FeedbackContext';
import { MAX_PHOTO_COUNT } from '../../domain/photos';
import { useDeletePhotoFiles } from '../../services/photos.service';
import { colors, radius } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Shows up to six picked photos and the button that opens `picker`, from `usePhotoPicker`. */
export function PhotoField({ photos, picker, onChange }) {
  const { confirm } = useFeedback();
  const deletePhotoFiles = useDeletePhotoFiles();

  async function handleRemove(index) {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      confirmLabel: 'Remove photo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onChange(photos.filter((photo) => photo !== photos[index]));
    await deletePhotoFiles([photos[index]]);
  }

  return (
    <PhotoGallery photoIds={photos.map(({ id }) => id)} onRemove={handleRemove}>
      {photos.length < MAX_PHOTO_COUNT && (
        <Touchable
          aria-label="Add a photo"
          aria-busy={picker.isBusy}
          disabled={picker.isBusy}
          onPress={() => picker.open(MAX_PHOTO_COUNT - photos.length)}
          style={styles.addButton}
        >
          {picker.isBusy ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name="camera-outline" size={24} color="accent" />
          )}
        </Touchable>
      )}
      <AppText variant="secondary">
        {photos.length === 0
          ? `Add up to ${MAX_PHOTO_COUNT} photos`
          : `${photos.length} of ${MAX_PHOTO_COUNT} photos`}
      </AppText>
      {picker.sheet}
    </PhotoGallery>
  );
}

const styles = StyleSheet.create({
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
});

import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { isUnreachable } from '../../api/errors';
import { usePhotoUri } from '../../services/photos.service';
import { colors } from '../../styles/theme';
import { Icon } from '../Icon';

/** Fills its frame with a photo from this phone or the server. `size` is `thumbnail` or `full`. */
export function PhotoImage({ photoId, size = 'thumbnail', style }) {
  const { data: uri, error, isPending } = usePhotoUri(photoId, size);
  const [brokenUri, setBrokenUri] = useState(null);
  const isShown = Boolean(uri) && uri !== brokenUri;
  return (
    <View style={[styles.frame, style]}>
      {isPending && <ActivityIndicator color={colors.secondary} />}
      {isShown && (
        <Image
          testID={`photo-${photoId}`}
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isPending && !isShown && (
        <View accessible role="img" aria-label="Photo not loaded">
          <Icon
            name={isUnreachable(error) ? 'cloud-offline-outline' : 'image-outline'}
            color="secondary"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
});

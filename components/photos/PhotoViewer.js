import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableImage } from './ZoomableImage';
import { useBackButton } from '../../hooks/useBackButton';
import { usePhotoUri } from '../../services/photos.service';
import { colors, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { QueryState } from '../QueryState';
import { Row } from '../Stack';

/** A full-screen viewer, open while it is mounted. It renders in the portal, below the PIN pad. */
export function PhotoViewer({ photoIds, initialIndex = 0, onRemove, onClose }) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const query = usePhotoUri(photoIds[index], 'full');
  useBackButton(onClose);

  const lastIndex = photoIds.length - 1;
  const title = `Photo ${index + 1} of ${photoIds.length}`;
  const stepIndex = (step) => setIndex(Math.min(Math.max(index + step, 0), lastIndex));

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          <IconButton icon="close" label="Close photo" onPress={onClose} />
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {onRemove && (
            <Button
              variant="text"
              icon="trash-outline"
              label="Remove"
              onPress={() => onRemove(index)}
            />
          )}
        </Row>
        <QueryState query={query}>
          {(uri) => <ZoomableImage key={uri} uri={uri} label={title} onStep={stepIndex} />}
        </QueryState>
        {lastIndex > 0 && (
          <Row justify="space-between" style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => stepIndex(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              disabled={index === lastIndex}
              onPress={() => stepIndex(1)}
            />
          </Row>
        )}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  bar: { padding: spacing.xs },
  title: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { PhotoImage } from './PhotoImage';
import { radius } from '../../styles/theme';
import { Touchable } from '../Touchable';

export const THUMBNAIL_SIZE = 64;

export function PhotoThumbnail({ photoId, label, size = THUMBNAIL_SIZE, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <PhotoImage photoId={photoId} style={[styles.image, { width: size, height: size }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.control },
});

import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';

/** Lays children out vertically. `gap` is a key of `spacing`, or `none`. */
export function Column({ gap = 'md', isFlexible, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

/** Lays children out horizontally. `gap` is a key of `spacing`, or `none`. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  isFlexible,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});

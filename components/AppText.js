import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../styles/theme';

/** `variant` is a key of `typography` and `color` is a key of `colors`. */
export function AppText({ variant = 'body', color, align, style, ...props }) {
  const colorName = color ?? (variant === 'secondary' ? 'secondary' : 'text');
  return (
    <Text
      style={[
        styles.text,
        typography[variant],
        { color: colors[colorName], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
});

import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../styles/theme';

/** Joins a number to `h` or `min` with a no-break space, so that no line starts with the unit. */
const joinUnits = (text) => text.replace(/(\d) (h|min)\b/g, '$1\u00A0$2');

/** `variant` is a key of `typography` and `color` is a key of `colors`. */
export function AppText({ variant = 'body', color, align, style, children, ...props }) {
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
    >
      {typeof children === 'string' ? joinUnits(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
});

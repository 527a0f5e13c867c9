import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { colors, radius, spacing } from '../styles/theme';

/** `variant` is `plain`, `highlight` or `outline`. With `onPress`, the card is a button. */
export function Card({ variant = 'plain', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[variant], style]} {...props} />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children, style }) {
  return (
    <Card style={[styles.list, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    gap: spacing.sm,
  },
  plain: { backgroundColor: colors.card },
  highlight: {
    backgroundColor: colors.highlight,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    borderRadius: radius.highlight,
  },
  outline: { borderWidth: 1, borderColor: colors.border },
  list: { paddingVertical: spacing.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});

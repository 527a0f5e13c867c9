import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';
import { TOUCH_TARGET, spacing } from '../styles/theme';

/** A row of a `ListCard`. `value` is text at its end, and `accessory` is any element there. */
export function ListRow({ icon, title, subtitle, value, accessory, color, onPress, ...props }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress} {...props}>
      {icon && <Icon name={icon} size={22} color={color ?? 'accent'} />}
      <Column gap="none" isFlexible>
        <AppText color={color}>{title}</AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </Column>
      {Boolean(value) && (
        <AppText align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
      {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '55%' },
});

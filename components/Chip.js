import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, getTint, radius, spacing } from '../styles/theme';

/** A small status label. `color` is a key of `colors`. */
export function Chip({ label, icon, color = 'accent', style }) {
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colors[color]) }, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});

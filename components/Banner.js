import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { colors, getTint, radius, spacing } from '../styles/theme';

const DEFAULT_ICONS = {
  secondary: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/** An inline notice. `color` is `secondary`, `accent`, `success`, `warning` or `error`. */
export function Banner({ message, color = 'secondary', icon, actionLabel, onAction }) {
  const backgroundColor = color === 'secondary' ? colors.card : getTint(colors[color]);
  return (
    <View
      role={color === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[color]} size={18} color={color} />
      <AppText variant="secondary" color={color} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
});

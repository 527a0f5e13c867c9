import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { TOUCH_TARGET, colors, radius, spacing } from '../styles/theme';

const CONTENT_COLORS = { primary: 'onAccent', outline: 'accent', text: 'accent', danger: 'error' };

/** `variant` is `primary`, `outline`, `text` or `danger`. */
export function Button({ label, icon, variant = 'primary', isLoading, disabled, style, ...props }) {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant="strong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.accent },
  text: { paddingHorizontal: spacing.sm },
  danger: { borderWidth: 1, borderColor: colors.error },
});

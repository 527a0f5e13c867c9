import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Column } from '../Stack';

/** Puts a field's error, or else its hint, below it. */
export function FieldFrame({ error, hint, style, children }) {
  return (
    <Column gap="xs" style={style}>
      {children}
      {error ? (
        <AppText variant="secondary" color="error" role="alert">
          {error}
        </AppText>
      ) : (
        Boolean(hint) && <AppText variant="secondary">{hint}</AppText>
      )}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});

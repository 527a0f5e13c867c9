import { FormikContext } from 'formik';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useRevealView } from '../../context/ScrollContext';
import { colors, radius, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Column } from '../Stack';

/** Returns a ref whose view scrolls into sight when a submit ends with `error` set. */
function useRevealAfterSubmit(error) {
  const viewRef = useRef(null);
  const revealView = useRevealView();
  const { submitCount = 0, isSubmitting } = useContext(FormikContext) ?? {};
  const handleSubmitEnd = useEffectEvent(() => {
    if (error) revealView(viewRef.current);
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) handleSubmitEnd();
  }, [submitCount, isSubmitting]);
  return viewRef;
}

/** Puts a field's error, or else its hint, below it. */
export function FieldFrame({ error, hint, style, children }) {
  const viewRef = useRevealAfterSubmit(error);
  return (
    <Column ref={viewRef} gap="xs" style={style}>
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

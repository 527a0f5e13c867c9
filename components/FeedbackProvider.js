import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Stack';
import { getErrorMessage } from '../api/errors';
import { FeedbackContext } from '../context/FeedbackContext';
import { colors, radius, spacing } from '../styles/theme';

const TOAST_DURATION_MS = 5000;
// Keeps a toast above the tab bar and a form's submit button.
const TOAST_BOTTOM_OFFSET = 68;

/** Hosts the sheets, confirmation dialog and toast of the screens below it. */
export function FeedbackProvider({ children }) {
  const [confirmation, setConfirmation] = useState(null);
  const [toast, setToast] = useState(null);

  const feedback = useMemo(() => {
    let toastCount = 0;
    const showToast = (message, options) => setToast({ id: toastCount++, message, ...options });
    return {
      confirm(options) {
        // The keyboard would cover the dialog's buttons.
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmation({ ...options, resolve }));
      },
      showToast,
      showError: (error) => showToast(getErrorMessage(error)),
    };
  }, []);

  function handleAnswer(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <FeedbackContext.Provider value={feedback}>
      <Portal.Host>
        {children}
        {confirmation && <ConfirmationDialog {...confirmation} onAnswer={handleAnswer} />}
      </Portal.Host>
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast((current) => (current === toast ? null : current))}
          action={toast.actionLabel && { label: toast.actionLabel, onPress: toast.onAction }}
          wrapperStyle={styles.toast}
          style={styles.toastBox}
        >
          {toast.message}
        </Snackbar>
      )}
    </FeedbackContext.Provider>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}) {
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <Column role="alertdialog" style={styles.dialogContent}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="secondary">{message}</AppText>}
          <Column gap="xs">
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button variant="text" label={cancelLabel} onPress={() => onAnswer(false)} />
          </Column>
        </Column>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.dialog, backgroundColor: colors.card },
  dialogContent: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  toast: { bottom: TOAST_BOTTOM_OFFSET },
  toastBox: { marginHorizontal: spacing.lg, borderRadius: radius.control },
});

import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { REMINDER_TOPICS, reconcileReminders } from '../../services/reminders.service';

// Lets the screen that made a change render first.
const RECONCILE_DELAY_MS = 500;

/** Keeps the phone's shift reminders in step with the driver's shifts and settings. */
export function ReminderScheduler() {
  const account = useAccount();
  const { showToast } = useFeedback();

  useEffect(() => {
    const reconcile = debounce(
      () =>
        reconcileReminders(account).catch(() => showToast('Couldn’t update your shift reminders.')),
      RECONCILE_DELAY_MS,
    );
    reconcile();
    const unsubscribe = account.store.subscribe((topics) => {
      if (REMINDER_TOPICS.some((topic) => topics.has(topic))) reconcile();
    });
    const subscription = AppState.addEventListener('change', (state) => {
      // Timers stop in the background, so a pending change is applied before then.
      if (state === 'active') reconcile();
      else reconcile.flush();
    });
    return () => {
      reconcile.cancel();
      unsubscribe();
      subscription.remove();
    };
  }, [account, showToast]);

  return null;
}

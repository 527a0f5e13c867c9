import { presentMissedNotifications } from './notifications.service';
import { reconcileReminders } from './reminders.service';
import { getRuntime } from './runtime';

/** Runs when the OS wakes the app. Resolves with whether the outbox was drained. */
export async function runBackgroundWork({ device, apiUrl }) {
  const runtime = await getRuntime({ device, apiUrl });
  if (!runtime.credentials.getValue().token) return true;

  const account = await runtime.getAccount();
  const syncError = await account.sync.synchronize();
  await reconcileReminders(account);
  if (syncError) return false;
  await presentMissedNotifications(account);
  return true;
}

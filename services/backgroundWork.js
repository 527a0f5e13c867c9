import { eraseDeletedAccount } from './auth.service';
import { presentMissedNotifications } from './notifications.service';
import { reconcileReminders } from './reminders.service';
import { getRuntime } from './runtime';

/** Runs when the OS wakes the app. Resolves with false if the server could not be reached. */
export async function runBackgroundWork({ device, apiUrl }) {
  const runtime = await getRuntime({ device, apiUrl });
  const isSignedIn = () => Boolean(runtime.credentials.getValue().token);
  const account = isSignedIn() ? await runtime.getAccount() : null;
  const syncError = await account?.sync.synchronize();

  // The sync may have found that the sign-in has ended, or that the account was deleted.
  if (!account || !isSignedIn()) {
    await eraseDeletedAccount(runtime);
    return true;
  }
  await reconcileReminders(account);
  if (syncError) return false;
  await presentMissedNotifications(account);
  return true;
}

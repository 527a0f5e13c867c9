import { openMenuItem, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { relaunchApp } from './support/signIn';
import { buildSampleRoster } from '../test/sampleRoster';

async function openReminders(page) {
  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Reminders/);
}

test('reminders', async ({ createDriver, openPhone }) => {
  const user = await createDriver({ records: { roster_pattern: [buildSampleRoster()] } });
  const page = await openPhone({ user, now: '2027-01-25T04:00:00+11:00' });
  await openReminders(page);
  await captureScreen(page, 'reminders');

  await page.addInitScript(() => (globalThis.notificationPermissions = { canNotify: false }));
  await relaunchApp(page);
  await openReminders(page);
  await captureScreen(page, 'reminders-notifications-off');
});

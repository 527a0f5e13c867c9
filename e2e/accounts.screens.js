import { randomUUID } from 'node:crypto';

import { fillField, getVisibleText, openMenuItem, pressButton } from './support/actions';
import { enterCode, enterWrongPins, requestCode, searchDepots } from './support/emailSignIn';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { enterPin } from './support/signIn';
import { createRecords, pushMutations, signIn } from '../dev/testAccounts.mjs';
import { buildRateTable } from '../test/builders';

const waitForText = (page, text) => getVisibleText(page, text).first().waitFor();

async function enrolFingerprint(page) {
  await page.context().addInitScript(() => {
    globalThis.DUTYLINE_BIOMETRICS = { kind: 'fingerprint', isRecognised: false };
  });
  await page.evaluate(() => {
    globalThis.DUTYLINE_BIOMETRICS = { kind: 'fingerprint', isRecognised: true };
  });
}

test('sign-in and profile setup', async ({ createDriver, openPhone, services }) => {
  await createDriver({ depot: { name: 'Harbourside', suburb: 'Newcastle', state: 'NSW' } });
  const page = await openPhone();
  await waitForText(page, 'Send code');
  await captureScreen(page, 'auth-sign-in');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'auth-sign-in-invalid');

  const identity = { email: 'new.driver@example.com', employee_id: 'D2210' };
  const code = await requestCode(page, services, identity);
  await enterCode(page, code.slice(0, 4));
  await captureScreen(page, 'auth-code');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await waitForText(page, 'That code is wrong');
  await captureScreen(page, 'auth-code-refused');
  await enterCode(page, code);
  await enterPin(page);
  await captureScreen(page, 'auth-pin-setup');
  await pressButton(page, 'Continue');
  await enterPin(page);

  await fillField(page, 'Full name', 'Test Driver');
  await captureScreen(page, 'auth-profile-setup');
  await searchDepots(page, 'harbour');
  await waitForText(page, 'Add a new depot');
  await captureScreen(page, 'auth-depot-search');
  await pressButton(page, 'Add a new depot');
  await pressButton(page, /^State,/);
  await captureScreen(page, 'auth-new-depot');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: /^Harbourside/ }).click();
  await page.getByRole('radio', { name: 'I don’t drive' }).click();
  await captureScreen(page, 'auth-profile-setup-non-driver');
  await pressButton(page, 'Finish setup');
  await waitForText(page, 'Waiting for admin access');
  await captureScreen(page, 'auth-admin-access');
});

test('settings and the PIN pad', async ({ createDriver, openPhone, services }) => {
  const user = await createDriver({ email: `driver.${randomUUID().slice(0, 4)}@example.com` });
  const { api } = await signIn(services, user);
  await api.put('/auth/sessions/current', { platform: 'android', device_name: 'Pixel 8' });
  const page = await openPhone({ user });
  await enrolFingerprint(page);
  await openMenuItem(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.getByRole('switch', { name: 'Unlock with fingerprint' }).click();
  await getVisibleText(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-security');

  const pages = {
    'Test Driver': 'profile',
    Depot: 'depot',
    'Time zone': 'time-zone',
    'Change PIN': 'change-pin',
    'Signed-in devices': 'devices',
    Privacy: 'privacy',
    'Delete account': 'delete-account',
  };
  for (const [rowName, screenshotName] of Object.entries(pages)) {
    await pressButton(page, new RegExp(`^${rowName}`));
    await captureScreen(page, `settings-${screenshotName}`);
    await pressButton(page, 'Back');
  }

  await page.reload();
  await enterWrongPins(page, 2);
  await waitForText(page, '3 tries left');
  await enterPin(page, '25');
  await captureScreen(page, 'auth-pin-pad');
  await enterPin(page, '11');
  await enterWrongPins(page, 2);
  await waitForText(page, 'We sent');
  await captureScreen(page, 'auth-lockout');
});

test('a driver without a depot', async ({ openPhone, services }) => {
  const user = await signIn(services, { email: 'no.depot@example.com', employee_id: 'D3301' });
  const fields = { name: 'Test Driver' };
  await pushMutations(user, [
    { record_type: 'profile', record_id: user.id, operation: 'update', fields },
  ]);
  await createRecords(user, { rate_table: [buildRateTable()] });
  const page = await openPhone({ user });
  await waitForText(page, 'You’re no longer in a depot');
  await captureScreen(page, 'auth-no-depot');
});

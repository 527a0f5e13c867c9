import { randomUUID } from 'node:crypto';

import { fillField, getButton, getVisibleText, openMenuItem, pressButton } from './support/actions';
import {
  choosePin,
  enterCode,
  enterWrongPins,
  searchDepots,
  signInByEmail,
} from './support/emailSignIn';
import { expect, test } from './support/fixtures';
import { enterPin } from './support/signIn';
import { runServerCommand } from '../dev/stack.mjs';
import { receiveSignInCode, signIn } from '../dev/testAccounts.mjs';

const buildIdentity = () => ({ email: `${randomUUID()}@example.com`, employee_id: 'D1042' });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getRosterTab = (page) => page.getByRole('tab', { name: /^Roster/ });

async function openSettingsPage(page, name) {
  await openMenuItem(page, 'Settings');
  await pressButton(page, new RegExp(`^${name}`));
}

test('acceptance 1: a new driver signs in, sets PIN 2580 and opens Home with it after a relaunch', async ({
  openPhone,
  services,
}) => {
  const page = await openPhone();
  await signInByEmail(page, services, buildIdentity(), '2580');
  await fillField(page, 'Full name', 'Test Driver');
  await searchDepots(page, `Northside ${randomUUID().slice(0, 6)}`);
  await pressButton(page, 'Add a new depot');
  await fillField(page, 'Suburb or town', 'Geelong');
  await pressButton(page, /^State,/);
  await page.getByRole('radio', { name: 'Victoria' }).click();
  await pressButton(page, 'Add depot');
  await expect(getButton(page, 'Public holiday state, Victoria')).toBeVisible();
  await page.getByRole('radio', { name: 'Full-time' }).click();
  await fillField(page, 'Base hourly rate', '$34.5678');
  await pressButton(page, 'Finish setup');
  await expect(getRosterTab(page)).toBeVisible();

  await page.reload();
  await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
  await enterPin(page, '2580');

  await expect(getVisibleText(page, 'Import a roster PDF or add a shift')).toBeVisible();
});

test('acceptance 12: after 5 wrong PINs, the email code screen is shown', async ({
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createDriver() });
  await page.reload();
  await enterWrongPins(page, 3);
  await expect(page.getByText('Wrong PIN. 2 tries left.')).toBeVisible();

  await page.reload();
  await enterWrongPins(page, 2);

  await expect(getHeading(page, 'Check your email')).toBeVisible();
});

test('a forgotten PIN is replaced by email code, and an offline edit still uploads', async ({
  createDriver,
  openPhone,
  services,
}) => {
  const user = await createDriver();
  const page = await openPhone({ user });
  await page.context().setOffline(true);
  await openSettingsPage(page, 'Test Driver');
  await fillField(page, 'Full name', 'Renamed Driver');
  await pressButton(page, 'Save profile');
  await expect(getButton(page, /^Renamed Driver/)).toBeVisible();
  await page.reload();
  await pressButton(page, 'Forgot your PIN?');
  await pressButton(page, 'Email me a code');
  await expect(page.getByText("Can't reach the server, try again")).toBeVisible();

  await page.context().setOffline(false);
  await enterCode(
    page,
    await receiveSignInCode(services, user.email, () => pressButton(page, 'Send a new code')),
  );
  await choosePin(page, '137913');

  await expect(getRosterTab(page)).toBeVisible();
  const { api } = await signIn(services, user);
  await expect
    .poll(async () => JSON.stringify((await api.get('/sync/pull')).data))
    .toContain('Renamed Driver');
});

test('someone who does not drive opens on the console once the operator grants access', async ({
  createDriver,
  openPhone,
  services,
}) => {
  const depotName = `Eastside ${randomUUID().slice(0, 6)}`;
  const { depotId } = await createDriver({
    depot: { name: depotName, suburb: 'Ryde', state: 'NSW' },
  });
  const identity = buildIdentity();
  const page = await openPhone();
  await signInByEmail(page, services, identity);
  await fillField(page, 'Full name', 'Sample Admin');
  await searchDepots(page, depotName);
  await page.getByRole('radio', { name: `${depotName} Ryde NSW · 1 member` }).click();
  await page.getByRole('radio', { name: 'I don’t drive' }).click();
  await pressButton(page, 'Finish setup');
  await expect(getHeading(page, 'Waiting for admin access')).toBeVisible();

  await runServerCommand(services.environment, 'dutyline', [
    'grant-admin',
    identity.email,
    depotId,
  ]);
  await signInByEmail(page, services, identity);

  await expect(page.getByRole('tab', { name: /^Inbox/ })).toBeVisible();
});

test('deleting the account signs out a second phone and frees the email', async ({
  createDriver,
  openPhone,
  services,
}) => {
  const user = await createDriver();
  const page = await openPhone({ user });
  const secondPage = await openPhone({ user: await signIn(services, user) });

  await openSettingsPage(page, 'Delete account');
  await page.getByLabel('Your PIN').fill('2580');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await secondPage.reload();
  await expect(secondPage.getByText('Your account is deleted')).toBeVisible();
  await signInByEmail(page, services, user);
  await expect(getHeading(page, 'Set up your profile')).toBeVisible();
});

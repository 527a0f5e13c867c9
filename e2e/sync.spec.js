import { fillField, getButton, getVisibleText, openMenuItem, pressButton } from './support/actions';
import { choosePin, enterCode, enterWrongPins, signInByEmail } from './support/emailSignIn';
import { expect, test } from './support/fixtures';
import { relaunchApp } from './support/signIn';
import { receiveSignInCode, signIn } from '../dev/testAccounts.mjs';
import { buildSampleRoster } from '../test/sampleRoster';

const now = '2027-01-11T04:00:00+11:00';
const createRosteredDriver = (createDriver) =>
  createDriver({ records: { roster_pattern: [buildSampleRoster()] } });

async function editTuesdayOffline(page) {
  await page.context().setOffline(true);
  await pressButton(page, /^Tue 12 Jan, 06:05/);
  await pressButton(page, 'Edit times');
  await fillField(page, 'Sign off', '1900');
  await pressButton(page, 'Save shift');
  await expect(getButton(page, 'Edit times')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Tue 12 Jan, 06:05 – 19:00/)).toBeVisible();
}

async function listServerSignOffs(user) {
  const { changes } = (await user.api.get('/sync/pull')).data;
  return changes
    .filter((change) => change.record_type === 'shift')
    .map(({ record }) => record.sign_off);
}

test('what was saved offline is on a new phone after sign-in', async ({
  createDriver,
  openPhone,
  services,
}) => {
  const user = await createRosteredDriver(createDriver);
  const oldPhone = await openPhone({ user, now });
  await editTuesdayOffline(oldPhone);
  await pressButton(oldPhone, /^Wed 13 Jan, 06:05/);
  await pressButton(oldPhone, 'Add overtime');
  await fillField(oldPhone, 'Minutes', '20');
  await pressButton(oldPhone, 'Save overtime');
  await expect(getButton(oldPhone, /^Overtime/)).toBeVisible();
  await relaunchApp(oldPhone);
  const weekTotal = await oldPhone.getByLabel(/^Week total/).textContent();
  await openMenuItem(oldPhone, 'Uploads');
  await expect(getVisibleText(oldPhone, 'Waiting · 3')).toBeVisible();

  await oldPhone.context().setOffline(false);
  await expect(getVisibleText(oldPhone, 'Everything is uploaded')).toBeVisible();
  const newPhone = await openPhone({ now });
  await signInByEmail(newPhone, services, user);

  await expect(getButton(newPhone, /^Tue 12 Jan, 06:05 – 19:00/)).toBeVisible();
  await expect(newPhone.getByLabel(/^Week total/)).toHaveText(weekTotal);
});

test('a PIN lockout keeps the queue, and the next sign-in sends it', async ({
  createDriver,
  openPhone,
  services,
}) => {
  const user = await createRosteredDriver(createDriver);
  const page = await openPhone({ user: await signIn(services, user), now });
  await editTuesdayOffline(page);
  await page.reload();
  await enterWrongPins(page, 5);
  await expect(page.getByText("Can't reach the server, try again")).toBeVisible();
  await page.context().setOffline(false);

  await enterCode(
    page,
    await receiveSignInCode(services, user.email, () => pressButton(page, 'Send a new code')),
  );
  await choosePin(page, '1379');

  await expect.poll(() => listServerSignOffs(user)).toEqual(['2027-01-12T19:00']);
});

test('another user on the same phone sees and sends none of the queue', async ({
  createDriver,
  openPhone,
  services,
}) => {
  const user = await createRosteredDriver(createDriver);
  const otherUser = await createDriver();
  const page = await openPhone({ user: await signIn(services, user), now });
  await editTuesdayOffline(page);
  await openMenuItem(page, 'Sign out');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect(page.getByLabel('Employee ID')).toBeVisible();
  await page.context().setOffline(false);

  await signInByEmail(page, services, otherUser);

  await expect(getVisibleText(page, 'Import a roster PDF or add a shift')).toBeVisible();
  expect([await listServerSignOffs(user), await listServerSignOffs(otherUser)]).toEqual([[], []]);
});

test('the background task drains the outbox', async ({ createDriver, openPhone, services }) => {
  const user = await createRosteredDriver(createDriver);
  const page = await openPhone({ user, now });
  await page.route(`${services.apiUrl}/sync/push`, (route) => route.abort());
  await editTuesdayOffline(page);
  await page.context().setOffline(false);
  await page.unrouteAll();

  expect(await page.evaluate(() => globalThis.runBackgroundTask())).toBe(true);

  expect(await listServerSignOffs(user)).toEqual(['2027-01-12T19:00']);
});

import { fillField, getVisibleText, openMenuItem, pressButton } from './support/actions';
import { signInByEmail } from './support/emailSignIn';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { buildManualShift } from '../test/builders';
import { buildSampleRoster } from '../test/sampleRoster';

const now = '2027-01-25T04:12:00+11:00';
const createRosteredDriver = (createDriver) =>
  createDriver({ records: { roster_pattern: [buildSampleRoster()] } });

test('uploads', async ({ createDriver, openPhone, services }) => {
  const page = await openPhone({ user: await createRosteredDriver(createDriver), now });
  await openMenuItem(page, 'Uploads');
  await captureScreen(page, 'uploads-empty');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await pressButton(page, /^Wed 27 Jan, 06:05/);
  await pressButton(page, 'Add overtime');
  await fillField(page, 'Minutes', '20');
  await pressButton(page, 'Save overtime');
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Uploads');
  await captureScreen(page, 'uploads-offline');

  const refusal = { code: 'conflict', message: 'This conflicts with what is saved on the server.' };
  await page.route(`${services.apiUrl}/sync/push`, (route) =>
    route.fulfill({ status: 409, json: refusal }),
  );
  await page.context().setOffline(false);
  await getVisibleText(page, refusal.message).waitFor();
  await captureScreen(page, 'uploads-needs-attention');
  await pressButton(page, 'Back');
  await pressButton(page, 'Menu');
  await captureScreen(page, 'drawer');
});

test('restore', async ({ createDriver, openPhone, services }) => {
  const shift = Array.from({ length: 700 }, () => buildManualShift('2026-01-05', '08:00-12:00'));
  const user = await createDriver({ records: { shift } });
  const page = await openPhone({ now });
  const heldRoutes = [];
  await page.route(`${services.apiUrl}/sync/pull?*`, (route) => heldRoutes.push(route));
  await signInByEmail(page, services, user);
  await getVisibleText(page, '500 of 702 records').waitFor();
  await captureScreen(page, 'restore-progress');

  await page.route(`${services.apiUrl}/sync/pull?*`, (route) => route.abort());
  await heldRoutes[0].abort();
  await getVisibleText(page, /aren’t all here/).waitFor();
  await captureScreen(page, 'restore-offline');
});

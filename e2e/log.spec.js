import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  addPhotos,
  createDepotUsers,
  createPhotoFile,
  fillCheck,
  logIncident,
  openLogForm,
  submitCheck,
} from './support/log';
import { enterPin, relaunchApp } from './support/signIn';

const listAdminItems = async (admin, path) => (await admin.api.get(`/admin/${path}`)).data.items;

async function waitForAdminItem(admin, path) {
  await expect.poll(() => listAdminItems(admin, path)).toHaveLength(1);
  return (await listAdminItems(admin, path))[0];
}

test('a driver sees what the admin did about a fault', async ({ createDriver, openPhone }) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  const page = await openPhone({
    user: driver,
    permissions: ['geolocation'],
    geolocation: { latitude: -33.81536, longitude: 151.00304 },
  });
  await submitCheck(page, { failedItems: ['mirrors'], photoCount: 1 });
  const fault = await waitForAdminItem(admin, 'faults');

  await admin.api.put(`/admin/faults/${fault.id}`, { status: 'resolved', admin_note: 'Replaced.' });

  await expect(getVisibleText(page, 'Mirrors: Replaced.')).toBeVisible();
  expect(await listAdminItems(admin, 'checks')).toMatchObject([
    { lat: -33.815, lng: 151.003, location_failure: null },
  ]);
});

test('a check is saved after 10 seconds without a location fix', async ({
  createDriver,
  openPhone,
}) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  const page = await openPhone({ user: driver });
  await page.evaluate(() => (globalThis.fakeLocation = 'timeout'));

  await submitCheck(page);

  expect(await waitForAdminItem(admin, 'checks')).toMatchObject({
    location_status: 'no_location',
    location_failure: 'timeout',
  });
});

test('an unfinished check survives the app being killed behind the camera', async ({
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createDriver() });
  await openLogForm(page, 'Bus check');
  await fillCheck(page, { failedItems: ['doors'] });
  await addPhotos(page, 1);
  await pressButton(page, 'Add a photo');
  await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Take a photo')]);
  const pendingUri = `data:image/jpeg;base64,${(await createPhotoFile(1)).buffer.toString('base64')}`;
  await page.addInitScript((uri) => (globalThis.fakeCamera = { pendingUris: [uri] }), pendingUri);

  await page.reload();
  await enterPin(page);

  await expect(getVisibleText(page, '2 of 6 photos')).toBeVisible();
  await expect(getButton(page, 'Submit check · 1 fault')).toBeVisible();
});

test('a new phone downloads a photo at 1600 pixels and keeps it for offline use', async ({
  createDriver,
  openPhone,
}) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  await logIncident(await openPhone({ user: driver }), { photoCount: 1 });
  await waitForAdminItem(admin, 'incidents');
  const page = await openPhone({ user: driver });
  async function measurePhotoWidth() {
    await openTab(page, 'Log');
    await openTab(page, 'Incidents');
    await pressButton(page, /Traffic incident/);
    await pressButton(page, 'Photo 1 of 1');
    return page.locator('[role=dialog] img').evaluate(async (image) => {
      await image.decode();
      return image.naturalWidth;
    });
  }
  await measurePhotoWidth();

  await page.context().setOffline(true);
  await relaunchApp(page);

  expect(await measurePhotoWidth()).toBe(1600);
});

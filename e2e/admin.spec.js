import { createRecords } from '../dev/testAccounts.mjs';
import { buildCheck } from '../test/logBuilders';
import { fillField, getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { DEPOT_LOCATION, openConsole, setDepotLocation } from './support/admin';
import { expect, test } from './support/fixtures';
import { createDepotUsers, logIncident, submitCheck } from './support/log';
import { relaunchApp } from './support/signIn';

// A check without faults sends no notification, so an open list shows it after its next poll.
const POLL_TIMEOUT_MS = 25_000;
const ONE_KILOMETRE_NORTH = { lat: DEPOT_LOCATION.lat + 0.009, lng: DEPOT_LOCATION.lng };

const buildCurrentCheck = (overrides) =>
  buildCheck({ created_at: new Date().toISOString(), ...overrides });

const countLoadedImages = (locator) =>
  locator
    .locator('img')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);

test('acceptance 7: a check with location denied is flagged "No location"', async ({
  createDriver,
  openPhone,
}) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  const adminPage = await openPhone({ user: admin });
  await openConsole(adminPage, 'Checks');
  await expect(getVisibleText(adminPage, 'No checks yet today')).toBeVisible();
  const driverPage = await openPhone({ user: driver, permissions: [] });

  await submitCheck(driverPage, { busNumber: '2790' });

  await expect(getButton(driverPage, /Bus 2790/)).toContainText('Pre-trip');
  await expect(getButton(adminPage, /Bus 2790/)).toContainText('No location', {
    timeout: POLL_TIMEOUT_MS,
  });
  await expect(getButton(adminPage, 'Flagged: 1')).toBeVisible({ timeout: POLL_TIMEOUT_MS });
});

test('acceptance 8: a check 1 km from the depot shows "Away from depot"', async ({
  createDriver,
  openPhone,
}) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  const adminPage = await openPhone({ user: admin });
  await openConsole(adminPage, 'Checks');
  await pressButton(adminPage, 'Set location');
  await fillField(adminPage, 'Coordinates', '33.8154° S, 151.0011° E');
  await pressButton(adminPage, 'Save location');
  await expect(getVisibleText(adminPage, 'Depot location saved')).toBeVisible();
  const driverPage = await openPhone({
    user: driver,
    permissions: ['geolocation'],
    geolocation: { latitude: ONE_KILOMETRE_NORTH.lat, longitude: ONE_KILOMETRE_NORTH.lng },
  });

  await submitCheck(driverPage, { busNumber: '3102' });

  await expect(getButton(adminPage, /Bus 3102/)).toContainText('Away from depot · 1.0 km', {
    timeout: POLL_TIMEOUT_MS,
  });
});

test('acceptance 9: an incident logged offline reaches the open list with both photos', async ({
  createDriver,
  openPhone,
}) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  const adminPage = await openPhone({ user: admin });
  await openConsole(adminPage, 'Incidents');
  const driverPage = await openPhone({ user: driver });
  await driverPage.context().setOffline(true);
  await logIncident(driverPage, { photoCount: 2 });
  await expect(getVisibleText(adminPage, 'No incidents')).toBeVisible();

  await driverPage.context().setOffline(false);

  const card = getButton(adminPage, /Traffic incident/);
  await expect.poll(() => countLoadedImages(card), { timeout: 60_000 }).toBe(2);
  await expect(card).toContainText('A car clipped the left mirror.');
});

test.describe('the map', () => {
  async function openChecks({ createDriver, openPhone }, depotName) {
    const depot = { name: depotName, suburb: 'Parramatta', state: 'NSW' };
    const admin = await createDriver({ isAdmin: true, depot });
    await setDepotLocation(admin);
    await createRecords(admin, { bus_check: [buildCurrentCheck(ONE_KILOMETRE_NORTH)] });
    const page = await openPhone({ user: admin });
    await openConsole(page, 'Checks');
    return page;
  }

  test('makes no network request', async ({ createDriver, openPhone }) => {
    const page = await openChecks({ createDriver, openPhone }, 'Riverside');
    const requestedUrls = [];
    page.on('request', (request) => {
      if (request.frame() !== page.mainFrame()) requestedUrls.push(request.url());
    });
    const map = page.frameLocator('iframe');

    await pressButton(page, /Bus 2847/);
    await expect(map.getByText('1.0 km north')).toBeVisible();
    await map.getByRole('button', { name: 'Zoom out' }).click();

    await expect(map.locator('.leaflet-tile-loaded').first()).toBeAttached();
    expect(requestedUrls).toEqual([]);
  });

  test('shows a depot name with markup as text', async ({ createDriver, openPhone }) => {
    const depotName = '</script><b id="markup">Yard</b> & Co';
    const page = await openChecks({ createDriver, openPhone }, depotName);
    const map = page.frameLocator('iframe');

    await pressButton(page, /Bus 2847/);

    await expect(map.getByText(depotName)).toBeVisible();
    await expect(map.locator('#markup')).toHaveCount(0);
  });
});

test('an admin adopts a check’s position as the depot’s', async ({ createDriver, openPhone }) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  await createRecords(driver, { bus_check: [buildCurrentCheck(ONE_KILOMETRE_NORTH)] });
  const page = await openPhone({ user: admin });
  await openConsole(page, 'Checks');
  await pressButton(page, /Depot location not set/);

  await pressButton(page, 'Use as depot location');
  await pressButton(page, 'Save location');

  await expect(getButton(page, /Bus 2847/)).toContainText('At depot');
});

test('a fault update reaches the driver', async ({ createDriver, openPhone }) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  await createRecords(driver, { bus_check: [buildCurrentCheck({ failedItems: ['mirrors'] })] });
  const driverPage = await openPhone({ user: driver });
  await openTab(driverPage, 'Log');
  const adminPage = await openPhone({ user: admin });
  await openConsole(adminPage, 'Faults');

  await pressButton(adminPage, /Bus 2847 · Mirrors/);
  await pressButton(adminPage, 'Update fault');
  await adminPage.getByRole('radio', { name: 'In progress' }).click();
  await fillField(adminPage, 'Note (optional)', 'Workshop has it tonight.');
  await pressButton(adminPage, 'Save');

  await expect(getVisibleText(driverPage, 'Mirrors: Workshop has it tonight.')).toBeVisible();
  await expect(getButton(adminPage, /Bus 2847 · Mirrors/)).toContainText('In progress');
});

test('a removed member can rejoin only once the admin allows it', async ({
  createDriver,
  openPhone,
}) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  const rejoinDepot = () => driver.api.put('/profile/depot', { depot_id: admin.depotId });
  const driverPage = await openPhone({ user: driver });
  const adminPage = await openPhone({ user: admin });
  await openConsole(adminPage, 'Checks');
  await pressButton(adminPage, 'Depot and members');
  await openTab(adminPage, 'Members');

  await pressButton(adminPage, /Test Driver/);
  await pressButton(adminPage, 'Remove from depot');
  await pressButton(adminPage, 'Remove');

  await expect(getButton(adminPage, /Test Driver/)).toHaveCount(0);
  await expect(rejoinDepot()).rejects.toMatchObject({ status: 403 });
  await relaunchApp(driverPage);
  await expect(getVisibleText(driverPage, 'You’re no longer in a depot')).toBeVisible();

  await openTab(adminPage, 'Removed');
  await pressButton(adminPage, 'Allow back Test Driver');

  await expect(getVisibleText(adminPage, 'Nobody is removed')).toBeVisible();
  await expect(rejoinDepot()).resolves.toMatchObject({ status: 200 });
});

test('scrolling reaches the first of a day’s 300 checks', async ({ createDriver, openPhone }) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  const dayStartMs = Date.parse('2027-01-25T04:00:00+11:00');
  const checks = Array.from({ length: 300 }, (_, index) =>
    buildCheck({
      bus_no: String(1000 + index),
      created_at: new Date(dayStartMs + index * 60_000).toISOString(),
    }),
  );
  await createRecords(driver, { bus_check: checks });
  const page = await openPhone({ user: admin, now: '2027-01-25T12:00:00+11:00' });
  await openConsole(page, 'Checks');
  await getButton(page, /Bus 1299/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getVisibleText(page, 'Bus 1000')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

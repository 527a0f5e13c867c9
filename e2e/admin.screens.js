import { createRecords } from '../dev/testAccounts.mjs';
import { buildCheck, buildIncident } from '../test/logBuilders';
import { fillField, getVisibleText, openTab, pressButton } from './support/actions';
import { openConsole, setDepotLocation } from './support/admin';
import { test } from './support/fixtures';
import { uploadPhoto } from './support/log';
import { captureScreen } from './support/screenshots';

const NOW = '2027-01-25T04:12:00+11:00';
const DEPOT = { name: 'Riverside Depot', suburb: 'Parramatta', state: 'NSW' };
const AT_DEPOT = { lat: -33.8152, lng: 151.0014, accuracy_m: 15 };

const getInstant = (time, day = 25) => `2027-01-${day}T${time}:00+11:00`;

async function captureMapScreen(page, name) {
  await page.frameLocator('iframe').locator('.leaflet-tile-loaded').first().waitFor();
  await captureScreen(page, name);
}

async function createBusyDepot(createDriver) {
  const admin = await createDriver({ isAdmin: true, name: 'Sample Admin', depot: DEPOT });
  const driver = await createDriver({
    depotId: admin.depotId,
    profile: { phone: '0491 570 006', emergency_contact: 'Partner, 0491 570 156' },
  });
  const photoIds = await Promise.all([0, 1, 2, 3, 4, 5, 0].map((i) => uploadPhoto(driver, i)));
  await createRecords(driver, {
    bus_check: [
      buildCheck({
        bus_no: '3102',
        created_at: getInstant('04:05'),
        lat: -33.81,
        lng: 151.01,
        accuracy_m: 65,
      }),
      buildCheck({
        ...AT_DEPOT,
        created_at: getInstant('03:58'),
        failedItems: ['mirrors'],
        note: 'Left mirror cracked, still usable.',
        photo_ids: photoIds.slice(6),
      }),
    ],
    incident: [
      buildIncident({ occurred_at: getInstant('17:40', 24), photo_ids: photoIds.slice(0, 6) }),
    ],
  });
  await createDriver({
    depotId: admin.depotId,
    name: 'Sample Driver With A Double-Barrelled Surname',
    employee_id: 'D2077',
    records: {
      bus_check: [
        buildCheck({
          bus_no: '2790',
          kind: 'post',
          created_at: getInstant('00:52'),
          location_failure: 'denied',
        }),
        buildCheck({
          ...AT_DEPOT,
          created_at: getInstant('14:10', 24),
          failedItems: ['mirrors', 'wheelchair_ramp'],
        }),
      ],
      incident: [
        buildIncident({
          type: 'passenger',
          occurred_at: getInstant('09:15', 23),
          description:
            'A passenger slipped on the rear step. They were not hurt and declined help.',
        }),
      ],
    },
  });
  return admin;
}

test('a new depot’s console', async ({ createDriver, openPhone }) => {
  const admin = await createDriver({ isAdmin: true, name: 'Sample Admin', depot: DEPOT });
  const page = await openPhone({ user: admin, now: NOW });
  await openConsole(page, 'Checks');
  await captureScreen(page, 'admin-checks-empty');
  await openTab(page, 'Faults');
  await captureScreen(page, 'admin-faults-empty');
  await openTab(page, 'Incidents');
  await captureScreen(page, 'admin-incidents-empty');

  await pressButton(page, 'Depot and members');
  await captureScreen(page, 'admin-depot-not-set');
  await pressButton(page, 'Set location');
  await fillField(page, 'Coordinates', '33.8154, 151.0011');
  await pressButton(page, 'Save location');
  await captureScreen(page, 'admin-location-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await page.context().setOffline(true);
  await openTab(page, 'Members');
  await getVisibleText(page, 'This needs a connection').waitFor();
  await captureScreen(page, 'admin-offline');
});

test('checks', async ({ createDriver, openPhone }) => {
  const admin = await createBusyDepot(createDriver);
  const page = await openPhone({ user: admin, now: NOW });
  await openConsole(page, 'Checks');
  await pressButton(page, /Bus 2847/);
  await captureMapScreen(page, 'admin-checks-depot-not-set');
  await pressButton(page, 'Use as depot location');
  await captureMapScreen(page, 'admin-location');
  await fillField(page, 'Coordinates', '-33.8154, 151.0011');
  await pressButton(page, 'Save location');
  await getVisibleText(page, 'Depot location saved').waitFor();
  await getVisibleText(page, 'Depot location saved').waitFor({ state: 'hidden' });

  await pressButton(page, /Bus 3102/);
  await captureMapScreen(page, 'admin-checks');
  await pressButton(page, 'Search and filter');
  await page.getByRole('checkbox', { name: 'Failed' }).click();
  await captureScreen(page, 'admin-checks-search');
  await pressButton(page, /Bus 2847/);
  await pressButton(page, /^View check/);
  await captureMapScreen(page, 'admin-check-detail');
});

test('faults, incidents and members', async ({ createDriver, openPhone }) => {
  const admin = await createBusyDepot(createDriver);
  await setDepotLocation(admin);
  const [fault] = (await admin.api.get('/admin/faults')).data.items;
  const change = { status: 'in_progress', admin_note: 'Workshop has it tonight.' };
  await admin.api.put(`/admin/faults/${fault.id}`, change);
  const page = await openPhone({ user: admin, now: NOW });
  await openConsole(page, 'Faults');
  await captureScreen(page, 'admin-faults');
  await pressButton(page, /Bus 2847 · Mirrors/);
  await captureScreen(page, 'admin-fault-detail');
  await pressButton(page, 'Update fault');
  await captureScreen(page, 'admin-fault-update');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openTab(page, 'Incidents');
  await captureScreen(page, 'admin-incidents');
  await pressButton(page, /Traffic incident/);
  await captureScreen(page, 'admin-incident-detail');
  await pressButton(page, 'Back');

  await pressButton(page, 'Depot and members');
  await captureMapScreen(page, 'admin-depot');
  await openTab(page, 'Members');
  await captureScreen(page, 'admin-members');
  await pressButton(page, /Test Driver/);
  await captureScreen(page, 'admin-member');
  await pressButton(page, 'Remove from depot');
  await captureScreen(page, 'admin-member-remove');
  await pressButton(page, 'Remove');
  await getVisibleText(page, 'Test Driver was removed').waitFor();
  await openTab(page, 'Removed');
  await captureScreen(page, 'admin-removed');
});

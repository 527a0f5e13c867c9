import { createRecords } from '../dev/testAccounts.mjs';
import { buildManualShift } from '../test/builders';
import { buildCheck, buildIncident } from '../test/logBuilders';
import { getVisibleText, openTab, pressButton } from './support/actions';
import { test } from './support/fixtures';
import {
  addPhotos,
  createDepotUsers,
  fillCheck,
  fillIncident,
  openLogForm,
  uploadPhoto,
} from './support/log';
import { captureScreen } from './support/screenshots';
import { relaunchApp } from './support/signIn';

const NOW = '2027-01-25T04:12:00+11:00';

test('a new driver’s log and forms', async ({ createDriver, openPhone }) => {
  const page = await openPhone({ user: await createDriver(), now: NOW });
  await openTab(page, 'Log');
  await captureScreen(page, 'log-empty');

  await pressButton(page, 'Bus check');
  await pressButton(page, 'Submit check');
  await captureScreen(page, 'log-check-form-invalid');
  await page.evaluate(() => (globalThis.fakeCamera = { isDenied: true }));
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'log-camera-denied');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Log incident');
  await pressButton(page, 'Save incident');
  await captureScreen(page, 'log-incident-form-invalid');
});

test('a driver’s checks and incidents', async ({ createDriver, openPhone }) => {
  const { admin, driver } = await createDepotUsers(createDriver);
  const shift = buildManualShift('2027-01-22', '05:12-13:40', { routes: '431' });
  await createRecords(driver, {
    shift: [shift],
    bus_check: [
      buildCheck({ kind: 'post', created_at: '2027-01-22T13:31:00+11:00', shift_id: shift.id }),
      buildCheck({
        created_at: '2027-01-22T05:16:00+11:00',
        shift_id: shift.id,
        failedItems: ['mirrors', 'wheelchair_ramp'],
        note: 'Left mirror cracked, still usable. Ramp sticks halfway out.',
        photo_ids: [await uploadPhoto(driver, 0), await uploadPhoto(driver, 1)],
        location_failure: 'timeout',
      }),
      buildCheck({ bus_no: '3102', created_at: '2027-01-21T08:34:00+11:00' }),
    ],
    incident: [
      buildIncident({
        occurred_at: '2027-01-22T08:40:00+11:00',
        created_at: '2027-01-22T09:25:00+11:00',
        shift_id: shift.id,
        description:
          'A car pulled out of a side street and clipped the left mirror while I was stopped. Nobody was hurt. We exchanged details and I radioed the depot.',
        photo_ids: await Promise.all([2, 3, 4, 5].map((index) => uploadPhoto(driver, index))),
      }),
      buildIncident({
        type: 'fare',
        occurred_at: '2026-12-18T16:05:00+11:00',
        description: 'The front card reader was out of order all afternoon.',
        route: '',
      }),
    ],
  });
  const { items: faults } = (await admin.api.get('/admin/faults')).data;
  await admin.api.put(`/admin/faults/${faults.find(({ item }) => item === 'mirrors').id}`, {
    status: 'in_progress',
    admin_note: 'Workshop has it tonight. Take 2851 in the morning.',
  });
  const page = await openPhone({ user: driver, now: NOW });

  await openTab(page, 'Log');
  await getVisibleText(page, 'In progress').waitFor();
  await captureScreen(page, 'log-checks');
  await pressButton(page, /Mirrors and wheelchair ramp failed/);
  await captureScreen(page, 'log-check-detail');
  await pressButton(page, 'Photo 1 of 2');
  await captureScreen(page, 'log-photo-viewer');
  await pressButton(page, 'Close photo');
  await pressButton(page, /^Shift on/);
  await getVisibleText(page, 'Traffic incident').scrollIntoViewIfNeeded();
  await captureScreen(page, 'log-shift-section');
  await pressButton(page, /Traffic incident/);
  await captureScreen(page, 'log-incident-detail');

  await relaunchApp(page);
  await openLogForm(page, 'Bus check');
  await fillCheck(page, { failedItems: ['mirrors'], note: 'Left mirror cracked, still usable' });
  await addPhotos(page, 2);
  await page.getByRole('tab', { name: 'Pre-trip' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'log-check-form');

  await relaunchApp(page);
  await page.context().setOffline(true);
  await openLogForm(page, 'Log incident');
  await fillIncident(page, { type: 'Passenger', photoCount: 6 });
  await captureScreen(page, 'log-incident-form');
  await pressButton(page, 'Save incident');
  await getVisibleText(page, 'Incident saved').waitFor();
  await getVisibleText(page, 'Incident saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'log-incidents-offline');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'log-check-form-restored');
});

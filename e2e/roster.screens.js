import {
  fillField,
  getButton,
  getVisibleText,
  openMenuItem,
  pickDate,
  pressButton,
} from './support/actions';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { createRecords } from '../dev/testAccounts.mjs';
import { deriveRecordId, getRosterShiftId } from '../domain/recordIds';
import { buildDuty, buildManualShift, buildPattern } from '../test/builders';
import { buildSampleRoster } from '../test/sampleRoster';

const now = '2027-01-25T04:12:00+11:00';
const rates = { base_rate_millicents: 3_400_000, meal_allowance_cents: 1672 };

async function openSampleRoster({ createDriver, openPhone }) {
  const user = await createDriver({ rates, records: { roster_pattern: [buildSampleRoster()] } });
  const shift = buildManualShift('2027-01-29', '16:20-00:48', {
    id: getRosterShiftId(user.id, '2027-01-29', 0),
    source: 'roster',
    breaks: ['20:00-20:40'],
    routes: 'M30, N10',
    duty_number: '1451',
  });
  shift.breaks[0].outside_depot = true;
  await createRecords(user, {
    shift: [shift],
    overtime_entry: [{ shift_id: shift.id, minutes: 25, multiplier: 1.5, note: 'Late running' }],
  });
  const page = await openPhone({ user, now });
  await getVisibleText(page, 'Week total').waitFor();
  return page;
}

test('week, month and day', async ({ createDriver, openPhone }) => {
  const page = await openSampleRoster({ createDriver, openPhone });
  await captureScreen(page, 'roster-week');

  await pressButton(page, 'Thu 28 Jan, Day off');
  await captureScreen(page, 'roster-day-off');
  await pressButton(page, 'Close');

  await page.getByRole('tab', { name: 'Month' }).click();
  await captureScreen(page, 'roster-month');
});

test('shift detail and its sheets', async ({ createDriver, openPhone }) => {
  const page = await openSampleRoster({ createDriver, openPhone });
  await pressButton(page, /^Fri 29 Jan, 16:20/);
  await captureScreen(page, 'roster-shift');

  await pressButton(page, /^Overtime/);
  await captureScreen(page, 'roster-overtime');
  await pressButton(page, 'Close');

  await pressButton(page, /^Meal allowance/);
  await captureScreen(page, 'roster-meal-allowance');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add allowance');
  await captureScreen(page, 'roster-allowance');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit times');
  await fillField(page, 'Sign off', '01:05');
  await captureScreen(page, 'roster-edit-shift');
});

test('holiday, leave and a removed shift', async ({ createDriver, openPhone }) => {
  const page = await openSampleRoster({ createDriver, openPhone });
  await pressButton(page, /^Tue 26 Jan, 08:30/);
  await captureScreen(page, 'roster-holiday-shift');

  await pressButton(page, 'Mark leave');
  await pickDate(page, 'Last day', '2027-02-05');
  await captureScreen(page, 'roster-leave');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /Remove shift/);
  await getButton(page, 'Restore shift').waitFor();
  await captureScreen(page, 'roster-removed-shift');
});

test('a week of exceptions', async ({ createDriver, openPhone }) => {
  const freeDay = (day_code) => ({
    sign_on_minutes: null,
    sign_off_minutes: null,
    breaks: [],
    routes: [],
    day_code,
  });
  const night = buildDuty('24:20-08:05', {
    breaks: ['04:00-04:40'],
    routes: 'N10, N20, N30, N61, N70, N81, N90',
  });
  const pattern = buildPattern(
    [['06:00-14:00', freeDay('RDO'), '07:00-15:00', freeDay('SPARE'), night, null, '15:00-23:00']],
    { anchor_date: '2027-01-25', line_count: 2 },
  );
  const user = await createDriver({ rates, records: { roster_pattern: [pattern] } });
  const buildRosterShift = (rosterDate, date, times, overrides) =>
    buildManualShift(date, times, {
      id: getRosterShiftId(user.id, rosterDate, 0),
      source: 'roster',
      ...overrides,
    });
  await createRecords(user, {
    shift: [buildRosterShift('2027-01-31', '2027-01-30', '15:00-23:00')],
    leave_entry: [
      {
        id: deriveRecordId(user.id, 'leave', '2027-01-27'),
        date: '2027-01-27',
        kind: 'personal',
        paid_minutes: 480,
        loading_pct: 0,
      },
    ],
  });
  const page = await openPhone({ user, now: '2027-01-25T11:30:00+11:00' });
  await getVisibleText(page, 'Week total').waitFor();
  await captureScreen(page, 'roster-week-exceptions');

  await pressButton(page, /^Fri 29 Jan, 00:20/);
  await captureScreen(page, 'roster-night-shift');
  await pressButton(page, 'Back');

  await pressButton(page, 'Next week');
  await captureScreen(page, 'roster-line-not-entered');

  await page.getByRole('tab', { name: 'Month' }).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'roster-month-offline');
});

test('a casual adds shifts', async ({ createDriver, openPhone }) => {
  const shift = [
    buildManualShift('2027-01-20', '07:00-09:15', { routes: 'S101' }),
    buildManualShift('2027-01-24', '15:00-23:30', { routes: '431' }),
  ];
  const user = await createDriver({ rates: { employment: 'casual' }, records: { shift } });
  const page = await openPhone({ user, now });
  await getButton(page, 'Add a shift').waitFor();
  await captureScreen(page, 'roster-empty');

  await pressButton(page, 'Add a shift');
  await page.getByRole('radio', { name: /^07:00/ }).click();
  await captureScreen(page, 'roster-add-shift');

  await pressButton(page, 'Repeat on these dates');
  await page.getByRole('checkbox', { name: 'Wed 27 Jan' }).click();
  await getVisibleText(page, 'A guide only').scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster-repeat-shift');
});

test('rest settings', async ({ createDriver, openPhone }) => {
  const page = await openPhone({ user: await createDriver(), now });
  await openMenuItem(page, 'Settings');
  await pressButton(page, /Rest/);
  await captureScreen(page, 'roster-rest-settings');
});

import { updatePreferences } from './profile.service';
import { reconcileReminders } from './reminders.service';
import * as notifications from '../dev/fakes/notifications';
import { createTestAccount } from '../test/account';
import { buildManualShift, buildPattern } from '../test/builders';

const NOW = '2027-01-11T09:00+11:00';

const listReminderTimes = async () =>
  (await notifications.listScheduled()).map(({ time }) => new Date(time));

async function reconcileRecords(records, options) {
  const context = await createTestAccount({ now: NOW, records, ...options });
  await reconcileReminders(context.account);
  return context;
}

beforeEach(notifications.cancelAll);

it('keeps one reminder, at 23:30, for a 00:30 sign-on after three launches', async () => {
  const { runtime } = await reconcileRecords({
    shift: [buildManualShift('2027-01-13', '00:30-07:00')],
  });

  for (let launchCount = 1; launchCount < 3; launchCount += 1) {
    await runtime.closeAccount();
    await reconcileReminders(await runtime.getAccount());
  }

  expect(await listReminderTimes()).toEqual([new Date('2027-01-12T23:30+11:00')]);
});

it('reminds before the second half of a broken shift', async () => {
  await reconcileRecords({
    shift: [buildManualShift('2027-01-12', '06:00-18:00', { breaks: ['09:30-14:30'] })],
  });

  expect(await listReminderTimes()).toEqual([
    new Date('2027-01-12T05:00+11:00'),
    new Date('2027-01-12T13:30+11:00'),
  ]);
});

it('uses the time zone of the holiday state', async () => {
  await reconcileRecords(
    { shift: [buildManualShift('2027-01-12', '08:00-12:00')] },
    { rates: { holiday_state: 'SA' } },
  );

  expect(await listReminderTimes()).toEqual([new Date('2027-01-12T07:00+10:30')]);
});

it.each(['cancelled', 'swapped_out'])('removes the reminder of a %s shift', async (status) => {
  const shift = buildManualShift('2027-01-12', '08:00-12:00');
  const { account, store } = await reconcileRecords({ shift: [shift] });
  await store.write((writer) => writer.cache('shift', [{ ...shift, status }]));

  await reconcileReminders(account);

  expect(await listReminderTimes()).toEqual([]);
});

it('has no reminder on a leave day', async () => {
  await reconcileRecords({
    shift: [buildManualShift('2027-01-12', '08:00-12:00')],
    leave_entry: [
      { id: 'leave', date: '2027-01-12', kind: 'annual', paid_minutes: 240, loading_pct: 0 },
    ],
  });

  expect(await listReminderTimes()).toEqual([]);
});

it('moves a reminder when the lead time changes', async () => {
  const { account, store } = await reconcileRecords({
    shift: [buildManualShift('2027-01-12', '08:00-12:00')],
  });
  await store.write((writer) => updatePreferences(writer, { reminder_minutes: 15 }, account));

  await reconcileReminders(account);

  expect(await listReminderTimes()).toEqual([new Date('2027-01-12T07:45+11:00')]);
});

it('keeps only the nearest 60 future reminders', async () => {
  await reconcileRecords({ roster_pattern: [buildPattern([Array(7).fill('08:00-12:00')])] });

  const times = await listReminderTimes();

  expect([times.length, times[0], times.at(-1)]).toEqual([
    60,
    new Date('2027-01-12T07:00+11:00'),
    new Date('2027-03-12T07:00+11:00'),
  ]);
});

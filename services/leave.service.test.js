import { markLeave, removeLeave, replaceLeave } from './leave.service';
import { loadSchedule } from './schedule.service';
import { addShifts } from './shifts.service';
import { sumSchedule } from '../domain/schedule';
import { createTestAccount } from '../test/account';
import { buildDuty, buildPattern } from '../test/builders';

const WEEK = { from: '2027-01-11', to: '2027-01-17' };
const monday = buildDuty('05:00-13:00', { breaks: ['09:00-09:30'] });
const pattern = buildPattern([[monday, null, null, null, null, null, '10:00-14:00']]);

async function openAccount(rates) {
  const { account } = await createTestAccount({ rates, records: { roster_pattern: [pattern] } });
  return account;
}

const listPaidMinutes = async ({ store }) =>
  (await store.list('leave_entry')).map((entry) => entry.paid_minutes);
const sumWeek = async (account) => sumSchedule(await loadSchedule(account, WEEK));

it('pays only rostered days, for their rostered hours', async () => {
  const account = await openAccount();

  await markLeave(account, { ...WEEK, kind: 'annual' });

  expect(await listPaidMinutes(account)).toEqual([450, 0, 0, 0, 0, 0, 240]);
});

it('replaces shift pay with the base rate and loading', async () => {
  const account = await openAccount();

  await markLeave(account, { ...WEEK, kind: 'annual', loading: '17.5' });

  expect(await sumWeek(account)).toMatchObject({
    shift_count: 0,
    penalty_cents: 0,
    total_cents: 40538,
  });
});

it('pays given hours from Monday to Friday', async () => {
  const account = await openAccount();

  await markLeave(account, { ...WEEK, kind: 'annual', paid_days: 'weekdays', hours: '7.6' });

  expect(await listPaidMinutes(account)).toEqual([456, 456, 456, 456, 456, 0, 0]);
});

it('pays a casual nothing', async () => {
  const account = await openAccount({ employment: 'casual' });

  await markLeave(account, { ...WEEK, kind: 'public_holiday' });

  expect((await sumWeek(account)).total_cents).toBe(0);
});

it('keeps the rostered hours when leave is changed to another kind', async () => {
  const account = await openAccount();
  await markLeave(account, { ...WEEK, kind: 'unpaid' });

  await markLeave(account, { ...WEEK, kind: 'personal' });

  expect(await listPaidMinutes(account)).toEqual([450, 0, 0, 0, 0, 0, 240]);
});

it('restores overwritten leave on undo', async () => {
  const account = await openAccount();
  await markLeave(account, { from: '2027-01-11', to: '2027-01-11', kind: 'personal' });
  const previousLeave = await markLeave(account, { ...WEEK, kind: 'annual' });

  await account.store.write((writer) => replaceLeave(writer, previousLeave, account));

  expect(await account.store.list('leave_entry')).toMatchObject([
    { date: '2027-01-11', kind: 'personal' },
  ]);
});

it('keeps leave whose shift would overlap one that was added since', async () => {
  const account = await openAccount();
  await markLeave(account, { ...WEEK, kind: 'annual' });
  await addShifts(account, { duty: buildDuty('22:00-06:00'), dates: ['2027-01-10'] });

  await expect(removeLeave(account, WEEK)).rejects.toThrow('Sun 10 Jan, 22:00 – 06:00');
});

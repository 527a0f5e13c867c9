import { loadSchedule } from './schedule.service';
import { createTestAccount } from '../test/account';
import { buildPattern, buildRateTable } from '../test/builders';

const MONDAY = { from: '2027-01-25', to: '2027-01-25' };

const buildDailyPattern = (times, overrides) => buildPattern([Array(7).fill(times)], overrides);

async function loadMondayEntry(account) {
  const [day] = await loadSchedule(account, MONDAY);
  return day.entries[0];
}

async function createLoadedAccount() {
  const pattern = buildDailyPattern('08:00-16:00');
  const { account } = await createTestAccount({ records: { roster_pattern: [pattern] } });
  await loadMondayEntry(account);
  return { account, pattern };
}

it('follows a roster that is saved after a date was loaded', async () => {
  const { account } = await createLoadedAccount();
  const newPattern = buildDailyPattern('09:00-17:00', { imported_at: '2027-01-20T00:00:00Z' });

  await account.store.write((writer) => writer.create('roster_pattern', newPattern));

  expect((await loadMondayEntry(account)).shift.sign_on).toBe('2027-01-25T09:00');
});

it('drops the shifts of a roster that is deleted after a date was loaded', async () => {
  const { account, pattern } = await createLoadedAccount();

  await account.store.write((writer) => writer.remove('roster_pattern', pattern.id));

  expect(await loadMondayEntry(account)).toBeUndefined();
});

it('follows a rate that is saved after a date was loaded', async () => {
  const { account } = await createLoadedAccount();
  const rates = buildRateTable({ effective_from: '2027-01-01', base_rate_millicents: 4_000_000 });

  await account.store.write((writer) => writer.create('rate_table', rates));

  expect((await loadMondayEntry(account)).pay.total_cents).toBe(32_000);
});

it('does not read a roster that decides no date of the range', async () => {
  const oldPattern = buildDailyPattern('06:00-14:00', { imported_at: '2026-01-01T00:00:00Z' });
  const pattern = buildDailyPattern('08:00-16:00');
  const { account, store } = await createTestAccount({
    records: { roster_pattern: [oldPattern, pattern] },
  });
  const get = jest.spyOn(store, 'get');

  await loadSchedule(account, MONDAY);

  expect(get.mock.calls).toEqual([['roster_pattern', pattern.id]]);
});

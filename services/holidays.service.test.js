import {
  loadHolidayLookup,
  refreshHolidays,
  refreshStaleHolidays,
  saveHolidayOverride,
} from './holidays.service';
import { loadSchedule } from './schedule.service';
import { createTestAccount, setCurrentTime } from '../test/account';
import { buildManualShift } from '../test/builders';

const NEW_HOLIDAY = { state: 'NSW', date: '2027-02-02', start_time: '00:00', name: 'New holiday' };
const AUSTRALIA_DAY = { ...NEW_HOLIDAY, date: '2027-01-26', name: 'Australia Day' };

const replyWith = (items) => (server) => server.onGet('/holidays').reply(200, { items });
const countRequests = (server) =>
  server.history.get.filter(({ url }) => url === '/holidays').length;

async function getHolidayNames(account, state, date) {
  const getHolidays = await loadHolidayLookup(account);
  return getHolidays(state, date).map(({ name }) => name);
}

const saveOverride = (account, holiday) =>
  account.store.write((writer) => saveHolidayOverride(writer, holiday, account));

it.each([
  ['NSW', '2027-01-26', '08:00-16:00', 60000],
  ['VIC', '2027-11-02', '08:00-16:00', 60000],
  ['NSW', '2027-11-02', '08:00-16:00', 24000],
  ['QLD', '2027-12-24', '16:00-20:00', 21000],
])('prices a %s shift on %s, %s, from the bundled list', async (state, date, times, expected) => {
  const { account } = await createTestAccount({
    rates: { holiday_state: state },
    records: { shift: [buildManualShift(date, times)] },
  });

  const [day] = await loadSchedule(account, { from: date, to: date });

  expect(day.entries[0].pay.total_cents).toBe(expected);
});

it('reads the database once while nothing changes', async () => {
  const { account, store } = await createTestAccount();
  await loadHolidayLookup(account);
  const listSpy = jest.spyOn(store, 'list');

  await loadHolidayLookup(account);

  expect(listSpy).not.toHaveBeenCalled();
});

it('includes a day that the driver added after the first lookup', async () => {
  const { account } = await createTestAccount();
  await loadHolidayLookup(account);

  await saveOverride(account, NEW_HOLIDAY);

  expect(await getHolidayNames(account, 'NSW', '2027-02-02')).toEqual(['New holiday']);
});

it('excludes a removed day only in its own state', async () => {
  const { account } = await createTestAccount();

  await saveOverride(account, { ...AUSTRALIA_DAY, is_removed: true });

  expect(await getHolidayNames(account, 'NSW', '2027-01-26')).toEqual([]);
  expect(await getHolidayNames(account, 'VIC', '2027-01-26')).toEqual(['Australia Day']);
});

it('replaces a bundled year with the server list', async () => {
  const { account } = await createTestAccount({ mockServer: replyWith([NEW_HOLIDAY]) });

  await refreshHolidays(account);

  expect(await getHolidayNames(account, 'NSW', '2027-02-02')).toEqual(['New holiday']);
  expect(await getHolidayNames(account, 'NSW', '2027-01-26')).toEqual([]);
});

it('keeps a bundled year that the server list lacks', async () => {
  const { account } = await createTestAccount({ mockServer: replyWith([NEW_HOLIDAY]) });

  await refreshHolidays(account);

  expect(await getHolidayNames(account, 'NSW', '2028-01-26')).toEqual(['Australia Day']);
});

it.each([
  ['2027-01-11T23:59:00Z', 1],
  ['2027-01-12T00:00:00Z', 2],
])('has made by %s a request count of %i', async (laterTime, expected) => {
  const { account, server } = await createTestAccount({
    now: '2027-01-11T00:00:00Z',
    mockServer: replyWith([]),
  });
  await refreshStaleHolidays(account);
  setCurrentTime(laterTime);

  await refreshStaleHolidays(account);

  expect(countRequests(server)).toBe(expected);
});

import { uploadShiftsAround } from './swapShifts.service';
import { isUnreachable } from '../api/errors';
import { createTestAccount } from '../test/account';
import { buildPattern } from '../test/builders';
import { applyPush } from '../test/swaps';

const dailyPattern = buildPattern([Array(7).fill('09:00-17:00')]);
const acceptPushes = (server) => server.onPost('/sync/push').reply(applyPush);

const createAccount = ({ mockServer = acceptPushes, records } = {}) =>
  createTestAccount({ mockServer, records: { roster_pattern: [dailyPattern], ...records } });

const listUploadedDates = async (store) =>
  (await store.list('shift')).filter(({ sync }) => sync === 'uploaded').map(({ date }) => date);

it('uploads the shifts of the date and its neighbours', async () => {
  const { account, store } = await createAccount();

  await uploadShiftsAround(account, ['2027-01-28']);

  expect(await listUploadedDates(store)).toEqual(['2027-01-27', '2027-01-28', '2027-01-29']);
});

it('skips a shift that leave replaces', async () => {
  const leave = {
    id: 'leave',
    date: '2027-01-27',
    kind: 'unpaid',
    paid_minutes: 0,
    loading_pct: 0,
  };
  const { account, store } = await createAccount({ records: { leave_entry: [leave] } });

  await uploadShiftsAround(account, ['2027-01-28']);

  expect(await listUploadedDates(store)).toEqual(['2027-01-28', '2027-01-29']);
});

it('rejects with the network error while the server is unreachable', async () => {
  const { account } = await createAccount({ mockServer: () => {} });

  const error = await uploadShiftsAround(account, ['2027-01-28']).catch((reason) => reason);

  expect(isUnreachable(error)).toBe(true);
});

it('points to Uploads when the server refuses a shift', async () => {
  const { account } = await createAccount({
    mockServer: (server) => server.onPost('/sync/push').reply(422, { message: 'Too long.' }),
  });

  await expect(uploadShiftsAround(account, ['2027-01-28'])).rejects.toThrow('Check Uploads');
});

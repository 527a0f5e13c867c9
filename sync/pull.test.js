import { pullChanges } from './pull';
import { createTestAccount } from '../test/account';
import { buildManualShift } from '../test/builders';

const shift = buildManualShift('2027-03-01', '08:00-12:00');

const buildPage = (cursor, version) => ({
  cursor,
  remaining_count: 0,
  changes: [{ record_type: 'shift', record_id: shift.id, version, record: shift }],
});

it.each([
  ['reports no change for a version that is stored', 7, false],
  ['reports a change for a newer version', 8, true],
])('%s', async (_name, secondVersion, isChangeExpected) => {
  const { account } = await createTestAccount({
    mockServer: (server) => {
      server.onGet('/sync/pull').replyOnce(200, buildPage('first', 7));
      server.onGet('/sync/pull').replyOnce(200, buildPage('second', secondVersion));
    },
  });
  await pullChanges(account, () => {});
  const listener = jest.fn();
  account.store.subscribe(listener);

  await pullChanges(account, () => {});

  expect(listener.mock.calls[0][0].has('shift')).toBe(isChangeExpected);
});

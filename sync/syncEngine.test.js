import { getBackoffDelay } from './backoff';
import { discardUpload, listUploads } from './outboxReview';
import { createTestAccount } from '../test/account';
import { USER_ID, buildManualShift } from '../test/builders';

const OTHER_USER_ID = '9c1d7f20-5b6a-4c3e-8f49-0a2b4c6d8e03';
const shift = buildManualShift('2027-03-01', '08:00-12:00');

const createShift = ({ store }) => store.write((writer) => writer.create('shift', shift));
const listPushedMutations = (server) =>
  server.history.post.flatMap(({ data }) => JSON.parse(data).mutations ?? []);

it.each([401, 408, 429, 500, 503])('keeps a mutation queued after status %i', async (status) => {
  const { account, runtime } = await createTestAccount({
    mockServer: (server) => server.onPost('/sync/push').reply(status),
  });
  await createShift(account);
  await account.sync.synchronize();

  await runtime.credentials.update({ token: 'next-token' });

  const { store } = await runtime.getAccount();
  expect(await store.list('shift')).toMatchObject([{ sync: 'local' }]);
});

it('sends the queue with the next token after a 401', async () => {
  const { account, runtime, server } = await createTestAccount({
    mockServer: (mock) => mock.onPost('/sync/push').replyOnce(401),
  });
  await createShift(account);
  await account.sync.synchronize();
  server.resetHistory();

  await runtime.credentials.update({ token: 'next-token' });
  await (await runtime.getAccount()).sync.synchronize();

  expect(server.history.post[0].headers.Authorization).toBe('Bearer next-token');
  expect(listPushedMutations(server)).toMatchObject([{ record_id: shift.id }]);
});

it('neither shows nor sends the queue of the previous user', async () => {
  const { account, runtime, server } = await createTestAccount();
  await createShift(account);
  await account.sync.synchronize();
  server.resetHistory();

  await runtime.credentials.replace({ user_id: OTHER_USER_ID, token: 'other-token' });
  await account.sync.synchronize();
  const otherAccount = await runtime.getAccount();
  await otherAccount.sync.synchronize();

  expect(await otherAccount.store.list('shift')).toEqual([]);
  expect(listPushedMutations(server)).toEqual([]);
});

it('sends only the changed fields of an update', async () => {
  const { account, store, server } = await createTestAccount();

  await store.write((writer) =>
    writer.update('profile', USER_ID, { name: 'Test Driver', phone: '1' }),
  );
  await account.sync.synchronize();

  expect(listPushedMutations(server)[0].fields).toEqual({ phone: '1' });
});

it('sends the date, times and breaks of a shift together', async () => {
  const { account, store, server } = await createTestAccount({ records: { shift: [shift] } });

  await store.write((writer) => writer.update('shift', shift.id, { sign_off: '2027-03-01T13:00' }));
  await account.sync.synchronize();

  expect(listPushedMutations(server)[0].fields).toEqual({
    date: '2027-03-01',
    sign_on: '2027-03-01T08:00',
    sign_off: '2027-03-01T13:00',
    breaks: [],
  });
});

it('stores neither the record nor its mutation when the write fails', async () => {
  const { store } = await createTestAccount();

  const write = store.write(async (writer) => {
    await writer.create('shift', shift);
    throw new Error('Disk full');
  });

  await expect(write).rejects.toThrow('Disk full');
  expect([await store.list('shift'), await listUploads(store)]).toEqual([[], []]);
});

it('restores the row from the server when a change is discarded', async () => {
  const { store } = await createTestAccount({ records: { shift: [shift] } });
  await store.write((writer) => writer.update('shift', shift.id, { routes: ['431'] }));

  await discardUpload(store, (await listUploads(store))[0]);

  expect(await store.get('shift', shift.id)).toEqual({ ...shift, sync: 'uploaded' });
});

it.each([
  [1, 500, 1000],
  [4, 4000, 8000],
  [50, 30_000, 60_000],
])('waits after %i failures between %i and %i ms', (failureCount, minimum, maximum) => {
  const delay = getBackoffDelay(failureCount);

  expect(delay).toBeGreaterThanOrEqual(minimum);
  expect(delay).toBeLessThanOrEqual(maximum);
});

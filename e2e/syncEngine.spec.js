import { listUploads } from '../sync/outboxReview';
import { buildManualShift } from '../test/builders';
import { expect, test as base } from './support/fixtures';
import { openHeadlessPhone } from './support/headlessPhone';

const test = base.extend({
  /** Opens one more phone of the same driver on each call. */
  openDriverPhone: async ({ services, createDriver }, provide) => {
    const user = await createDriver();
    const phones = [];
    await provide(async () => {
      phones.push(await openHeadlessPhone(services, user));
      return phones.at(-1);
    });
    await Promise.all(phones.map((phone) => phone.kill()));
  },
});

const validShift = () => buildManualShift('2027-03-01', '08:00-12:00');
const overlongShift = () => buildManualShift('2027-03-02', '04:00-22:00');
const buildOvertime = (shift) => ({ shift_id: shift.id, minutes: 30, multiplier: 1.5, note: '' });

test('one refused record holds up only the records that depend on it', async ({
  openDriverPhone,
}) => {
  const phone = await openDriverPhone();
  const [refusedShift, laterShift] = [overlongShift(), validShift()];
  await phone.store.write(async (writer) => {
    await writer.create('shift', refusedShift);
    await writer.create('overtime_entry', buildOvertime(refusedShift));
    await writer.create('shift', laterShift);
  });

  await phone.synchronize();

  expect(await (await openDriverPhone()).store.list('shift')).toMatchObject([
    { id: laterShift.id },
  ]);
  expect(await listUploads(phone.store)).toMatchObject([
    { record_type: 'shift', error_message: 'A shift can’t be longer than 16 hours.' },
    { record_type: 'overtime_entry', is_blocked: true },
  ]);
});

test('editing a refused record uploads it and its dependants', async ({ openDriverPhone }) => {
  const phone = await openDriverPhone();
  const shift = overlongShift();
  await phone.store.write(async (writer) => {
    await writer.create('shift', shift);
    await writer.create('overtime_entry', buildOvertime(shift));
  });
  await phone.synchronize();

  await phone.store.write((writer) =>
    writer.update('shift', shift.id, { sign_off: '2027-03-02T12:00' }),
  );
  await phone.synchronize();

  const { store } = await openDriverPhone();
  expect(await store.list('shift')).toMatchObject([{ sign_off: '2027-03-02T12:00' }]);
  expect(await store.list('overtime_entry')).toHaveLength(1);
});

test('an edit made during an upload is not dropped', async ({ openDriverPhone }) => {
  const phone = await openDriverPhone();
  const shift = validShift();
  const interceptorId = phone.account.api.interceptors.response.use(async (response) => {
    phone.account.api.interceptors.response.eject(interceptorId);
    await phone.store.write((writer) => writer.update('shift', shift.id, { routes: ['431'] }));
    return response;
  });

  await phone.store.write((writer) => writer.create('shift', shift));
  await phone.synchronize();

  expect(await (await openDriverPhone()).store.list('shift')).toMatchObject([{ routes: ['431'] }]);
});

test('a push repeated after a lost response does not undo a later edit', async ({
  openDriverPhone,
}) => {
  const [first, second] = [await openDriverPhone(), await openDriverPhone()];
  const setName = (phone, name) =>
    phone.store.write((writer) => writer.update('profile', phone.account.userId, { name }));
  first.network = 'losing_responses';
  await setName(first, 'Earlier');
  await first.synchronize();
  await setName(second, 'Later');
  await second.synchronize();

  first.network = 'online';
  await first.synchronize();

  expect(await first.store.list('profile')).toMatchObject([{ name: 'Later', sync: 'uploaded' }]);
});

test('a new phone pulls a history of several pages', async ({ openDriverPhone }) => {
  const phone = await openDriverPhone();
  await phone.store.write(async (writer) => {
    for (let count = 0; count < 600; count += 1) await writer.create('shift', validShift());
  });
  await phone.synchronize();

  const newPhone = await openDriverPhone();

  expect(await newPhone.store.list('shift')).toHaveLength(600);
  expect(newPhone.account.sync.status.getValue().progress).toEqual({
    pulledCount: 602,
    totalCount: 602,
  });
});

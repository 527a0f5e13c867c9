import { recoverFromEpochChange } from './epochRecovery';
import { applyServerChanges } from './localState';
import { selectMutations } from '../database/outbox';
import { createTestAccount } from '../test/account';
import { buildManualShift } from '../test/builders';

/** Returns the mutations that are queued when the backup holds versions up to 5. */
async function recoverShift(record, version) {
  const { account, store } = await createTestAccount();
  await store.transact((connection) =>
    applyServerChanges(connection, [
      { record_type: 'shift', record_id: record.id, version, record },
    ]),
  );
  await recoverFromEpochChange(account, { restored_version: 5, cursor: null });
  return store.read(selectMutations);
}

const swappedOutShift = buildManualShift('2027-03-01', '08:00-12:00', { status: 'swapped_out' });

it('queues a shift that was swapped out after the backup as removed by the driver', async () => {
  const fields = { status: 'cancelled', edited: true };

  expect(await recoverShift(swappedOutShift, 6)).toMatchObject([
    { operation: 'create', fields },
    { operation: 'update', fields },
  ]);
});

it('queues nothing for a shift that was swapped out before the backup', async () => {
  expect(await recoverShift(swappedOutShift, 5)).toEqual([]);
});

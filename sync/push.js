// Sends the outbox.
import pick from 'lodash/pick';

import { applyServerChanges, getRecordKey, rebuildRecord } from './localState';
import { PUSH_QUEUE, classifyMutations } from './outboxOrder';
import { recoverMissingPhotos } from './photoRecovery';
import { CURSOR_KEY } from './pull';
import { RECORD_TYPES } from './recordTypes';
import { getErrorCode, getErrorMessage, isRefusal } from '../api/errors';
import { deleteMutations, selectMutations, setMutationError } from '../database/outbox';

const MAX_BATCH_SIZE = 500;
// A character takes at most 3 bytes, so a batch stays below the server's 5 MB limit.
const MAX_BATCH_CHARACTERS = 1_000_000;
const WIRE_FIELDS = ['id', 'record_type', 'record_id', 'operation', 'fields', 'dependency_ids'];

async function listQueue(store, queue) {
  const mutations = classifyMutations(await store.read(selectMutations));
  return mutations.filter((mutation) => mutation.queue === queue);
}

function takeBatch(mutations, maxSize) {
  const batch = [];
  let characterCount = 0;
  for (const mutation of mutations) {
    characterCount += JSON.stringify(mutation.fields).length;
    if (batch.length === maxSize || (batch.length > 0 && characterCount > MAX_BATCH_CHARACTERS)) {
      break;
    }
    batch.push(mutation);
  }
  return batch;
}

/** Removes applied mutations, marks refused ones and stores the server's rows, atomically. */
function saveOutcome(store, mutations, { results, changes }) {
  return store.transact(async (connection, changedTopics) => {
    const appliedIds = results.filter(({ status }) => status === 'applied').map(({ id }) => id);
    await deleteMutations(connection, appliedIds);
    for (const { id, status, error } of results) {
      if (status === 'refused') await setMutationError(connection, id, error.message);
    }
    await applyServerChanges(connection, changes);

    const changedKeys = new Set(changes.map(getRecordKey));
    for (const mutation of mutations) {
      if (!changedKeys.has(getRecordKey(mutation))) await rebuildRecord(connection, mutation);
      changedTopics.add(mutation.record_type).add('outbox');
    }
  });
}

const saveRefusal = (store, mutation, error) =>
  saveOutcome(store, [mutation], {
    results: [{ id: mutation.id, status: 'refused', error: { message: getErrorMessage(error) } }],
    changes: [],
  });

/** Sends every ready mutation through `POST /sync/push`, one batch at a time. */
export async function pushMutations(account) {
  const { api, store, userId } = account;
  let maxBatchSize = MAX_BATCH_SIZE;
  for (;;) {
    const ready = (await listQueue(store, PUSH_QUEUE)).filter(({ state }) => state === 'ready');
    const batch = takeBatch(ready, maxBatchSize);
    if (batch.length === 0) return;

    const cursor = await store.getValue(CURSOR_KEY);
    const mutations = batch.map((mutation) => pick(mutation, WIRE_FIELDS));
    try {
      const response = await api.post('/sync/push', { cursor, mutations }, { userId });
      await saveOutcome(store, batch, response.data);
      await recoverMissingPhotos(account, response.data.results);
    } catch (error) {
      if (!isRefusal(error) || getErrorCode(error) === 'epoch_changed') throw error;
      // The whole request was refused, so send mutations singly to find the cause.
      if (batch.length === 1) await saveRefusal(store, batch[0], error);
      maxBatchSize = 1;
    }
  }
}

/** Sends the mutations of a type that has its own `upload`, in order. */
export async function uploadMutations(account, recordType) {
  const { store } = account;
  for (;;) {
    const mutations = await listQueue(store, recordType);
    const mutation = mutations.find(({ state }) => state === 'ready' || state === 'waiting');
    if (mutation?.state !== 'ready') return;

    try {
      const record = await RECORD_TYPES[recordType].upload(mutation, account);
      await saveOutcome(store, [mutation], {
        results: [{ id: mutation.id, status: 'applied' }],
        changes: [{ record_type: recordType, record_id: mutation.record_id, version: 0, record }],
      });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await saveRefusal(store, mutation, error);
    }
  }
}

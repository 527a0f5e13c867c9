// What the Uploads screen lists, and what the driver can do about a refused record.
import groupBy from 'lodash/groupBy';

import { getRecordKey, rebuildRecord } from './localState';
import { classifyMutations } from './outboxOrder';
import { RECORD_TYPES } from './recordTypes';
import {
  deleteMutations,
  selectMutations,
  selectRecordMutations,
  setMutationError,
} from '../database/outbox';
import { selectRecords, selectServerState } from '../database/records';

/** Lists each record that has queued mutations, oldest first. */
export const listUploads = (store) =>
  store.read(async (connection) => {
    const mutations = classifyMutations(await selectMutations(connection));
    const uploads = [];
    for (const [key, recordMutations] of Object.entries(groupBy(mutations, getRecordKey))) {
      const { record_type, record_id } = recordMutations[0];
      const [record] = await selectRecords(connection, record_type, { ids: [record_id] });
      const { record: serverRecord } = await selectServerState(connection, record_type, record_id);
      const type = RECORD_TYPES[record_type];
      const knownRecord = record ?? serverRecord;
      uploads.push({
        id: key,
        record_type,
        record_id,
        title: knownRecord ? type.describe(knownRecord) : 'A deleted record',
        route: (record && type.getRoute?.(record)) ?? null,
        is_deletion: !record,
        is_on_server: serverRecord !== null,
        is_blocked: recordMutations.some(({ state }) => state === 'blocked'),
        error_message: recordMutations.find(({ state }) => state === 'refused')?.error_message,
      });
    }
    return uploads;
  });

function changeQueuedMutations(store, upload, change) {
  return store.transact(async (connection, changedTopics) => {
    const mutations = await selectRecordMutations(connection, [upload]);
    await change(
      connection,
      mutations.map(({ id }) => id),
    );
    await rebuildRecord(connection, upload);
    changedTopics.add(upload.record_type).add('outbox');
  });
}

export const retryUpload = (store, upload) =>
  changeQueuedMutations(store, upload, async (connection, ids) => {
    for (const id of ids) await setMutationError(connection, id, null);
  });

/** Drops the record's queued changes, which restores the server's row. */
export const discardUpload = (store, upload) =>
  changeQueuedMutations(store, upload, deleteMutations);

// Keeps each local record equal to the server's last known row with the queued mutations applied.
import groupBy from 'lodash/groupBy';

import { RECORD_TYPES } from './recordTypes';
import { selectRecordMutations } from '../database/outbox';
import { replaceRecordRows, selectServerState } from '../database/records';

export const getRecordKey = ({ record_type, record_id }) => `${record_type}/${record_id}`;

function applyMutation(record, { operation, record_id, fields }) {
  if (operation === 'create') return record ?? { ...fields, id: record_id };
  if (operation === 'update') return record && { ...record, ...fields };
  return null;
}

function getSyncStatus(mutations) {
  if (mutations.length === 0) return 'uploaded';
  return mutations.some((mutation) => mutation.error_message) ? 'needs_attention' : 'local';
}

/** Stores the server's `changes`, each `{ record_type, record_id, version, record }`. */
export async function applyServerChanges(connection, changes) {
  if (changes.length === 0) return;
  const mutationsByRecord = groupBy(await selectRecordMutations(connection, changes), getRecordKey);
  const rows = changes.map((change) => {
    const mutations = mutationsByRecord[getRecordKey(change)] ?? [];
    const data = mutations.reduce(applyMutation, change.record);
    // A newer server may send a type that this version does not know.
    const type = RECORD_TYPES[change.record_type];
    return {
      record_type: change.record_type,
      id: change.record_id,
      data,
      server_data: change.record,
      server_version: change.version,
      sync: getSyncStatus(mutations),
      sort_key: (data && type?.getSortKey?.(data)) ?? null,
      parent_id: (data && type?.getParentId?.(data)) ?? null,
    };
  });
  await replaceRecordRows(connection, rows);
}

/** Recomputes one record after its mutations changed. */
export async function rebuildRecord(connection, { record_type, record_id }) {
  const serverState = await selectServerState(connection, record_type, record_id);
  await applyServerChanges(connection, [serverState]);
}

import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { applyServerChanges, rebuildRecord } from './localState';
import { RECORD_TYPES } from './recordTypes';
import { saveLocalValue } from '../database/localValues';
import { deleteMutations, saveMutation, selectRecordMutations } from '../database/outbox';
import { selectRecords } from '../database/records';

export const getRecordFields = (record) => omit(record, 'id', 'sync');

/** `record` is the whole record after the mutation, and `fields` is the part to send. */
export const buildMutation = ({ id, recordType, operation, record, fields }) => ({
  id,
  record_type: recordType,
  record_id: record.id,
  operation,
  fields,
  dependency_ids:
    operation === 'delete' ? [] : (RECORD_TYPES[recordType].getDependencyIds?.(record) ?? []),
});

function listChangedFieldNames(recordType, record, changes) {
  const names = Object.keys(getRecordFields(changes)).filter(
    (name) => changes[name] !== undefined && !isEqual(record[name], changes[name]),
  );
  const changedGroups = (RECORD_TYPES[recordType].fieldGroups ?? []).filter((group) =>
    group.some((name) => names.includes(name)),
  );
  return names.concat(...changedGroups);
}

/**
 * Creates the operations of one write transaction. Each stores the record and its outbox row, and
 * adds what it changed to `changedTopics`.
 */
export function createRecordWriter({ connection, createId, changedTopics }) {
  const list = (recordType, filters) => selectRecords(connection, recordType, filters);
  const get = async (recordType, id) => (await list(recordType, { ids: [id] }))[0] ?? null;

  /** Rewrites a refused record's queued mutations with the new values, so that they are retried. */
  async function amendRefusedMutations(mutation, record) {
    const queued = await selectRecordMutations(connection, [mutation]);
    if (!queued.some((item) => item.error_message)) return;
    if (mutation.operation === 'delete') {
      await deleteMutations(
        connection,
        queued.map((item) => item.id),
      );
      return;
    }
    for (const item of queued) {
      await saveMutation(connection, {
        ...item,
        fields: { ...item.fields, ...pick(record, Object.keys(item.fields)) },
        dependency_ids: mutation.dependency_ids,
        error_message: null,
      });
    }
  }

  async function enqueue(recordType, operation, record, fields) {
    const mutation = buildMutation({ id: createId(), recordType, operation, record, fields });
    if (operation !== 'create') await amendRefusedMutations(mutation, record);
    await saveMutation(connection, mutation);
    await rebuildRecord(connection, mutation);
    changedTopics.add(recordType).add('outbox');
  }

  /** Stores `record` unless one with its id exists, here or on the server. Returns the id. */
  async function create(recordType, record) {
    const id = record.id ?? createId();
    if (!(await get(recordType, id))) {
      await enqueue(recordType, 'create', { ...record, id }, getRecordFields(record));
    }
    return id;
  }

  /** Queues only the fields of `changes` that differ from the stored record. */
  async function update(recordType, id, changes) {
    const record = await get(recordType, id);
    if (!record) throw new Error(`No ${recordType} has id ${id}`);
    const names = listChangedFieldNames(recordType, record, changes);
    if (names.length === 0) return;
    const updatedRecord = { ...record, ...pick(changes, names) };
    await enqueue(recordType, 'update', updatedRecord, pick(updatedRecord, names));
  }

  /** Saves a record with a derived id, so that its values win if another phone created it too. */
  async function upsert(recordType, record) {
    if (await get(recordType, record.id)) return update(recordType, record.id, record);
    await create(recordType, record);
    return enqueue(recordType, 'update', record, getRecordFields(record));
  }

  return {
    list,
    get,
    create,
    update,
    upsert,
    remove: (recordType, id) => enqueue(recordType, 'delete', { id }, {}),

    /** Stores records that the server sent outside a pull. Nothing is queued. */
    async cache(recordType, records) {
      await applyServerChanges(
        connection,
        records.map((record) => ({
          record_type: recordType,
          record_id: record.id,
          version: 0,
          record,
        })),
      );
      changedTopics.add(recordType);
    },

    async setValue(key, value) {
      await saveLocalValue(connection, key, value);
      changedTopics.add(key);
    },
  };
}

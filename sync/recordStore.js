import { createRecordWriter } from './recordWriter';
import { selectLocalValue } from '../database/localValues';
import { selectRecords } from '../database/records';
import { createEmitter } from '../domain/observable';

/**
 * Creates the store through which services read and write one user's records. After each commit,
 * subscribers get the changed topics: record types, local value keys and `outbox`.
 */
export function createRecordStore({ database, createId }) {
  const { emit, subscribe } = createEmitter();

  const list = (recordType, filters) =>
    database.read((connection) => selectRecords(connection, recordType, filters));

  /** Runs `task(connection, changedTopics)` in a transaction. */
  async function transact(task) {
    const changedTopics = new Set();
    const result = await database.transact((connection) => task(connection, changedTopics));
    if (changedTopics.size > 0) emit(changedTopics);
    return result;
  }

  /** Runs `task(writer)` in a transaction. Inside it, read through the writer, not the store. */
  const write = (task) =>
    transact((connection, changedTopics) =>
      task(createRecordWriter({ connection, createId, changedTopics })),
    );

  return {
    subscribe,
    read: database.read,
    transact,
    write,
    list,
    get: async (recordType, id) => (await list(recordType, { ids: [id] }))[0] ?? null,
    getValue: (key) => database.read((connection) => selectLocalValue(connection, key)),
    setValue: (key, value) => write((writer) => writer.setValue(key, value)),
  };
}

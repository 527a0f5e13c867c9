// After the server is restored from a backup, queues again what the backup lacked.
import sortBy from 'lodash/sortBy';

import { rebuildRecord } from './localState';
import { CURSOR_KEY } from './pull';
import { RECORD_TYPES } from './recordTypes';
import { buildMutation, getRecordFields } from './recordWriter';
import { saveLocalValue } from '../database/localValues';
import { saveMutation, selectMutations } from '../database/outbox';
import { resetServerVersions, selectRecords, selectServerStatesAbove } from '../database/records';

const TYPE_NAMES = Object.keys(RECORD_TYPES);

function listOperations({ record_type: recordType, record }) {
  const type = RECORD_TYPES[recordType];
  if (!type || type.isServerOwned) return [];
  if (record === null) return ['delete'];
  return type.isImmutable || type.upload ? ['create'] : ['create', 'update'];
}

const getRecoveryFields = ({ record_type: recordType, record }) => ({
  ...getRecordFields(record),
  ...(record && RECORD_TYPES[recordType].getRecoveryChanges?.(record)),
});

/** Lists the dependencies of `changes`, such as photos, that the change log does not version. */
async function listUploadedDependencies(connection, changes) {
  const ids = changes.flatMap(
    ({ record_type, record }) =>
      (record && RECORD_TYPES[record_type]?.getDependencyIds?.(record)) ?? [],
  );
  const dependencies = [];
  for (const recordType of TYPE_NAMES.filter((name) => RECORD_TYPES[name].upload)) {
    for (const record of await selectRecords(connection, recordType, { ids })) {
      dependencies.push({ record_type: recordType, record_id: record.id, record });
    }
  }
  return dependencies;
}

/** `epoch` is the body of the server's `epoch_changed` response. */
export function recoverFromEpochChange({ store, device }, epoch) {
  return store.transact(async (connection, changedTopics) => {
    const lostChanges = await selectServerStatesAbove(connection, epoch.restored_version);
    const changes = sortBy(
      [...lostChanges, ...(await listUploadedDependencies(connection, lostChanges))],
      (change) => TYPE_NAMES.indexOf(change.record_type),
    );
    const mutations = changes.flatMap((change) =>
      listOperations(change).map((operation) =>
        buildMutation({
          id: device.crypto.createId(),
          recordType: change.record_type,
          operation,
          record: change.record ?? { id: change.record_id },
          fields: getRecoveryFields(change),
        }),
      ),
    );

    // The lost changes were made before anything that is queued now, so they go in front of it.
    const [firstQueued] = await selectMutations(connection);
    const firstSequence = (firstQueued?.sequence ?? 0) - mutations.length;
    for (const [index, mutation] of mutations.entries()) {
      await saveMutation(connection, { ...mutation, sequence: firstSequence + index });
      await rebuildRecord(connection, mutation);
      changedTopics.add(mutation.record_type).add('outbox');
    }
    await resetServerVersions(connection);
    await saveLocalValue(connection, CURSOR_KEY, epoch.cursor);
  });
}

// Repairs a check or incident that the server refused because it lacks one of the photos.
import partition from 'lodash/partition';

import { applyServerChanges, rebuildRecord } from './localState';
import { buildMutation, getRecordFields } from './recordWriter';
import { saveMutation, selectMutations } from '../database/outbox';
import { selectRecords } from '../database/records';

/** Queues `photos` in front of everything, as records that the server has never had. */
async function requeuePhotos(connection, photos, createId) {
  const [firstQueued] = await selectMutations(connection);
  for (const [index, photo] of photos.entries()) {
    const mutation = buildMutation({
      id: createId(),
      recordType: 'photo',
      operation: 'create',
      record: photo,
      fields: getRecordFields(photo),
    });
    await saveMutation(connection, { ...mutation, sequence: firstQueued.sequence - 1 - index });
    await applyServerChanges(connection, [
      { record_type: 'photo', record_id: photo.id, version: 0, record: null },
    ]);
  }
}

/**
 * Either the user discarded a photo, or the server purged one while the phone was offline.
 * Resolves with the ids of the discarded photos.
 */
const recoverMutation = ({ store, device }, mutationId) =>
  store.transact(async (connection, changedTopics) => {
    const mutation = (await selectMutations(connection)).find(({ id }) => id === mutationId);
    if (!mutation?.fields.photo_ids) return [];
    const photos = await selectRecords(connection, 'photo', { ids: mutation.fields.photo_ids });
    const [keptIds, discardedIds] = partition(mutation.fields.photo_ids, (id) =>
      photos.some((photo) => photo.id === id),
    );
    if (discardedIds.length === 0) await requeuePhotos(connection, photos, device.crypto.createId);
    await saveMutation(connection, {
      ...mutation,
      fields: { ...mutation.fields, photo_ids: keptIds },
      error_message: null,
    });
    await rebuildRecord(connection, mutation);
    changedTopics.add(mutation.record_type).add('photo').add('outbox');
    return discardedIds;
  });

/** `results` are those of a push whose outcome is already saved. */
export async function recoverMissingPhotos(account, results) {
  for (const { id, error } of results) {
    if (error?.code !== 'photo_missing') continue;
    for (const photoId of await recoverMutation(account, id)) {
      await account.device.photoFiles.deletePhoto(account.userId, photoId);
    }
  }
}

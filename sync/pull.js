import { applyServerChanges } from './localState';
import { saveLocalValue } from '../database/localValues';
import { selectUnseenChanges } from '../database/records';

export const CURSOR_KEY = 'sync_cursor';
/** Set once this phone has pulled the user's whole history. */
export const IS_RESTORED_KEY = 'is_restored';

/** Pulls every page of changes, calling `onProgress({ pulledCount, totalCount })` after each. */
export async function pullChanges({ api, store, userId }, onProgress) {
  let cursor = await store.getValue(CURSOR_KEY);
  let pulledCount = 0;
  for (;;) {
    const { data: page } = await api.get('/sync/pull', { params: { cursor }, userId });
    if (page.cursor === cursor) return;

    await store.transact(async (connection, changedTopics) => {
      // The pull after a push repeats its changes, which would make every screen reload again.
      const changes = await selectUnseenChanges(connection, page.changes);
      await applyServerChanges(connection, changes);
      await saveLocalValue(connection, CURSOR_KEY, page.cursor);
      changes.forEach((change) => changedTopics.add(change.record_type));
      if (page.remaining_count === 0) {
        await saveLocalValue(connection, IS_RESTORED_KEY, true);
        changedTopics.add(IS_RESTORED_KEY);
      }
    });
    cursor = page.cursor;
    pulledCount += page.changes.length;
    onProgress({ pulledCount, totalCount: pulledCount + page.remaining_count });
    if (page.remaining_count === 0) return;
  }
}

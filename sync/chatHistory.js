// Keeps each thread's messages and state in SQLite. Beside the server's fields, the state has
// `complete_sequence`: every message from the first fetched page up to it is stored.
import { applyServerChanges } from './localState';
import { saveLocalValue, selectLocalValue } from '../database/localValues';
import { selectRecords } from '../database/records';
import {
  findMissingSequence,
  getMessageAddress,
  getThreadKey,
  mergeThreadState,
} from '../domain/chat';

export const getThreadStateKey = (address) => `chat_thread/${getThreadKey(address)}`;

const toChange = (id, record) => ({ record_type: 'message', record_id: id, version: 0, record });

/** Stores `messages` and merges `getChanges(storedState)` into the state, which it resolves with. */
function updateThread({ store }, address, messages, getChanges) {
  return store.transact(async (connection, changedTopics) => {
    const key = getThreadStateKey(address);
    const storedState = await selectLocalValue(connection, key);
    const state = mergeThreadState(storedState, { ...address, ...getChanges(storedState) });
    await saveLocalValue(connection, key, state);
    await applyServerChanges(
      connection,
      messages.map((message) => toChange(message.id, message)),
    );
    changedTopics.add(key);
    return state;
  });
}

export const storeThreadState = (account, thread) =>
  updateThread(account, thread, [], () => thread);

export const storeMessage = (account, message) =>
  updateThread(account, getMessageAddress(message), [message], (state) => ({
    last_sequence: message.sequence,
    ...(message.sequence === (state?.complete_sequence ?? 0) + 1 && {
      complete_sequence: message.sequence,
    }),
  }));

/** A restored backup reuses sequence numbers, so what was fetched before it is dropped. */
function clearThreadOfOtherEpoch({ store }, address, epoch) {
  return store.transact(async (connection) => {
    const key = getThreadStateKey(address);
    const state = await selectLocalValue(connection, key);
    if (!state?.epoch || state.epoch === epoch) return;
    const messages = await selectRecords(connection, 'message', {
      parentIds: [getThreadKey(address)],
    });
    await applyServerChanges(
      connection,
      messages.filter(({ sequence }) => sequence).map(({ id }) => toChange(id, null)),
    );
    await saveLocalValue(connection, key, null);
  });
}

/** Fetches and stores the page that ends at sequence number `cursor`, or the latest page. */
export async function fetchMessagePage(account, driverId, cursor) {
  const { data: page } = await account.api.get(`/chat/threads/${driverId}/messages`, {
    params: { cursor },
    userId: account.userId,
  });
  const { thread, driver, epoch } = page;
  await clearThreadOfOtherEpoch(account, thread, epoch);
  const state = await updateThread(account, thread, page.items, () => ({
    ...thread,
    driver,
    epoch,
  }));
  return { ...page, state };
}

/** Fetches every message that arrived since the thread was last complete. Resolves with its state. */
export async function catchUpThread(account, driverId) {
  const { thread, state, next_cursor } = await fetchMessagePage(account, driverId);
  // A thread that is new to this phone stops at one page, and scrolling fetches the rest.
  const completeSequence = state.complete_sequence ?? Infinity;
  let cursor = next_cursor;
  while (cursor > completeSequence) {
    cursor = (await fetchMessagePage(account, driverId, cursor)).next_cursor;
  }
  return updateThread(account, thread, [], (storedState) => ({
    complete_sequence: Math.max(storedState?.complete_sequence ?? 0, thread.last_sequence),
  }));
}

/** Loads the latest `limit` stored messages, newest first, and the first one that is missing. */
export async function loadThread({ store }, address, limit) {
  const thread = await store.getValue(getThreadStateKey(address));
  const messages = await store.list('message', {
    parentIds: [getThreadKey(address)],
    isDescending: true,
    limit,
  });
  const missingSequence = findMissingSequence(messages, thread?.last_sequence ?? 0, limit);
  return { thread, messages, missingSequence };
}

import { recoverFromEpochChange } from './epochRecovery';
import { pullChanges } from './pull';
import { pushMutations, uploadMutations } from './push';
import { RECORD_TYPES } from './recordTypes';
import { createRetryLoop } from './retryLoop';
import { getErrorCode } from '../api/errors';
import { createObservable } from '../domain/observable';

/** Keeps one account's store and the server in step. It runs by itself when the outbox changes. */
export function createSyncEngine(account) {
  const status = createObservable({ isSyncing: false, error: null, progress: null });
  const updateStatus = (changes) => status.setValue({ ...status.getValue(), ...changes });

  async function pushAndPull() {
    await pushMutations(account);
    await pullChanges(account, (progress) => updateStatus({ progress }));
  }

  const recordLoop = createRetryLoop(async () => {
    updateStatus({ isSyncing: true });
    try {
      await pushAndPull().catch(async (error) => {
        if (getErrorCode(error) !== 'epoch_changed') throw error;
        await recoverFromEpochChange(account, error.response.data);
        await pushAndPull();
      });
      updateStatus({ isSyncing: false, error: null });
    } catch (error) {
      updateStatus({ isSyncing: false, error });
      throw error;
    }
  });
  const uploadLoops = Object.keys(RECORD_TYPES)
    .filter((recordType) => RECORD_TYPES[recordType].upload)
    .map((recordType) => createRetryLoop(() => uploadMutations(account, recordType)));
  const loops = [recordLoop, ...uploadLoops];

  let outboxChangeCount = 0;
  const runLoops = () => Promise.all(loops.map((loop) => loop.requestRun()));
  const unsubscribe = account.store.subscribe((topics) => {
    if (!topics.has('outbox')) return;
    outboxChangeCount += 1;
    runLoops();
  });

  /** Resolves, once nothing more can be sent, with the first queue's error or null. */
  async function synchronize() {
    for (;;) {
      const countBefore = outboxChangeCount;
      const errors = await runLoops();
      if (outboxChangeCount === countBefore) return errors.find(Boolean) ?? null;
    }
  }

  function stop() {
    unsubscribe();
    loops.forEach((loop) => loop.stop());
  }

  return { status, synchronize, stop };
}

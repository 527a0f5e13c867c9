import { getBackoffDelay } from './backoff';

/**
 * Runs `task` on request, never twice at once, and again with backoff while it fails.
 * A request during a run causes one more run.
 */
export function createRetryLoop(task) {
  let activeRun = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  async function runWhileRequested() {
    let lastError = null;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      try {
        await task();
        lastError = null;
        failureCount = 0;
      } catch (error) {
        lastError = error;
        failureCount += 1;
        if (!isStopped) retryTimer = setTimeout(requestRun, getBackoffDelay(failureCount));
      }
    }
    activeRun = null;
    return lastError;
  }

  /** Resolves with the error of the last run, or null. It never rejects. */
  function requestRun() {
    isRunRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, stop };
}

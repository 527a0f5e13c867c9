/** Exposes the task as `runBackgroundTask()`, for tests and the browser console. */
export function register(runWork) {
  globalThis.runBackgroundTask = runWork;
}

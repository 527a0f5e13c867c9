import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'dutyline-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Lets the OS call `runWork` while the app is closed. It resolves with whether it succeeded. */
export async function register(runWork) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, async () => ((await runWork()) ? Success : Failed));
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { register } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

it('defines the task before it returns, as a headless launch requires', () => {
  register(async () => true);

  expect(TaskManager.defineTask).toHaveBeenCalledWith('dutyline-sync', expect.any(Function));
});

it('asks the OS to run it every 15 minutes', async () => {
  await register(async () => true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('dutyline-sync', {
    minimumInterval: 15,
  });
});

it.each([
  [true, 'Success'],
  [false, 'Failed'],
])('reports a result of %p as %s', async (isSuccessful, resultName) => {
  await register(async () => isSuccessful);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
});

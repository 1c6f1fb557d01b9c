import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

test('the defined task is registered to run every six hours', () => {
  registerBackgroundTask(async () => {});
  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 360 });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Storage is full.'))],
])('the outcome of the task is reported as %s', async (resultName, runTask) => {
  registerBackgroundTask(runTask);
  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
});

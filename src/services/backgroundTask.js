import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync-reminders';
const MIN_INTERVAL_MINUTES = 6 * 60;

/**
 * Asks the system to call `runTask` a few times a day. Call it at the module scope of an entry
 * point, because Android runs the task without mounting a component.
 */
export function registerBackgroundTask(runTask) {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'haulnote-synchronize';
// The shortest interval that either platform allows.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Has the system call `runTask` periodically. Call it at module scope: the system may mount no component. */
export async function schedulePeriodicTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    await runTask();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

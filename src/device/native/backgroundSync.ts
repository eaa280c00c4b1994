import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
/** The shortest interval that Android allows. iOS chooses its own times. */
const MINIMUM_INTERVAL_MIN = 15;

/** Call at module scope of the entry point: the OS can start the task with no UI mounted. */
export function defineBackgroundSync(run: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await run();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export function scheduleBackgroundSync(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
}

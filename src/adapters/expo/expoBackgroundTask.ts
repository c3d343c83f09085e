import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'safelight-refresh';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call this while the entry module loads: a background launch mounts no component. */
export async function registerBackgroundTask(task: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

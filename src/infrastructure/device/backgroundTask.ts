import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

export interface BackgroundTask {
  /** Asks the system to run the task periodically, also while the app is closed. */
  registerTask(): Promise<void>;
}

const TASK_NAME = 'send-queued-receipts';
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Call this at module scope of the entry point: the system can start the task without mounting
 * any view. `signal` aborts when iOS ends the task's time.
 */
export function defineBackgroundTask(runTask: (signal: AbortSignal) => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    const controller = new AbortController();
    const subscription =
      Platform.OS === 'ios' ? addExpirationListener(() => controller.abort()) : null;
    try {
      await runTask(controller.signal);
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    } finally {
      subscription?.remove();
    }
  });
}

export const deviceBackgroundTask: BackgroundTask = {
  async registerTask() {
    if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
      await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    }
  },
};

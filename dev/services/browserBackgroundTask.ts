import type { BackgroundTask } from '@/infrastructure/device/backgroundTask';

/** A closed page cannot run a task; the queue continues when the page is opened again. */
export const browserBackgroundTask: BackgroundTask = {
  registerTask: () => Promise.resolve(),
};

import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineBackgroundTask, deviceBackgroundTask } from './backgroundTask';

// Automatic mocks keep the libraries' exports and enumerations.
jest.mock('expo-background-task');
jest.mock('expo-task-manager');

function defineAndRunTask(runTask: (signal: AbortSignal) => Promise<void>) {
  defineBackgroundTask(runTask);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: {}, error: null, executionInfo: { eventId: 'event-1', taskName } });
}

beforeEach(() => jest.clearAllMocks());

test('registers the task under the name that it was defined with', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);
  defineBackgroundTask(async () => {});

  await deviceBackgroundTask.registerTask();

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('registers nothing where the system restricts background tasks', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  await deviceBackgroundTask.registerTask();

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

test('reports success when the task resolves', async () => {
  expect(await defineAndRunTask(async () => {})).toBe(BackgroundTaskResult.Success);
});

test('reports failure when the task rejects', async () => {
  const result = await defineAndRunTask(() => Promise.reject(new Error('disk I/O error')));

  expect(result).toBe(BackgroundTaskResult.Failed);
});

test('aborts the task on the expiration event, which only iOS has', async () => {
  const runTask = jest.fn(async (_signal: AbortSignal) => {
    jest.mocked(addExpirationListener).mock.lastCall?.[0]();
  });

  await defineAndRunTask(runTask);

  expect(runTask.mock.lastCall?.[0].aborted).toBe(Platform.OS === 'ios');
});

import { DeviceEventEmitter } from 'react-native';

const STATUS_AVAILABLE = 2;

export const nativeBackgroundTask = {
  getStatusAsync: async () => STATUS_AVAILABLE,
  registerTaskAsync: jest.fn(),
  addListener: () => ({ remove: jest.fn() }),
};

export const nativeTaskManager = {
  EVENT_NAME: 'TaskManager.executeTask',
  notifyTaskFinishedAsync: jest.fn(),
};

/** Starts the registered task as the system does, and resolves to its result. */
export function runBackgroundTask() {
  const { EVENT_NAME, notifyTaskFinishedAsync } = nativeTaskManager;
  const [taskName] = nativeBackgroundTask.registerTaskAsync.mock.lastCall;
  return new Promise((resolve) => {
    notifyTaskFinishedAsync.mockImplementationOnce((_taskName, { result }) => resolve(result));
    DeviceEventEmitter.emit(EVENT_NAME, { executionInfo: { eventId: 'event-1', taskName } });
  });
}

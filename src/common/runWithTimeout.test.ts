import { runWithTimeout } from './runWithTimeout';

jest.useFakeTimers();

function startEndlessTask(callerSignal?: AbortSignal) {
  const task = jest.fn(() => new Promise(() => {}));
  const error = runWithTimeout(task, 1000, callerSignal).catch((reason) => reason);
  return { error, signal: task.mock.lastCall[0] };
}

test('resolves to the result of the task', async () => {
  expect(await runWithTimeout(async () => 'result', 1000)).toBe('result');
});

test('rejects with the code timeout', async () => {
  const { error } = startEndlessTask();

  jest.advanceTimersByTime(1000);

  expect(await error).toMatchObject({ code: 'timeout' });
});

test('aborts the task at the timeout', () => {
  const { signal } = startEndlessTask();

  jest.advanceTimersByTime(1000);

  expect(signal.aborted).toBe(true);
});

test('aborts the task when callerSignal aborts', () => {
  const controller = new AbortController();
  const { signal } = startEndlessTask(controller.signal);

  controller.abort();

  expect(signal.aborted).toBe(true);
});

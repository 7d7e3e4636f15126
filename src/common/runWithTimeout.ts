import { AppError } from './appError';

/**
 * Rejects with the code `timeout` after `timeoutMs`. The signal of `task` aborts then, and when
 * `callerSignal` aborts. A task that ignores its signal continues.
 */
export function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  callerSignal?.addEventListener('abort', () => controller.abort());
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new AppError('timeout', `task did not settle within timeoutMs ${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
    task(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

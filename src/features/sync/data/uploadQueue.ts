import { getErrorCode } from '@/common/appError';
import { isOnline, subscribeToNetwork } from '@/infrastructure/api/network';

import { sendReceipt } from './sendReceipt';
import type { SyncContext } from './syncContext';
import {
  getRemainingDelayMs,
  markReceiptRequeued,
  MAX_RETRY_DELAY_MS,
} from '../domain/sendAttempt';

/** Resolves to the delay until the next receipt is due, or to `null` if the queue is empty. */
async function sendNextReceipt(context: SyncContext, signal: AbortSignal): Promise<number | null> {
  const entries = await context.queries.listQueue();
  const delaysMs = entries.map((entry) => getRemainingDelayMs(entry.nextAttemptAtMs, Date.now()));
  const dueIndex = delaysMs.indexOf(0);
  if (dueIndex >= 0) {
    await sendReceipt(context, entries[dueIndex].id, signal);
  }
  return entries.length > 0 ? Math.min(...delaysMs) : null;
}

/**
 * Sends every receipt that is due, one at a time. Resolves to the shortest remaining backoff in
 * milliseconds, or to `null` if the queue is empty, the device is offline or `signal` is aborted.
 */
export async function processUploadQueue(
  context: SyncContext,
  signal: AbortSignal,
): Promise<number | null> {
  const { store, syncMutex } = context;
  // No attempt runs while this holds the mutex, so a `sending` row is from an interrupted one.
  await syncMutex.runExclusive(() =>
    store.runTransaction((transaction) =>
      transaction.updateReceipts(['sending'], markReceiptRequeued),
    ),
  );
  while (isOnline() && !signal.aborted) {
    const delayMs = await syncMutex.runExclusive(() => sendNextReceipt(context, signal));
    if (delayMs !== 0) return delayMs;
  }
  return null;
}

/**
 * Processes the queue now, and again whenever a receipt is queued, a backoff ends or the device
 * comes online. Returns a function that stops the queue and aborts its request.
 */
export function startUploadQueue(context: SyncContext): () => void {
  let isStopped = false;
  let isRunRequested = false;
  let activeRun: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleRunError(error: unknown): number {
    if (getErrorCode(error) === 'unauthorized') {
      stopQueue();
    }
    // Any other error means that a status could not be stored, as on a full disk.
    return MAX_RETRY_DELAY_MS;
  }

  async function requestRun(): Promise<void> {
    isRunRequested = true;
    while (isRunRequested && !isStopped && !activeRun) {
      isRunRequested = false;
      clearTimeout(timer);
      activeRun = new AbortController();
      const delayMs = await processUploadQueue(context, activeRun.signal).catch(handleRunError);
      activeRun = null;
      if (delayMs !== null && !isStopped) {
        timer = setTimeout(requestRun, delayMs);
      }
    }
  }

  const unsubscribeFromStore = context.store.subscribe((changes) => {
    if (changes.some(({ current }) => current?.status === 'queued')) {
      void requestRun();
    }
  });
  const unsubscribeFromNetwork = subscribeToNetwork((isConnected) =>
    isConnected ? requestRun() : activeRun?.abort(),
  );

  function stopQueue(): void {
    isStopped = true;
    clearTimeout(timer);
    activeRun?.abort();
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  }

  void requestRun();
  return stopQueue;
}

import { loadSession } from '@/features/auth/data/sessionStorage';
import { refreshNetworkState } from '@/infrastructure/api/networkMonitor';
import { openDatabase } from '@/infrastructure/database/openDatabase';
import type { AppServices } from '@/infrastructure/device/AppServices';

import { createSyncContext } from './syncContext';
import { processUploadQueue } from './uploadQueue';
import { RETRY_DELAYS_MS } from '../domain/sendAttempt';

/** The body of the background task. */
export async function sendInBackground(
  { tokenStore, imageFiles }: Pick<AppServices, 'tokenStore' | 'imageFiles'>,
  signal: AbortSignal,
): Promise<void> {
  const database = await openDatabase();
  const session = await loadSession({ database, tokenStore });
  if (!session) return;
  await refreshNetworkState();
  const { account, token } = session;
  const context = createSyncContext({ database, imageFiles, accountId: account.id, token });
  const delayMs = await processUploadQueue(context, signal);
  // A request that was in flight when iOS suspended the app fails when this task resumes it, so the
  // first retry belongs to this run. Later retries wait for the next run.
  if (delayMs !== null && delayMs <= RETRY_DELAYS_MS[0]) {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[0]));
    await processUploadQueue(context, signal);
  }
}

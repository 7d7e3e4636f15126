import { loadSession } from '@/features/auth/data/sessionStorage';
import { refreshNetworkState } from '@/infrastructure/api/networkMonitor';
import { openDatabase } from '@/infrastructure/database/openDatabase';
import type { AppServices } from '@/infrastructure/device/AppServices';

import { createSyncContext } from './syncContext';
import { processUploadQueue } from './uploadQueue';

/** The body of the background task. A receipt in backoff waits for the next run. */
export async function sendInBackground(
  { tokenStore, imageFiles }: Pick<AppServices, 'tokenStore' | 'imageFiles'>,
  signal: AbortSignal,
): Promise<void> {
  const database = await openDatabase();
  const session = await loadSession({ database, tokenStore });
  if (!session) {
    return;
  }
  await refreshNetworkState();
  const { account, token } = session;
  const context = createSyncContext({ database, imageFiles, accountId: account.id, token });
  await processUploadQueue(context, signal);
}

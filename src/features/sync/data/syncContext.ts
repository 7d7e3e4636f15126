import { Mutex } from '@/common/Mutex';
import { ReceiptQueries } from '@/features/receipts/data/ReceiptQueries';
import { ReceiptStore } from '@/features/receipts/data/ReceiptStore';
import { type ApiClient, createApiClient } from '@/infrastructure/api/apiClient';
import type { Database } from '@/infrastructure/database/Database';
import type { ImageFiles } from '@/infrastructure/device/imageFiles';

interface AccountStorage {
  store: ReceiptStore;
  queries: ReceiptQueries;
  /**
   * Held from a request about a record until its reply is stored, so that replies are applied in
   * the order in which the server produced them.
   */
  syncMutex: Mutex;
  downloadMutex: Mutex;
}

/** Everything that the queue, the changes feed and the commands use, bound to one account. */
export interface SyncContext extends AccountStorage {
  api: ApiClient;
  imageFiles: ImageFiles;
}

interface SyncContextOptions {
  database: Database;
  imageFiles: ImageFiles;
  accountId: string;
  token: string;
  onUnauthorized?: () => void;
}

// The background task can run in the same process as the screens. Sharing the store and the
// mutex keeps the queue serial, and lets the screens see the task's changes.
const storageByDatabase = new WeakMap<Database, Record<string, AccountStorage>>();

function getAccountStorage(options: SyncContextOptions): AccountStorage {
  const { database, imageFiles, accountId } = options;
  const storageByAccount = storageByDatabase.get(database) ?? {};
  storageByDatabase.set(database, storageByAccount);
  storageByAccount[accountId] ??= {
    store: new ReceiptStore(database, imageFiles, accountId),
    queries: new ReceiptQueries(database, accountId),
    syncMutex: new Mutex(),
    downloadMutex: new Mutex(),
  };
  return storageByAccount[accountId];
}

export function createSyncContext(options: SyncContextOptions): SyncContext {
  return {
    ...getAccountStorage(options),
    imageFiles: options.imageFiles,
    api: createApiClient({ token: options.token, onUnauthorized: options.onUnauthorized }),
  };
}

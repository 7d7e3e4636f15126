import Sqlite from 'better-sqlite3';

import {
  createReceiptCommands,
  type ReceiptCommands,
} from '@/features/receipts/data/receiptCommands';
import { parseReceiptRow, type ReceiptRow } from '@/features/receipts/data/receiptRow';
import type { Database } from '@/infrastructure/database/Database';
import type { ImageFiles } from '@/infrastructure/device/imageFiles';
import { fakeApi } from '@/testing/api/fakeApi';
import { createMemoryImageFiles } from '@/testing/memoryImageFiles';
import { createSqliteConnection, createTestDatabase } from '@/testing/sqliteConnection';

import { createSyncContext, type SyncContext } from '../data/syncContext';
import { startUploadQueue } from '../data/uploadQueue';

interface ProcessLifetime {
  remainingCallCount: number;
}

/** Once the count is used up, no call has an effect or returns, as in a killed process. */
function limitCalls<Storage extends object>(storage: Storage, lifetime: ProcessLifetime) {
  return new Proxy(storage, {
    get:
      (target, methodName) =>
      (...args: unknown[]) =>
        lifetime.remainingCallCount-- > 0
          ? Reflect.apply(Reflect.get(target, methodName) as () => unknown, target, args)
          : new Promise(() => {}),
  });
}

/** Runs the real queue on real SQLite. The database and the files outlive each process. */
export class SimulatedDevice {
  readonly sqlite = new Sqlite(':memory:');
  readonly storedImages = createMemoryImageFiles();
  /** Receipts whose deletion is in flight; the screens disable their other actions. */
  readonly deletingIds = new Set<string>();
  accountId: string;
  isSessionExpired = false;
  database!: Database;
  sync!: SyncContext;
  commands!: ReceiptCommands;
  private lifetime!: ProcessLifetime;
  private imageFiles!: ImageFiles;
  private stopQueue = () => {};

  constructor(accountId: string) {
    this.accountId = accountId;
    this.startProcess();
  }

  startProcess() {
    this.deletingIds.clear();
    this.lifetime = { remainingCallCount: Infinity };
    this.imageFiles = limitCalls(this.storedImages, this.lifetime);
    const connection = limitCalls(createSqliteConnection(this.sqlite), this.lifetime);
    this.database = createTestDatabase(connection);
    this.signIn(this.accountId);
  }

  /** Halts the process after `callCount` more SQL statements and file operations. */
  scheduleKill(callCount: number) {
    this.lifetime.remainingCallCount = callCount;
  }

  killProcess() {
    this.scheduleKill(0);
    this.stopQueue();
    if (this.sqlite.inTransaction) {
      this.sqlite.exec('ROLLBACK');
    }
  }

  signIn(accountId: string) {
    this.stopQueue();
    this.accountId = accountId;
    this.isSessionExpired = false;
    this.sync = createSyncContext({
      database: this.database,
      imageFiles: this.imageFiles,
      accountId,
      token: fakeApi.issueToken(accountId),
      onUnauthorized: () => (this.isSessionExpired = true),
    });
    this.commands = createReceiptCommands(this.sync);
    this.stopQueue = startUploadQueue(this.sync);
  }

  listReceipts(accountId = this.accountId) {
    return this.sqlite
      .prepare<[string], ReceiptRow>(
        'SELECT * FROM receipts WHERE account_id = ? ORDER BY amount_yen, rowid',
      )
      .all(accountId)
      .map(parseReceiptRow);
  }
}

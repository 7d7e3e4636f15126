import type { Database } from '@/infrastructure/database/Database';
import type { ImageFiles } from '@/infrastructure/device/imageFiles';

import { deleteImageFiles, getFileNames } from './imageStorage';
import { type ReceiptChange, ReceiptTransaction } from './ReceiptTransaction';
import type { Receipt } from '../domain/receipt';

type ChangeListener = (changes: ReceiptChange[]) => void;

function getReleasedFileNames(changes: ReceiptChange[]): string[] {
  const keptFileNames = changes.flatMap(({ current }) => getFileNames(current?.images ?? {}));
  return changes
    .flatMap(({ previous }) => getFileNames(previous?.images ?? {}))
    .filter((fileName) => !keptFileNames.includes(fileName));
}

/** The only writer of one account's receipts. */
export class ReceiptStore {
  private readonly database: Database;
  private readonly imageFiles: ImageFiles;
  private readonly accountId: string;
  private readonly listeners = new Set<ChangeListener>();

  constructor(database: Database, imageFiles: ImageFiles, accountId: string) {
    this.database = database;
    this.imageFiles = imageFiles;
    this.accountId = accountId;
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** After the commit, notifies the listeners and deletes the files that no row names any more. */
  async runTransaction<Result>(
    task: (transaction: ReceiptTransaction) => Promise<Result>,
  ): Promise<Result> {
    const { result, changes } = await this.database.runTransaction(async (connection) => {
      const transaction = new ReceiptTransaction(connection, this.accountId);
      return { result: await task(transaction), changes: transaction.changes };
    });
    if (changes.length > 0) {
      this.listeners.forEach((listener) => listener(changes));
      await deleteImageFiles(this.imageFiles, getReleasedFileNames(changes));
    }
    return result;
  }

  /** Reads, updates and writes atomically. Resolves to `null` if the receipt does not exist. */
  updateReceipt(id: string, update: (receipt: Receipt) => Receipt | null): Promise<Receipt | null> {
    return this.runTransaction(async (transaction) => {
      const change = await transaction.writeReceipt(id, (receipt) => receipt && update(receipt));
      return change.current;
    });
  }
}

import { fetchChanges, fetchImportedIds } from '@/features/receipts/data/receiptApi';

import type { SyncContext } from './syncContext';
import { markImported, mergeRemoteDeletion, mergeRemoteReceipt } from '../domain/mergeRemote';

const MAX_STATUS_IDS = 100;

/** Stores a page and its cursor in one transaction. Resolves to whether another page follows. */
async function pullChangePage({ api, queries, store }: SyncContext): Promise<boolean> {
  const cursor = await queries.findChangeCursor();
  const { records, deletedIds, nextCursor, hasMore } = await fetchChanges(api, cursor);
  if (nextCursor === cursor) {
    return false;
  }
  await store.runTransaction(async (transaction) => {
    for (const remote of records) {
      if (!(await transaction.hasTombstone(remote.id))) {
        await transaction.writeReceipt(remote.id, (local) => mergeRemoteReceipt(local, remote));
      }
    }
    for (const id of deletedIds) {
      await transaction.writeReceipt(id, mergeRemoteDeletion);
    }
    await transaction.saveChangeCursor(nextCursor);
  });
  return hasMore;
}

/** One request covers the newest sent receipts; the changes feed reports the older ones. */
async function pollStatuses({ api, queries, store }: SyncContext): Promise<void> {
  const sentIds = await queries.listNewestSentIds(MAX_STATUS_IDS);
  if (sentIds.length === 0) {
    return;
  }
  for (const id of await fetchImportedIds(api, sentIds)) {
    // A receipt that was reopened meanwhile needs the imported values, which only the feed has.
    await store.updateReceipt(id, (receipt) =>
      receipt.status === 'sent' ? markImported(receipt) : receipt,
    );
  }
}

/** Applies the server's changes since the stored cursor: records, edits, imports and deletions. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await context.syncMutex.runExclusive(() => pullChangePage(context));
  }
}

export async function refreshReceipts(context: SyncContext): Promise<void> {
  await pullChanges(context);
  await context.syncMutex.runExclusive(() => pollStatuses(context));
}

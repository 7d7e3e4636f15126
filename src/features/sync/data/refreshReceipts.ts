import { fetchChanges, fetchStatuses } from '@/features/receipts/data/receiptApi';

import type { SyncContext } from './syncContext';
import { mergeRemoteDeletion, mergeRemoteReceipt, mergeRemoteStatus } from '../domain/mergeRemote';

const MAX_STATUS_IDS = 100;

/** Stores a page and its cursor in one transaction. Resolves to whether another page follows. */
async function pullChangePage({ api, queries, store }: SyncContext): Promise<boolean> {
  const cursor = await queries.findChangeCursor();
  const { records, deletedIds, nextCursor, hasMore } = await fetchChanges(api, cursor);
  if (nextCursor === cursor) return false;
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

/** Applies the server's changes since the stored cursor: records, edits, imports and deletions. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await context.syncMutex.runExclusive(() => pullChangePage(context));
  }
}

/** Pulls the changes, and polls the newest sent receipts; the feed covers the older ones. */
export async function refreshReceipts(context: SyncContext): Promise<void> {
  const sentIds = await context.queries.listNewestSentIds(MAX_STATUS_IDS);
  const statuses = sentIds.length > 0 ? await fetchStatuses(context.api, sentIds) : {};
  // The poll omits deleted receipts and has no values, so the feed is applied before its result.
  await pullChanges(context);
  for (const id of sentIds.filter((sentId) => statuses[sentId] !== 'sent')) {
    await context.store.updateReceipt(id, (receipt) => mergeRemoteStatus(receipt, statuses[id]));
  }
}

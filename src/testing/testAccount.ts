import type { Account, Session } from '@/features/auth/domain/session';
import { createReceiptCommands } from '@/features/receipts/data/receiptCommands';
import type { Receipt, RemoteReceipt } from '@/features/receipts/domain/receipt';
import { createSyncContext } from '@/features/sync/data/syncContext';
import { processUploadQueue } from '@/features/sync/data/uploadQueue';

import { fakeApi } from './api/fakeApi';
import { createMemoryImageFiles } from './memoryImageFiles';
import { createMemoryTokenStore } from './memoryTokenStore';
import { buildReceipt, buildRemoteReceipt } from './receiptFactories';
import { createTestDatabase } from './sqliteConnection';

export const MEMBER_ACCOUNT: Account = {
  id: 'account-member',
  externalUserId: 'member-1',
  displayName: '山田 花子',
  role: 'member',
  assemblyName: '若葉市議会',
  linkedAt: '2024-05-01T00:00:00.000Z',
};

export const STAFF_ACCOUNT: Account = {
  ...MEMBER_ACCOUNT,
  id: 'account-staff',
  externalUserId: 'staff-1',
  displayName: '佐藤 一郎',
  role: 'staff',
};

/**
 * A signed-in account on a device. An `AccountProvider` that gets the same `database`, `session`
 * and `imageFiles` sees every change made through this object.
 */
export function createTestAccount({
  account = MEMBER_ACCOUNT,
  database = createTestDatabase(),
  imageFiles = createMemoryImageFiles(),
  tokenStore = createMemoryTokenStore(),
} = {}) {
  const token = fakeApi.issueToken(account.id);
  const session: Session = { account, token };
  const sync = createSyncContext({ database, imageFiles, accountId: account.id, token });
  const server = fakeApi.getServer(account.id);

  /** Stores a record on the server only, as another device would. */
  function addRemoteReceipt(overrides: Partial<RemoteReceipt> = {}) {
    const remote = buildRemoteReceipt(overrides);
    const fieldReads = remote.fieldReads.map((read) => ({ ...read, id: read.field }));
    server.images.set(remote.imageId, 'upload');
    server.saveRecord({ ...remote, fieldReads, importedAt: null });
    return remote;
  }

  /** Stores a receipt with its image files, and its `remote` record on the server. */
  async function addReceipt(overrides: Partial<Receipt> = {}) {
    const receipt = buildReceipt(overrides);
    for (const [kind, fileName] of Object.entries(receipt.images)) {
      if (fileName) {
        imageFiles.files.set(fileName, Buffer.from(kind));
      }
    }
    if (receipt.remote) {
      addRemoteReceipt({ ...receipt.remote, id: receipt.id });
    }
    await sync.store.runTransaction((transaction) =>
      transaction.writeReceipt(receipt.id, () => receipt),
    );
    return receipt;
  }

  return {
    database,
    imageFiles,
    tokenStore,
    session,
    sync,
    server,
    commands: createReceiptCommands(sync),
    addReceipt,
    addRemoteReceipt,
    /** Makes one attempt for each due receipt, where no `AccountProvider` runs the queue. */
    processQueue: () => processUploadQueue(sync, new AbortController().signal),
    findReceipt: (id: string) => sync.queries.findReceipt(id),
  };
}

export type TestAccount = ReturnType<typeof createTestAccount>;

import assert from 'node:assert';

import { deleteOrphanedImages, getFileNames } from '@/features/receipts/data/imageStorage';
import type { ReceiptSummary } from '@/features/receipts/domain/receipt';
import { ALL_RECEIPTS } from '@/features/receipts/domain/receiptFilter';
import { isUnsent } from '@/features/receipts/domain/receiptStatus';
import { fakeApi } from '@/testing/api/fakeApi';

import type { SimulatedDevice } from './SimulatedDevice';
import { ACCOUNT_IDS, type SyncModel, type SyncSystem } from './syncModel';

function assertNothingIsLost({ versions }: SyncModel, { serverWrites }: SyncSystem) {
  const storedAmounts = new Set(serverWrites.map(({ current }) => current.amountYen));
  for (const { amountYen, accountId, device, isWithdrawn } of versions.values()) {
    if (!isWithdrawn && !storedAmounts.has(amountYen)) {
      const unsentAmounts = device
        .listReceipts(accountId)
        .map((receipt) => (isUnsent(receipt.status) ? receipt : receipt.unappliedEdits)?.amountYen);
      assert(unsentAmounts.includes(amountYen), `version ${amountYen} is neither sent nor unsent`);
    }
  }
}

function assertWritesAreIntended({ versions }: SyncModel, { serverWrites }: SyncSystem) {
  for (const { accountId, previous, current, image } of serverWrites) {
    const { amountYen, ...version } = versions.get(current.amountYen)!;
    assert(version.isConfirmed, `version ${amountYen} was sent without a confirmation`);
    assert(version.accountId === accountId, `version ${amountYen} was sent to ${accountId}`);
    assert(image?.startsWith(version.imagePrefix), `version ${amountYen} has image ${image}`);
    assert(
      !previous || [amountYen, ...version.replacedAmounts].includes(previous.amountYen),
      `version ${amountYen} overwrote version ${previous?.amountYen}, which its user never saw`,
    );
  }
}

function assertOneRecordPerReceipt({ deletionRequestIds, completedDeletionIds }: SyncModel) {
  for (const accountId of ACCOUNT_IDS) {
    const { records, deletedIds } = fakeApi.getServer(accountId);
    const payees = new Set([...records.values()].map(({ payee }) => payee));
    assert(payees.size === records.size, `${accountId} has a duplicate record`);
    deletedIds.forEach((id) => assert(deletionRequestIds.has(id), `no user deleted ${id}`));
    completedDeletionIds.forEach((id) => assert(!records.has(id), `${id} outlived its deletion`));
  }
}

/** These hold after every step. */
export function assertInvariants(model: SyncModel, system: SyncSystem) {
  assertNothingIsLost(model, system);
  assertWritesAreIntended(model, system);
  assertOneRecordPerReceipt(model);
}

function formatReceipts(receipts: Pick<ReceiptSummary, 'id' | 'status' | 'amountYen'>[]) {
  return receipts.map(({ id, status, amountYen }) => `${id} ${status} ${amountYen}`).sort();
}

/** This holds once the device has sent and refreshed over a network without faults. */
export async function assertConvergence(
  { localDeletions, versions }: SyncModel,
  device: SimulatedDevice,
) {
  const receipts = await device.sync.queries.listPage(ALL_RECEIPTS, null);
  const editableReceipts = receipts.filter(({ status }) => ['draft', 'failed'].includes(status));
  const otherReceipts = receipts.filter((receipt) => !editableReceipts.includes(receipt));
  const ownDeletions = localDeletions.filter((deletion) => deletion.device === device);
  const excludedIds = [...editableReceipts, ...ownDeletions].map(({ id }) => id);
  const records = [...fakeApi.getServer(device.accountId).records.values()];
  expect(formatReceipts(otherReceipts)).toEqual(
    formatReceipts(records.filter(({ id }) => !excludedIds.includes(id))),
  );
  for (const { amountYen } of receipts) {
    expect(versions.get(amountYen!)?.accountId).toBe(device.accountId);
  }

  await deleteOrphanedImages(device.database, device.storedImages);
  expect(await device.storedImages.listFileNames()).toEqual(
    expect.arrayContaining(receipts.flatMap(({ images }) => getFileNames(images))),
  );
}

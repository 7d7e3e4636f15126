import { restoreImage } from '@/features/receipts/data/receiptImages';
import { hasConflict, isEditable, type Receipt } from '@/features/receipts/domain/receipt';
import { isUnsent } from '@/features/receipts/domain/receiptStatus';
import { buildDraftInput, RECEIPT_VALUES } from '@/testing/receiptFactories';

import type { SimulatedDevice } from './SimulatedDevice';
import { ACCOUNT_IDS, type SyncModel, type SyncSystem, type Version } from './syncModel';

export interface Step {
  model: SyncModel;
  system: SyncSystem;
  device: SimulatedDevice;
  /** Selects among the receipts or options that an action applies to. */
  index: number;
}

export function selectItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

/** Creates an action that does nothing while the device has no receipt that it applies to. */
function createReceiptAction(
  isApplicable: (receipt: Receipt) => boolean,
  runAction: (step: Step, receipt: Receipt, version: Version) => unknown,
) {
  return async (step: Step) => {
    const { model, device, index } = step;
    const idleReceipts = device.listReceipts().filter(({ id }) => !device.deletingIds.has(id));
    const receipt = selectItem(idleReceipts.filter(isApplicable), index);
    if (receipt) {
      await runAction(step, receipt, model.versions.get(receipt.amountYen!)!);
    }
  };
}

async function enterVersion(
  { model, device }: Step,
  id: string,
  content: Pick<Version, 'payee' | 'imagePrefix' | 'replacedAmounts'>,
) {
  const amountYen = model.versions.size + 1;
  const { accountId, commands } = device;
  const state = { isConfirmed: false, isWithdrawn: false };
  const version = { ...content, ...state, amountYen, accountId, device };
  model.versions.set(amountYen, version);
  const source = { typedText: null, fieldRead: null };
  await commands.saveField(id, { ...source, field: 'amount', value: amountYen });
  await commands.saveField(id, { ...source, field: 'payee', value: content.payee });
  return version;
}

async function confirmVersion({ device }: Step, { id }: { id: string }, version: Version) {
  const { amountYen, payee } = version;
  version.isConfirmed = true;
  await device.commands.confirmReceipt(id, { ...RECEIPT_VALUES, amountYen, payee });
}

async function captureReceipt(step: Step) {
  const payee = `payee-${step.model.versions.size}-`;
  const id = await step.device.commands.createDraft(buildDraftInput(payee));
  const content = { payee, imagePrefix: `${payee}upload`, replacedAmounts: [] };
  return { id, version: await enterVersion(step, id, content) };
}

async function editReceipt(step: Step, receipt: Receipt, previous: Version) {
  const { commands } = step.device;
  if (receipt.status === 'sent') {
    await commands.reopenReceipt(receipt.id);
  }
  const cropLabel = `${previous.payee}crop-${step.model.versions.size}-`;
  const shouldRecrop = receipt.images.original !== null && step.index % 3 === 0;
  if (shouldRecrop) {
    await commands.replaceCrop(receipt.id, buildDraftInput(cropLabel));
  }
  previous.isWithdrawn ||= previous.device === step.device;
  return enterVersion(step, receipt.id, {
    payee: previous.payee,
    imagePrefix: shouldRecrop ? `${cropLabel}upload` : previous.payee,
    replacedAmounts: [...previous.replacedAmounts, previous.amountYen],
  });
}

function canEdit(receipt: Receipt) {
  return isEditable(receipt) || receipt.status === 'sent';
}

async function resolveConflict({ model, device, index }: Step, receipt: Receipt, version: Version) {
  if (receipt.errorCode === 'receipt_deleted') {
    // Choosing "send as new" on both devices would be a request for two records.
    if (!model.resentIds.has(receipt.id)) {
      model.resentIds.add(receipt.id);
      await device.commands.sendAsNewReceipt(receipt.id);
    }
  } else if (index % 3 === 0) {
    version.isWithdrawn = true;
    await device.commands.resolveConflict(receipt.id, 'remote');
  } else {
    version.replacedAmounts.push(...(receipt.remote ? [receipt.remote.amountYen] : []));
    await device.commands.resolveConflict(receipt.id, 'local');
  }
}

function switchAccount({ device, index }: Step) {
  device.signIn(selectItem([ACCOUNT_IDS[0], ...ACCOUNT_IDS], index));
}

/** Leaves a request in flight while later steps run. Network faults make it reject. */
export function ignoreRejection(request: Promise<unknown>) {
  request.catch(() => {});
}

export const USER_ACTIONS = {
  captureReceipt,
  async captureAndConfirmReceipt(step: Step) {
    const draft = await captureReceipt(step);
    await confirmVersion(step, draft, draft.version);
  },
  editReceipt: createReceiptAction(canEdit, editReceipt),
  editAndConfirmReceipt: createReceiptAction(canEdit, async (step, receipt, version) =>
    confirmVersion(step, receipt, await editReceipt(step, receipt, version)),
  ),
  confirmReceipt: createReceiptAction(isEditable, confirmVersion),
  retryReceipt: createReceiptAction(
    ({ status }) => status === 'failed',
    ({ device }, { id }) => device.commands.retryReceipt(id),
  ),
  resolveConflict: createReceiptAction(hasConflict, resolveConflict),
  viewImage: createReceiptAction(
    ({ images }) => images.upload === null,
    ({ device }, { id }) => ignoreRejection(restoreImage(device.sync, id, 'upload')),
  ),
  deleteReceipt: createReceiptAction(
    ({ status }) => status !== 'imported',
    ({ model, device }, { id }, version) => {
      model.deletionRequestIds.add(id);
      version.isWithdrawn ||= version.device === device;
      device.deletingIds.add(id);
      ignoreRejection(
        device.commands
          .deleteReceipt(id)
          .then(() => model.completedDeletionIds.add(id))
          .finally(() => device.deletingIds.delete(id)),
      );
    },
  ),
  deleteLocalCopy: createReceiptAction(
    ({ status }) => status === 'imported',
    async ({ model, device }, { id, unappliedEdits }) => {
      model.localDeletions.push({ device, id });
      if (unappliedEdits?.amountYen) {
        model.versions.get(unappliedEdits.amountYen)!.isWithdrawn = true;
      }
      await device.commands.deleteLocalCopy(id);
    },
  ),
  switchAccount,
  async discardReceiptsAndSwitchAccount(step: Step) {
    for (const { status, amountYen } of step.device.listReceipts()) {
      step.model.versions.get(amountYen!)!.isWithdrawn ||= isUnsent(status);
    }
    await step.device.commands.discardUnsentReceipts();
    switchAccount(step);
  },
};

import { NO_IMAGES } from '@/features/receipts/domain/receipt';
import { ALL_RECEIPTS } from '@/features/receipts/domain/receiptFilter';
import { fakeApi } from '@/testing/api/fakeApi';
import { buildDraftInput, RECEIPT_VALUES } from '@/testing/receiptFactories';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';

import { refreshReceipts } from './refreshReceipts';

let account: TestAccount;

beforeEach(() => {
  account = createTestAccount();
});

async function findReceiptAfterRefresh(id: string) {
  await refreshReceipts(account.sync);
  return account.findReceipt(id);
}

async function reopenReceiptWithAmount(value: number) {
  const { id } = await account.addReceipt({ status: 'sent' });
  await account.commands.reopenReceipt(id);
  await account.commands.saveField(id, {
    field: 'amount',
    value,
    typedText: null,
    fieldRead: null,
  });
  return id;
}

test.each(['sent', 'imported'] as const)('adds a %s receipt of another device', async (status) => {
  const { id, createdAt } = account.addRemoteReceipt({ status });

  expect(await findReceiptAfterRefresh(id)).toMatchObject({ ...RECEIPT_VALUES, status, createdAt });
});

test('reads every page of the feed', async () => {
  Array.from({ length: 250 }, () => account.addRemoteReceipt());

  await refreshReceipts(account.sync);

  expect(await account.sync.queries.getTotals(ALL_RECEIPTS)).toMatchObject({ count: 250 });
});

test('continues from the stored cursor', async () => {
  account.addRemoteReceipt();

  await refreshReceipts(account.sync);
  await refreshReceipts(account.sync);

  const cursors = fakeApi.getRequests('GET /receipts').map(({ query }) => query.cursor);
  expect(cursors).toEqual([undefined, '1']);
});

test('polls at most 100 statuses', async () => {
  await Promise.all(Array.from({ length: 101 }, () => account.addReceipt({ status: 'sent' })));

  await refreshReceipts(account.sync);

  expect(fakeApi.getRequests('GET /receipts/status')[0].query.ids.split(',')).toHaveLength(100);
});

test('locks a receipt that only the status poll reports as imported', async () => {
  const { id } = await account.addReceipt({ status: 'sent' });
  const data = { statuses: { [id]: 'imported' } };
  fakeApi.overrideRoute('GET /receipts/status', () => ({ status: 200, data }));

  expect(await findReceiptAfterRefresh(id)).toMatchObject({ status: 'imported' });
});

test('sends a receipt again that the server lost in a restore from a backup', async () => {
  const { id } = await account.addReceipt({ status: 'sent' });
  account.server.records.clear();
  account.server.images.clear();

  await refreshReceipts(account.sync);
  await account.processQueue();

  expect(account.server.records.get(id)).toMatchObject({ ...RECEIPT_VALUES, revision: 1 });
});

test('deletes the original and the reading image of an imported receipt', async () => {
  const { id, images } = await account.addReceipt({ status: 'sent' });
  account.server.importReceipt(id);

  await refreshReceipts(account.sync);

  expect(await account.imageFiles.listFileNames()).toEqual([images.upload, images.thumbnail]);
});

test('follows an edit on another device', async () => {
  const { id } = await account.addReceipt({ status: 'sent' });
  account.server.editReceipt(id, { amountYen: 3000 });

  expect(await findReceiptAfterRefresh(id)).toMatchObject({ status: 'sent', amountYen: 3000 });
});

test('drops the local images after a re-crop on another device', async () => {
  const { id } = await account.addReceipt({ status: 'sent' });
  account.server.editReceipt(id, { imageId: 'other-image' });

  expect(await findReceiptAfterRefresh(id)).toMatchObject({ images: NO_IMAGES });
});

test('follows a deletion on another device', async () => {
  const { id } = await account.addReceipt({ status: 'sent' });
  account.server.deleteReceipt(id);

  expect(await findReceiptAfterRefresh(id)).toBeNull();
});

test('keeps an unsent edit when another device edits the receipt', async () => {
  const id = await reopenReceiptWithAmount(2000);
  account.server.editReceipt(id, { amountYen: 3000 });

  expect(await findReceiptAfterRefresh(id)).toMatchObject({ status: 'draft', amountYen: 2000 });
});

test('keeps an unsent edit when another device deletes the receipt', async () => {
  const id = await reopenReceiptWithAmount(2000);
  account.server.deleteReceipt(id);

  expect(await findReceiptAfterRefresh(id)).toMatchObject({ status: 'draft', amountYen: 2000 });
});

test('replaces a revision conflict when the other version is deleted', async () => {
  const { id } = await account.addReceipt({ status: 'failed', errorCode: 'revision_conflict' });
  account.server.deleteReceipt(id);

  expect(await findReceiptAfterRefresh(id)).toMatchObject({ errorCode: 'receipt_deleted' });
});

test('reports a re-crop that the import did not include', async () => {
  const id = await reopenReceiptWithAmount(RECEIPT_VALUES.amountYen);
  await account.commands.replaceCrop(id, buildDraftInput());
  account.server.importReceipt(id);

  expect((await findReceiptAfterRefresh(id))?.unappliedEdits).toEqual({ isRecropped: true });
});

test('reports no unapplied edit for a reopened receipt without changes', async () => {
  const id = await reopenReceiptWithAmount(RECEIPT_VALUES.amountYen);
  account.server.importReceipt(id);

  expect(await findReceiptAfterRefresh(id)).toMatchObject({
    status: 'imported',
    unappliedEdits: null,
  });
});

test('does not restore an imported receipt whose local copy was deleted', async () => {
  const { id } = await account.addReceipt({ status: 'imported' });
  await account.commands.deleteLocalCopy(id);

  expect(await findReceiptAfterRefresh(id)).toBeNull();
});

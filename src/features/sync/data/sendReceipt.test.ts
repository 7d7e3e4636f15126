import { FULL_FRAME_CORNERS } from '@/features/crop/domain/corners';
import { fakeApi } from '@/testing/api/fakeApi';
import { AMOUNT_READ, buildDraftInput, RECEIPT_VALUES } from '@/testing/receiptFactories';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';

const PUT_ROUTE = 'PUT /receipts/{id}';
const UPLOAD_ROUTE = 'POST /receipts/{id}/image';
const EDITED_VALUES = { ...RECEIPT_VALUES, amountYen: 2000 };

let account: TestAccount;

beforeEach(() => {
  account = createTestAccount();
});

async function queueEditOfSentReceipt() {
  const { id } = await account.addReceipt({ status: 'sent' });
  await account.commands.reopenReceipt(id);
  await account.commands.confirmReceipt(id, EDITED_VALUES);
  return id;
}

test('sends the corners and the field reads', async () => {
  const content = { corners: FULL_FRAME_CORNERS, fieldReads: [AMOUNT_READ] };
  const { id } = await account.addReceipt({ status: 'queued', ...content });

  await account.processQueue();

  expect(account.server.records.get(id)).toMatchObject(content);
});

test('clamps a region that lies just outside the image', async () => {
  const fieldRead = { ...AMOUNT_READ, region: { x: -1e-9, y: 0.5, w: 1.000001, h: 0.1 } };
  const { id } = await account.addReceipt({ status: 'queued', fieldReads: [fieldRead] });

  await account.processQueue();

  expect(account.server.records.get(id)?.fieldReads[0].region).toMatchObject({ x: 0, w: 1 });
});

test('overwrites the same record on "Edit and resend"', async () => {
  const id = await queueEditOfSentReceipt();

  await account.processQueue();

  expect([...account.server.records.values()]).toMatchObject([
    { id, amountYen: 2000, revision: 2 },
  ]);
});

test('does not upload an unchanged image again', async () => {
  await queueEditOfSentReceipt();

  await account.processQueue();

  expect(fakeApi.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('uploads the new image after a re-crop', async () => {
  const { id } = await account.addReceipt({ status: 'sent' });
  await account.commands.reopenReceipt(id);
  await account.commands.replaceCrop(id, buildDraftInput('second-'));
  await account.commands.confirmReceipt(id, RECEIPT_VALUES);

  await account.processQueue();

  const { images, records } = account.server;
  expect(images.get(records.get(id)!.imageId)).toBe('second-upload');
});

test('uploads the image again when the server no longer has it', async () => {
  const { id } = await account.addReceipt({ status: 'queued', remoteImageId: 'removed-image' });

  await account.processQueue();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'sent', retryCount: 0 });
});

test('fails only the receipt whose image file is missing', async () => {
  const receiptWithoutImage = await account.addReceipt({ status: 'queued' });
  const receiptWithImage = await account.addReceipt({ status: 'queued' });
  account.imageFiles.files.delete(receiptWithoutImage.images.upload!);

  await account.processQueue();

  expect(await account.findReceipt(receiptWithoutImage.id)).toMatchObject({
    errorCode: 'image_missing',
  });
  expect(await account.findReceipt(receiptWithImage.id)).toMatchObject({ status: 'sent' });
});

test('sends no record for a receipt that is deleted during its image upload', async () => {
  const { id } = await account.addReceipt({ status: 'queued' });
  fakeApi.overrideRoute(UPLOAD_ROUTE, async (_request, handleDefault) => {
    await account.commands.deleteReceipt(id);
    return handleDefault();
  });

  await account.processQueue();

  expect(fakeApi.getRequests(PUT_ROUTE)).toEqual([]);
});

test('locks a receipt that was imported during an edit, and keeps the unapplied edit', async () => {
  const id = await queueEditOfSentReceipt();
  account.server.importReceipt(id);

  await account.processQueue();

  expect(await account.findReceipt(id)).toMatchObject({
    status: 'imported',
    amountYen: RECEIPT_VALUES.amountYen,
    unappliedEdits: { amountYen: 2000, isRecropped: false },
  });
});

describe('after a lost reply', () => {
  let id: string;

  beforeEach(async () => {
    ({ id } = await account.addReceipt({ status: 'queued', retryCount: 3 }));
    fakeApi.overrideRoute(PUT_ROUTE, (_request, handleDefault) => {
      handleDefault();
      return 'timeout';
    });
    await account.processQueue();
    fakeApi.restoreRoute(PUT_ROUTE);
  });

  test('a retry creates no second revision', async () => {
    await account.commands.retryReceipt(id);
    await account.processQueue();

    expect(await account.findReceipt(id)).toMatchObject({ status: 'sent', baseRevision: 1 });
  });

  test('an edit is sent on top of the earlier mutation', async () => {
    await account.commands.confirmReceipt(id, EDITED_VALUES);
    await account.processQueue();

    expect(account.server.records.get(id)).toMatchObject({ amountYen: 2000, revision: 2 });
  });

  test('a deletion reaches the server', async () => {
    await account.commands.deleteReceipt(id);

    expect(account.server.records.has(id)).toBe(false);
  });
});

describe('after an edit on another device', () => {
  let id: string;

  beforeEach(async () => {
    id = await queueEditOfSentReceipt();
    account.server.editReceipt(id, { amountYen: 3000 });
    await account.processQueue();
  });

  test('the receipt fails with both versions', async () => {
    expect(await account.findReceipt(id)).toMatchObject({
      errorCode: 'revision_conflict',
      amountYen: 2000,
      remote: { amountYen: 3000 },
    });
  });

  test.each([
    ['local', 2000],
    ['remote', 3000],
  ] as const)('choosing the %s version leaves it on both sides', async (choice, amountYen) => {
    await account.commands.resolveConflict(id, choice);
    await account.processQueue();

    expect(await account.findReceipt(id)).toMatchObject({ status: 'sent', amountYen });
    expect(account.server.records.get(id)).toMatchObject({ amountYen });
  });
});

describe('after a deletion on another device', () => {
  let id: string;

  beforeEach(async () => {
    id = await queueEditOfSentReceipt();
    account.server.deleteReceipt(id);
    await account.processQueue();
  });

  test('the receipt fails without retries', async () => {
    expect(await account.findReceipt(id)).toMatchObject({ errorCode: 'receipt_deleted' });
  });

  test('"send as new" replaces the receipt with one under a new id', async () => {
    const newId = await account.commands.sendAsNewReceipt(id);
    await account.processQueue();

    expect(await account.findReceipt(id)).toBeNull();
    expect([...account.server.records.values()]).toMatchObject([{ id: newId, amountYen: 2000 }]);
  });
});

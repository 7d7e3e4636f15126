import { fakeApi } from '@/testing/api/fakeApi';
import { buildDraftInput, RECEIPT_VALUES } from '@/testing/receiptFactories';
import { createTestAccount, STAFF_ACCOUNT, type TestAccount } from '@/testing/testAccount';

import { ALL_RECEIPTS } from '../domain/receiptFilter';
import { UNSENT_STATUSES } from '../domain/receiptStatus';

const REGISTRATION_NUMBER = 'T9234567890123';

let account: TestAccount;

beforeEach(() => {
  account = createTestAccount();
});

function listFileContents() {
  return [...account.imageFiles.files.values()].map(String);
}

function fillStorageAfterOneFile() {
  const { imageFiles } = account;
  const { writeFile } = imageFiles;
  imageFiles.writeFile = async (fileName, source) => {
    await writeFile(fileName, source);
    imageFiles.isFull = true;
  };
}

describe('createDraft', () => {
  test('stores an empty draft with its four images', async () => {
    const id = await account.commands.createDraft(buildDraftInput());

    const draft = await account.findReceipt(id);
    expect(draft).toMatchObject({ status: 'draft', amountYen: null, focalLengthMm: 26 });
    expect(Object.values(draft!.images)).toEqual(await account.imageFiles.listFileNames());
    expect(listFileContents()).toEqual(['original', 'reading', 'upload', 'thumbnail']);
  });

  test('leaves no row and no file when storage fills up', async () => {
    fillStorageAfterOneFile();

    const result = account.commands.createDraft(buildDraftInput());

    await expect(result).rejects.toMatchObject({ code: 'storage_full' });
    expect(await account.sync.queries.listPage(ALL_RECEIPTS, null)).toEqual([]);
    expect(listFileContents()).toEqual([]);
  });
});

describe('replaceCrop', () => {
  const recropInput = buildDraftInput('new-');

  test('replaces every image but the original', async () => {
    const { id } = await account.addReceipt();

    await account.commands.replaceCrop(id, recropInput);

    expect(listFileContents()).toEqual(['original', 'new-reading', 'new-upload', 'new-thumbnail']);
  });

  test('keeps the previous images when storage fills up', async () => {
    const { id } = await account.addReceipt();
    fillStorageAfterOneFile();

    await expect(account.commands.replaceCrop(id, recropInput)).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(listFileContents()).toEqual(['original', 'reading', 'upload', 'thumbnail']);
  });

  test('leaves no file when the receipt no longer exists', async () => {
    const result = account.commands.replaceCrop('unknown-id', recropInput);

    await expect(result).rejects.toMatchObject({ code: 'receipt_deleted' });
    expect(listFileContents()).toEqual([]);
  });
});

test('saveField keeps concurrent edits of different rows', async () => {
  const { id } = await account.addReceipt();
  const source = { typedText: null, fieldRead: null };

  await Promise.all([
    account.commands.saveField(id, { ...source, field: 'amount', value: 500 }),
    account.commands.saveField(id, { ...source, field: 'payee', value: '若葉交通' }),
  ]);

  expect(await account.findReceipt(id)).toMatchObject({ amountYen: 500, payee: '若葉交通' });
});

describe('confirmReceipt', () => {
  let id: string;

  beforeEach(async () => {
    ({ id } = await account.addReceipt({ registrationNumber: REGISTRATION_NUMBER }));
    await account.commands.confirmReceipt(id, { ...RECEIPT_VALUES, payee: '若葉交通' });
  });

  test('queues the confirmed values', async () => {
    expect(await account.findReceipt(id)).toMatchObject({ status: 'queued', payee: '若葉交通' });
  });

  test('refuses a second confirmation', async () => {
    const result = account.commands.confirmReceipt(id, RECEIPT_VALUES);

    await expect(result).rejects.toMatchObject({ code: 'invalid_status' });
  });

  test('remembers the payee for the registration number', async () => {
    expect(await account.sync.queries.findRememberedPayee(REGISTRATION_NUMBER)).toBe('若葉交通');
  });

  test('does not share the remembered payee with another account', async () => {
    const staff = createTestAccount({ account: STAFF_ACCOUNT, database: account.database });

    expect(await staff.sync.queries.findRememberedPayee(REGISTRATION_NUMBER)).toBeNull();
  });
});

describe('discardUnsentReceipts', () => {
  test.each(UNSENT_STATUSES)('removes a %s receipt with its files', async (status) => {
    const { id } = await account.addReceipt({ status });

    await account.commands.discardUnsentReceipts();

    expect(await account.findReceipt(id)).toBeNull();
    expect(listFileContents()).toEqual([]);
  });

  test('returns an edited receipt to its sent values without a request', async () => {
    const { id } = await account.addReceipt({ status: 'sent' });
    await account.commands.reopenReceipt(id);
    await account.commands.confirmReceipt(id, { ...RECEIPT_VALUES, amountYen: 2000 });

    await account.commands.discardUnsentReceipts();

    expect(await account.findReceipt(id)).toMatchObject({ status: 'sent', ...RECEIPT_VALUES });
    expect(fakeApi.requests).toEqual([]);
  });

  test("keeps another account's drafts", async () => {
    const staff = createTestAccount({ account: STAFF_ACCOUNT, database: account.database });
    const { id } = await staff.addReceipt();

    await account.commands.discardUnsentReceipts();

    expect(await staff.findReceipt(id)).toMatchObject({ status: 'draft' });
  });
});

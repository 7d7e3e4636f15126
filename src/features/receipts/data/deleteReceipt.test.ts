import { fakeApi } from '@/testing/api/fakeApi';
import { setOnline } from '@/testing/network';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';

let account: TestAccount;

beforeEach(() => {
  account = createTestAccount();
});

describe('deleteReceipt', () => {
  test('deletes a draft and its files while offline', async () => {
    const { id } = await account.addReceipt();
    setOnline(false);

    await account.commands.deleteReceipt(id);

    expect(await account.findReceipt(id)).toBeNull();
    expect(account.imageFiles.files.size).toBe(0);
  });

  test('deletes a sent receipt on the server and on the device', async () => {
    const { id } = await account.addReceipt({ status: 'sent' });

    await account.commands.deleteReceipt(id);

    expect(account.server.records.has(id)).toBe(false);
    expect(await account.findReceipt(id)).toBeNull();
  });

  test.each([
    ['offline', () => setOnline(false)],
    ['timeout', () => fakeApi.overrideRoute('DELETE /receipts/{id}', () => 'timeout')],
  ])('keeps a sent receipt after the error %s', async (code, injectFault) => {
    const { id } = await account.addReceipt({ status: 'sent' });
    injectFault();

    await expect(account.commands.deleteReceipt(id)).rejects.toMatchObject({ code });

    expect(await account.findReceipt(id)).toMatchObject({ status: 'sent' });
  });

  test('locks a receipt that the server reports as imported', async () => {
    const { id } = await account.addReceipt({ status: 'sent' });
    account.server.importReceipt(id);

    const result = account.commands.deleteReceipt(id);

    await expect(result).rejects.toMatchObject({ code: 'receipt_imported' });
    expect(await account.findReceipt(id)).toMatchObject({ status: 'imported' });
  });
});

describe('deleteLocalCopy', () => {
  test('removes an imported receipt from the device only', async () => {
    const { id } = await account.addReceipt({ status: 'imported' });

    await account.commands.deleteLocalCopy(id);

    expect(await account.findReceipt(id)).toBeNull();
    expect(fakeApi.requests).toEqual([]);
  });

  test('keeps a receipt that is not imported', async () => {
    const { id } = await account.addReceipt({ status: 'sent' });

    await expect(account.commands.deleteLocalCopy(id)).rejects.toThrow('must be "imported"');

    expect(await account.findReceipt(id)).toMatchObject({ status: 'sent' });
  });
});

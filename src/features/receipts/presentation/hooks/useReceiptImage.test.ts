import { act, waitFor } from '@testing-library/react-native';

import { fakeApi } from '@/testing/api/fakeApi';
import { setOnline } from '@/testing/network';
import { renderAccountHook } from '@/testing/renderAccountHook';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';

import { useReceiptImage } from './useReceiptImage';
import { useReceipt } from './useReceiptQueries';
import { createThumbnail } from '../../data/createThumbnail';
import { type ImageKind, NO_IMAGES, type Receipt } from '../../domain/receipt';

jest.mock('../../data/createThumbnail', () => ({
  createThumbnail: jest.fn(async () => 'file:///cache/thumbnail.jpg'),
}));

const DOWNLOAD_ROUTE = 'GET /receipts/{id}/image';

let account: TestAccount;
let remoteOnlyReceipt: Receipt;

beforeEach(async () => {
  jest.mocked(createThumbnail).mockClear();
  account = createTestAccount();
  remoteOnlyReceipt = await account.addReceipt({ status: 'sent', images: NO_IMAGES });
});

async function renderUntilStatus(receipt: Receipt, kind: ImageKind, status: string) {
  const { result } = await renderAccountHook(account, () =>
    useReceiptImage(useReceipt(receipt.id).data ?? receipt, kind),
  );
  await waitFor(() => expect(result.current.status).toBe(status));
  return result;
}

test('uses the local file', async () => {
  const receipt = await account.addReceipt();

  const result = await renderUntilStatus(receipt, 'reading', 'ready');

  expect(result.current).toMatchObject({ uri: expect.stringContaining(receipt.images.reading!) });
});

test("uses the downloaded image for reading another device's receipt", async () => {
  const result = await renderUntilStatus(remoteOnlyReceipt, 'reading', 'ready');

  expect(result.current).toMatchObject({ uri: expect.stringMatching(/-upload\.jpg$/) });
});

test('downloads the image and creates the thumbnail once', async () => {
  await renderUntilStatus(remoteOnlyReceipt, 'thumbnail', 'ready');
  await renderUntilStatus(remoteOnlyReceipt, 'thumbnail', 'ready');
  await renderUntilStatus(remoteOnlyReceipt, 'upload', 'ready');

  expect(fakeApi.getRequests(DOWNLOAD_ROUTE)).toHaveLength(1);
  expect(createThumbnail).toHaveBeenCalledTimes(1);
});

test('downloads the missing file of a sent receipt', async () => {
  const receipt = await account.addReceipt({ status: 'sent' });
  account.imageFiles.files.clear();

  await renderUntilStatus(receipt, 'upload', 'ready');

  expect(fakeApi.getRequests(DOWNLOAD_ROUTE)).toMatchObject([{ id: receipt.id }]);
});

test('reports a download in progress', async () => {
  fakeApi.overrideRoute(DOWNLOAD_ROUTE, () => new Promise(() => {}));

  const result = await renderUntilStatus(remoteOnlyReceipt, 'upload', 'downloading');

  expect(result.current).toEqual({ status: 'downloading' });
});

test('reports the missing file of a draft', async () => {
  const receipt = await account.addReceipt();
  account.imageFiles.files.clear();

  const result = await renderUntilStatus(receipt, 'reading', 'unavailable');

  expect(result.current).toMatchObject({ errorCode: 'image_missing' });
});

test('reports a download that does not fit on the device', async () => {
  account.imageFiles.isFull = true;

  const result = await renderUntilStatus(remoteOnlyReceipt, 'upload', 'unavailable');

  expect(result.current).toMatchObject({ errorCode: 'storage_full' });
});

test('downloads when the connection returns', async () => {
  setOnline(false);
  const result = await renderUntilStatus(remoteOnlyReceipt, 'upload', 'unavailable');

  await act(async () => setOnline(true));

  await waitFor(() => expect(result.current.status).toBe('ready'));
});

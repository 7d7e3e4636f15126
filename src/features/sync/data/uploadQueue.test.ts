import { fakeApi } from '@/testing/api/fakeApi';
import { createErrorResponse } from '@/testing/api/FakeReceiptServer';
import { setOnline } from '@/testing/network';
import { RECEIPT_VALUES } from '@/testing/receiptFactories';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';

import { startUploadQueue } from './uploadQueue';

const UPLOAD_ROUTE = 'POST /receipts/{id}/image';
const PUT_ROUTE = 'PUT /receipts/{id}';

let account: TestAccount;
let stopQueue: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  account = createTestAccount();
  stopQueue = startUploadQueue(account.sync);
});

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

async function confirmNewReceipt() {
  const { id } = await account.addReceipt();
  await account.commands.confirmReceipt(id, RECEIPT_VALUES);
  await jest.advanceTimersByTimeAsync(0);
  return id;
}

function refuseUploads() {
  fakeApi.overrideRoute(UPLOAD_ROUTE, () => createErrorResponse(503, 'media_unavailable'));
}

function stallUploads() {
  fakeApi.overrideRoute(UPLOAD_ROUTE, () => new Promise(() => {}));
}

test('sends a confirmed receipt', async () => {
  const id = await confirmNewReceipt();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'sent' });
  expect(account.server.records.get(id)).toMatchObject({ ...RECEIPT_VALUES, revision: 1 });
});

test('sends the image before the record', async () => {
  await confirmNewReceipt();

  expect(fakeApi.requests.map(({ route }) => route)).toEqual([UPLOAD_ROUTE, PUT_ROUTE]);
});

test('gives each request a 15 s timeout', async () => {
  await confirmNewReceipt();

  expect(fakeApi.requests.map(({ timeout }) => timeout)).toEqual([15_000, 15_000]);
});

test('sends one receipt at a time', async () => {
  stallUploads();

  const firstId = await confirmNewReceipt();
  const secondId = await confirmNewReceipt();

  expect(await account.findReceipt(firstId)).toMatchObject({ status: 'sending' });
  expect(await account.findReceipt(secondId)).toMatchObject({ status: 'queued' });
});

test('makes no request while offline', async () => {
  setOnline(false);

  const id = await confirmNewReceipt();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'queued' });
  expect(fakeApi.requests).toEqual([]);
});

test('sends 300 queued receipts in order when the connection returns', async () => {
  setOnline(false);
  const ids = [];
  while (ids.length < 300) {
    ids.push(await confirmNewReceipt());
  }

  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect([...account.server.records.keys()]).toEqual(ids);
});

test('retries after 2 s, 8 s and 30 s', async () => {
  const startMs = Date.now();
  const attemptTimesMs: number[] = [];
  fakeApi.overrideRoute(UPLOAD_ROUTE, () => {
    attemptTimesMs.push(Date.now() - startMs);
    return 'networkError';
  });

  await confirmNewReceipt();
  await jest.runAllTimersAsync();

  expect(attemptTimesMs).toEqual([0, 2_000, 10_000, 40_000]);
});

test.each([
  ['upload_refused', createErrorResponse(503, 'media_unavailable')],
  ['server_error', { status: 502, data: '<html>Bad Gateway</html>' }],
  ['timeout', 'timeout'],
  ['network_error', 'networkError'],
] as const)('fails with %s after the last retry', async (errorCode, outcome) => {
  fakeApi.overrideRoute(UPLOAD_ROUTE, () => outcome);

  const id = await confirmNewReceipt();
  await jest.runAllTimersAsync();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'failed', errorCode });
});

test('sends a failed receipt when the user retries', async () => {
  const { id } = await account.addReceipt({ status: 'failed', retryCount: 3 });

  await account.commands.retryReceipt(id);
  await jest.advanceTimersByTimeAsync(0);

  expect(await account.findReceipt(id)).toMatchObject({ status: 'sent', errorCode: null });
});

test('sends another receipt during a backoff', async () => {
  refuseUploads();
  const delayedId = await confirmNewReceipt();
  fakeApi.restoreRoute(UPLOAD_ROUTE);

  const nextId = await confirmNewReceipt();

  expect(await account.findReceipt(delayedId)).toMatchObject({ status: 'queued' });
  expect(await account.findReceipt(nextId)).toMatchObject({ status: 'sent' });
});

test('ignores a backoff that ends far in the future after the clock was set back', async () => {
  const nextAttemptAtMs = Date.now() + 86_400_000;

  const { id } = await account.addReceipt({ status: 'queued', nextAttemptAtMs });
  await jest.advanceTimersByTimeAsync(0);

  expect(await account.findReceipt(id)).toMatchObject({ status: 'sent' });
});

test('requeues without using a retry when the device goes offline', async () => {
  stallUploads();
  const id = await confirmNewReceipt();

  setOnline(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await account.findReceipt(id)).toMatchObject({ status: 'queued', retryCount: 0 });
});

test('requeues without using a retry on a 401', async () => {
  fakeApi.expireSessions();

  const id = await confirmNewReceipt();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'queued', retryCount: 0 });
});

test('makes no further request after a 401', async () => {
  fakeApi.expireSessions();

  await confirmNewReceipt();
  await jest.runAllTimersAsync();

  expect(fakeApi.requests).toHaveLength(1);
});

test('sends a receipt that was sending when the app was killed', async () => {
  stopQueue();
  const { id } = await account.addReceipt({ status: 'sending' });

  stopQueue = startUploadQueue(account.sync);
  await jest.advanceTimersByTimeAsync(0);

  expect(await account.findReceipt(id)).toMatchObject({ status: 'sent', retryCount: 0 });
});

test('continues after the outcome of an attempt could not be stored', async () => {
  fakeApi.overrideRoute(PUT_ROUTE, (_request, handleDefault) => {
    jest.spyOn(account.database, 'runTransaction').mockRejectedValue(new Error('disk I/O error'));
    return handleDefault();
  });
  const id = await confirmNewReceipt();
  fakeApi.restoreRoute(PUT_ROUTE);
  jest.mocked(account.database.runTransaction).mockRestore();

  await jest.runAllTimersAsync();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'sent', baseRevision: 1 });
});

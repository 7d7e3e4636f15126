import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { saveSession } from '@/features/auth/data/sessionStorage';
import { openDatabase } from '@/infrastructure/database/openDatabase';
import { fakeApi } from '@/testing/api/fakeApi';
import { createTestAccount, STAFF_ACCOUNT, type TestAccount } from '@/testing/testAccount';

import { sendInBackground } from './sendInBackground';

let account: TestAccount;
let queuedId: string;

beforeEach(async () => {
  account = createTestAccount({ database: await openDatabase() });
  await saveSession(account, account.session);
  queuedId = (await account.addReceipt({ status: 'queued' })).id;
});

afterEach(() => jest.useRealTimers());

function runTask() {
  return sendInBackground(account, new AbortController().signal);
}

test('sends the queued receipts of the stored session', async () => {
  await runTask();

  expect(await account.findReceipt(queuedId)).toMatchObject({ status: 'sent' });
});

test('sends a receipt once while the foreground queue runs too', async () => {
  await Promise.all([runTask(), account.processQueue()]);

  expect(fakeApi.getRequests('PUT /receipts/{id}')).toHaveLength(1);
});

test('makes one retry and leaves the others to later runs', async () => {
  jest.useFakeTimers();
  fakeApi.overrideRoute('*', () => 'networkError');

  await Promise.all([runTask(), jest.advanceTimersByTimeAsync(60_000)]);

  expect(fakeApi.requests).toHaveLength(2);
});

test('sends nothing while signed out', async () => {
  await account.tokenStore.clearCredentials();

  await runTask();

  expect(fakeApi.requests).toEqual([]);
});

test("does not send an account's receipts with the next account's session", async () => {
  await saveSession(account, createTestAccount({ account: STAFF_ACCOUNT }).session);

  await runTask();

  expect(fakeApi.requests).toEqual([]);
});

test('sends nothing while offline', async () => {
  jest.mocked(NetInfo.refresh).mockResolvedValueOnce({ isConnected: false } as NetInfoState);

  await runTask();

  expect(fakeApi.requests).toEqual([]);
});

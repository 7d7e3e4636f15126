import { act, waitFor } from '@testing-library/react-native';

import { ALL_RECEIPTS } from '@/features/receipts/domain/receiptFilter';
import { useReceiptList } from '@/features/receipts/presentation/hooks/useReceiptQueries';
import { fakeApi } from '@/testing/api/fakeApi';
import { renderAccountHook } from '@/testing/renderAccountHook';
import { createTestAccount, STAFF_ACCOUNT, type TestAccount } from '@/testing/testAccount';

import { useAccount, useSignOut } from './hooks/useAccount';
import { useSessionStore } from '../data/sessionStore';

let account: TestAccount;

beforeEach(() => {
  account = createTestAccount();
  useSessionStore.setState({ status: 'signedIn', ...account.session }, true);
});

afterEach(() => jest.useRealTimers());

test('a 401 expires the session', async () => {
  fakeApi.expireSessions();

  await renderAccountHook(account, useAccount);

  expect(useSessionStore.getState()).toEqual({ status: 'signedOut', isExpired: true });
});

test('a 401 keeps the drafts', async () => {
  const { id } = await account.addReceipt();
  fakeApi.expireSessions();

  await renderAccountHook(account, useAccount);

  expect(await account.findReceipt(id)).toMatchObject({ status: 'draft' });
});

test.each([
  [true, undefined],
  [false, 'draft'],
])(
  'with shouldDiscardUnsent %s, a draft is %s after sign-out',
  async (shouldDiscardUnsent, expected) => {
    const { id } = await account.addReceipt();
    const { result } = await renderAccountHook(account, useSignOut);

    await act(() => result.current({ shouldDiscardUnsent }));

    expect(useSessionStore.getState().status).toBe('signedOut');
    expect((await account.findReceipt(id))?.status).toBe(expected);
  },
);

test("never renders the previous account's receipts after a switch", async () => {
  await account.addReceipt();
  const view = await renderAccountHook(account, () => useReceiptList(ALL_RECEIPTS).data);
  await waitFor(() => expect(view.result.current).toHaveLength(1));

  account.session = createTestAccount({ account: STAFF_ACCOUNT }).session;
  view.rerender({});

  expect(view.result.current).toBeUndefined();
  await waitFor(() => expect(view.result.current).toEqual([]));
});

test("a switch stops the previous account's upload", async () => {
  const { id } = await account.addReceipt({ status: 'queued' });
  fakeApi.overrideRoute('POST /receipts/{id}/image', () => new Promise(() => {}));
  const { rerender } = await renderAccountHook(account, useAccount);

  account.session = createTestAccount({ account: STAFF_ACCOUNT }).session;
  rerender({});

  await waitFor(async () => expect((await account.findReceipt(id))?.status).toBe('queued'));
});

test('registers the background task', async () => {
  const { services } = await renderAccountHook(account, useAccount);

  expect(services.backgroundTask.registerTask).toHaveBeenCalledTimes(1);
});

test('deletes orphaned images after the launch', async () => {
  jest.useFakeTimers();
  await account.imageFiles.writeFile('orphan.jpg', 'file:///cache/photo.jpg');
  await renderAccountHook(account, useAccount);

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(account.imageFiles.files.size).toBe(0);
});

import { act, waitFor } from '@testing-library/react-native';

import { setOnline } from '@/testing/network';
import { renderAccountHook } from '@/testing/renderAccountHook';
import { sockets } from '@/testing/socketMock';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';

import { useFailedCount, useReceipt, useReceiptList, useReceiptTotals } from './useReceiptQueries';
import { PAGE_SIZE } from '../../data/ReceiptQueries';
import { ALL_RECEIPTS } from '../../domain/receiptFilter';

let account: TestAccount;

beforeEach(() => {
  account = createTestAccount();
});

test('useReceiptList follows a local change while offline', async () => {
  setOnline(false);
  const { result } = await renderAccountHook(account, () => useReceiptList(ALL_RECEIPTS).data);

  await act(() => account.addReceipt());

  await waitFor(() => expect(result.current).toHaveLength(1));
});

test('useReceiptList appends the next page', async () => {
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => account.addReceipt()));
  const { result } = await renderAccountHook(account, () => ({ ...useReceiptList(ALL_RECEIPTS) }));
  await waitFor(() => expect(result.current.data).toHaveLength(PAGE_SIZE));

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.data).toHaveLength(PAGE_SIZE + 1));
});

test('useReceiptTotals includes the receipts that a new device pulls at sign-in', async () => {
  account.addRemoteReceipt({ amountYen: 500 });

  const { result } = await renderAccountHook(account, () => useReceiptTotals(ALL_RECEIPTS).data);

  await waitFor(() => expect(result.current).toEqual({ count: 1, totalYen: 500 }));
});

test('useReceipt follows a live import', async () => {
  const { id } = await account.addReceipt({ status: 'sent' });
  const { result } = await renderAccountHook(account, () => useReceipt(id).data);

  account.server.importReceipt(id);
  await act(async () => sockets[0].emit('receipt_statuses'));

  await waitFor(() => expect(result.current?.status).toBe('imported'));
});

test('useReceipt gives null after a deletion', async () => {
  const { id } = await account.addReceipt();
  const { result } = await renderAccountHook(account, () => useReceipt(id).data);

  await act(() => account.commands.deleteReceipt(id));

  await waitFor(() => expect(result.current).toBeNull());
});

test('useFailedCount counts only failed receipts', async () => {
  await account.addReceipt();
  await account.addReceipt({ status: 'failed' });

  const { result } = await renderAccountHook(account, useFailedCount);

  await waitFor(() => expect(result.current).toBe(1));
});

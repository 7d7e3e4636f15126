import { screen, userEvent } from '@testing-library/react-native';

import { fakeApi } from '@/testing/api/fakeApi';
import { setOnline } from '@/testing/network';
import { renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';
import { createFakeDialogs } from '@/testing/testServices';

import type { ReceiptStatus } from '../../domain/receiptStatus';

async function renderDetail(status: ReceiptStatus, { isConfirmed = true } = {}) {
  const account = createTestAccount();
  const { id } = await account.addReceipt({ status });
  const dialogs = createFakeDialogs(isConfirmed);
  await renderApp('Detail', { account, params: { receiptId: id }, services: { dialogs } });
  await screen.findByText('あおば文具店');
  return { account, dialogs, id };
}

function pressDelete() {
  return userEvent.press(screen.getByRole('button', { name: /^Delete/ }));
}

test.each([
  ['sent', /what was sent to the expense service/],
  ['imported', /Only the copy on this device/],
  ['queued', /has not been sent/],
] as const)('warns about what is deleted in the status %s', async (status, expectedMessage) => {
  setOnline(false);
  const { dialogs } = await renderDetail(status, { isConfirmed: false });

  await pressDelete();

  expect(dialogs.confirmDestructiveAction).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringMatching(expectedMessage) }),
  );
});

test('opens one warning for a double tap', async () => {
  const { dialogs } = await renderDetail('sent');
  dialogs.confirmDestructiveAction.mockReturnValue(new Promise(() => {}));

  await pressDelete();
  await pressDelete();

  expect(dialogs.confirmDestructiveAction).toHaveBeenCalledTimes(1);
});

test('keeps the receipt when the warning is cancelled', async () => {
  const { account, id } = await renderDetail('sent', { isConfirmed: false });

  await pressDelete();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'sent' });
});

test('deletes a sent receipt on the device and on the server', async () => {
  const { account, id } = await renderDetail('sent');

  await pressDelete();

  await screen.findByText('Receipt deleted');
  expect(await account.findReceipt(id)).toBeNull();
  expect(account.server.records.has(id)).toBe(false);
});

test('closes the screen after the deletion', async () => {
  await renderDetail('sent');

  await pressDelete();

  expect(await screen.findByRole('tab', { name: 'Receipts' })).toBeOnTheScreen();
});

test('deletes only the local copy of an imported receipt', async () => {
  const { account, id } = await renderDetail('imported');

  await pressDelete();

  await screen.findByText('Receipt deleted');
  expect(await account.findReceipt(id)).toBeNull();
  expect(fakeApi.getRequests('DELETE /receipts/{id}')).toEqual([]);
});

test('keeps a sent receipt while offline, and says why', async () => {
  setOnline(false);
  await renderDetail('sent');

  await pressDelete();

  expect(await screen.findByText(/^Could not delete. You are offline/)).toBeOnTheScreen();
  expect(screen.getByText('あおば文具店')).toBeOnTheScreen();
});

test('locks a receipt that was imported just before the deletion', async () => {
  const { account, id } = await renderDetail('sent');
  account.server.importReceipt(id);

  await pressDelete();

  expect(await screen.findByText(/^Could not delete.*has imported/)).toBeOnTheScreen();
  expect(await screen.findByText('Edit on the expense service')).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { fakeApi } from '@/testing/api/fakeApi';
import { setOnline } from '@/testing/network';
import { renderApp } from '@/testing/renderApp';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';

import { PAGE_SIZE } from '../../data/ReceiptQueries';

let account: TestAccount;

beforeEach(() => {
  account = createTestAccount();
});

function findRow() {
  return screen.findByRole('button', { name: /あおば文具店/ });
}

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

describe('loading', () => {
  test('shows a skeleton until the first page is read', async () => {
    jest.spyOn(account.sync.queries, 'listPage').mockReturnValue(new Promise(() => {}));

    await renderApp('Receipts', { account });

    expect(screen.getByRole('progressbar', { name: 'Loading receipts' })).toBeOnTheScreen();
  });

  test('shows the empty message for an account without receipts', async () => {
    await renderApp('Receipts', { account });

    expect(await screen.findByText('No receipts yet. Tap Capture to start.')).toBeOnTheScreen();
  });

  test('offers a retry when the database cannot be read', async () => {
    await account.addReceipt();
    jest.spyOn(account.sync.queries, 'listPage').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp('Receipts', { account });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await findRow()).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    await account.addReceipt({ payee: 'ひので書房' });
    for (let index = 0; index < PAGE_SIZE; index += 1) {
      await account.addReceipt();
    }
    await renderApp('Receipts', { account });

    fireEvent(await screen.findByTestId('receipt-list'), 'endReached');

    expect(await screen.findByText('ひので書房')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('names the payee, amount, date and status', async () => {
    await account.addReceipt({ status: 'sent' });

    await renderApp('Receipts', { account, language: 'ja' });

    expect(await findRow()).toHaveAccessibleName(
      'あおば文具店, ¥1,280, 2024年5月12日(日), 送信済み',
    );
  });

  test('names the missing values of an empty draft', async () => {
    await account.addReceipt({ amountYen: null, receiptDate: null, payee: null });

    await renderApp('Receipts', { account });

    expect(await screen.findByLabelText('No payee, No amount, No date, Draft')).toBeOnTheScreen();
  });

  test('shows the thumbnail file and not the full image', async () => {
    const { images } = await account.addReceipt();

    await renderApp('Receipts', { account });

    const uri = await account.imageFiles.getUri(images.thumbnail!);
    expect(
      await screen.findByTestId('receipt-thumbnail', { includeHiddenElements: true }),
    ).toHaveProp('source', [{ uri }]);
  });

  test.each([
    ['draft', 'Draft'],
    ['queued', 'Queued'],
    ['sent', 'Sent'],
    ['imported', 'Imported'],
    ['failed', 'Failed'],
  ] as const)('shows the badge for the status %s', async (status, label) => {
    setOnline(false);
    await account.addReceipt({ status });

    await renderApp('Receipts', { account });

    expect(await findRow()).toHaveTextContent(label, { exact: false });
  });

  test('flags edits that an import left unapplied', async () => {
    await account.addReceipt({ status: 'imported', unappliedEdits: { isRecropped: true } });

    await renderApp('Receipts', { account });

    expect(await screen.findByText('Some edits were not applied')).toBeOnTheScreen();
  });

  test('shows the sending badge during the upload', async () => {
    fakeApi.overrideRoute('POST /receipts/{id}/image', () => new Promise(() => {}));
    await account.addReceipt({ status: 'queued' });

    await renderApp('Receipts', { account });

    expect(await screen.findByText('Sending')).toBeOnTheScreen();
  });

  test.each([
    ['draft', 'Check the details'],
    ['failed', 'Check the details'],
    ['queued', 'Receipt details'],
    ['sent', 'Receipt details'],
    ['imported', 'Receipt details'],
  ] as const)('opens a receipt with the status %s in "%s"', async (status, title) => {
    setOnline(false);
    await account.addReceipt({ status });
    await renderApp('Receipts', { account });

    fireEvent.press(await findRow());

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('a failed receipt', () => {
  test('shows the cause', async () => {
    await account.addReceipt({ status: 'failed', errorCode: 'upload_refused' });

    await renderApp('Receipts', { account });

    expect(await screen.findByText('The server did not accept the image.')).toBeOnTheScreen();
  });

  test('is sent after Retry', async () => {
    await account.addReceipt({ status: 'failed' });
    await renderApp('Receipts', { account });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: /あおば文具店.*Sent$/ })).toBeOnTheScreen();
  });

  test('leads to the decision when the cause is a conflict', async () => {
    await account.addReceipt({ status: 'failed', errorCode: 'receipt_deleted' });
    await renderApp('Receipts', { account });

    fireEvent.press(await screen.findByRole('button', { name: 'Review' }));

    expect(await screen.findByRole('button', { name: 'Send as a new receipt' })).toBeOnTheScreen();
  });
});

describe('synchronization', () => {
  test('shows a banner while the device is offline', async () => {
    await renderApp('Receipts', { account });

    act(() => setOnline(false));

    expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
  });

  test('polls the statuses when the tab gains focus', async () => {
    const { id } = await account.addReceipt({ status: 'sent' });
    await renderApp('Receipts', { account });
    await findRow();
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    account.server.importReceipt(id);

    fireEvent.press(screen.getByRole('tab', { name: 'Receipts' }));

    expect(await screen.findByText('Imported')).toBeOnTheScreen();
  });

  test('fetches receipts from another device on pull to refresh', async () => {
    await renderApp('Receipts', { account });
    await screen.findByText(/^No receipts yet/);
    account.addRemoteReceipt({ payee: '若葉交通' });

    fireEvent(getRefreshControl(), 'refresh');

    expect(await screen.findByText('若葉交通')).toBeOnTheScreen();
  });

  test('shows the indicator while a refresh runs', async () => {
    await renderApp('Receipts', { account });
    await screen.findByText(/^No receipts yet/);
    fakeApi.overrideRoute('GET /receipts', () => new Promise(() => {}));

    fireEvent(getRefreshControl(), 'refresh');

    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(true));
  });

  test('reports a failed refresh', async () => {
    await renderApp('Receipts', { account });
    await screen.findByText(/^No receipts yet/);
    fakeApi.overrideRoute('GET /receipts', () => 'networkError');

    fireEvent(getRefreshControl(), 'refresh');

    expect(
      await screen.findByText('Could not refresh. Could not reach the server.'),
    ).toBeOnTheScreen();
  });
});

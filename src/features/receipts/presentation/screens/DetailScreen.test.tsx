import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '@/testing/api/fakeApi';
import { setOnline } from '@/testing/network';
import { renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';

import { NO_IMAGES, type Receipt } from '../../domain/receipt';

async function renderDetail(overrides: Partial<Receipt>, options = {}) {
  const account = createTestAccount();
  const receipt = await account.addReceipt(overrides);
  await renderApp('Detail', { account, params: { receiptId: receipt.id }, ...options });
  await screen.findByText('あおば文具店');
  return { account, receipt };
}

describe('a sent receipt', () => {
  test('shows the amount and the date with its era', async () => {
    await renderDetail({ status: 'sent' }, { language: 'ja' });

    expect(screen.getByText('¥1,280')).toBeOnTheScreen();
    expect(screen.getByText('2024年(令和6年)5月12日 日曜日')).toBeOnTheScreen();
  });

  test('shows the local times of its completed steps', async () => {
    await renderDetail({ status: 'sent' });

    expect(screen.getByLabelText(/^Photo: May 1\d, \d+:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Upload: May 1\d, \d+:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Import: Not yet')).toBeOnTheScreen();
  });

  test('opens in Read as a draft after "Edit and resend"', async () => {
    const { account, receipt } = await renderDetail({ status: 'sent' });

    fireEvent.press(screen.getByRole('button', { name: 'Edit and resend' }));

    expect(await screen.findByRole('button', { name: 'Confirm and send' })).toBeOnTheScreen();
    expect(await account.findReceipt(receipt.id)).toMatchObject({ status: 'draft' });
  });

  test('shows no error after a double tap on "Edit and resend"', async () => {
    await renderDetail({ status: 'sent' });
    const editButton = screen.getByRole('button', { name: 'Edit and resend' });

    fireEvent.press(editButton);
    fireEvent.press(editButton);

    await screen.findByRole('button', { name: 'Confirm and send' });
    expect(screen.queryByText(/status of this receipt has changed/)).toBeNull();
  });
});

describe('an unsent receipt', () => {
  test('says that it waits for the connection', async () => {
    setOnline(false);

    await renderDetail({ status: 'queued' });

    expect(screen.getByRole('alert')).toHaveTextContent(/sent once you reconnect/);
  });

  test('does not show the upload time of an earlier revision', async () => {
    setOnline(false);

    await renderDetail({ status: 'queued', sentAt: '2024-05-12T03:00:00.000Z' });

    expect(screen.getByLabelText('Upload: Not yet')).toBeOnTheScreen();
  });

  test('cannot be edited while it is being sent', async () => {
    fakeApi.overrideRoute('POST /receipts/{id}/image', () => new Promise(() => {}));

    await renderDetail({ status: 'queued' });

    expect(await screen.findByText('Sending to the expense service.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit and resend' })).toBeNull();
  });

  test('can be retried after it has failed', async () => {
    await renderDetail({ status: 'failed' });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });
});

test('locks an imported receipt', async () => {
  await renderDetail({ status: 'imported' });

  expect(screen.getByText('Edit on the expense service')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit and resend' })).toBeNull();
});

test('shows the copy after "Send as a new receipt"', async () => {
  await renderDetail({ status: 'failed', errorCode: 'receipt_deleted' });

  fireEvent.press(screen.getByRole('button', { name: 'Send as a new receipt' }));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('says when the receipt no longer exists', async () => {
  await renderApp('Detail', { params: { receiptId: 'deleted-receipt' } });

  expect(await screen.findByText('This receipt was deleted')).toBeOnTheScreen();
});

describe('the image', () => {
  test('opens full screen on a phone', async () => {
    const { account, receipt } = await renderDetail({ status: 'sent' });

    fireEvent.press(await screen.findByRole('button', { name: 'Enlarge image' }));

    const uri = await account.imageFiles.getUri(receipt.images.upload!);
    expect(screen.getByTestId('image-viewer')).toHaveProp('source', { uri });
  });

  test('leaves full screen with Close', async () => {
    await renderDetail({ status: 'sent' });
    fireEvent.press(await screen.findByRole('button', { name: 'Enlarge image' }));

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByTestId('image-viewer')).toBeNull();
  });

  test('zooms in place on a tablet', async () => {
    await renderDetail({ status: 'sent' }, { isTablet: true });

    expect(await screen.findByLabelText('Receipt image')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enlarge image' })).toBeNull();
  });

  test('shows progress while it downloads', async () => {
    fakeApi.overrideRoute('GET /receipts/{id}/image', () => new Promise(() => {}));

    await renderDetail({ status: 'sent', images: NO_IMAGES });

    expect(await screen.findByText('Loading the image')).toBeOnTheScreen();
  });

  test('names the cause when it is unavailable', async () => {
    setOnline(false);

    await renderDetail({ status: 'sent', images: NO_IMAGES });

    expect(await screen.findByText('Image unavailable')).toBeOnTheScreen();
    expect(screen.getByText('You are offline. Connect and try again.')).toBeOnTheScreen();
  });

  test('downloads again after Retry', async () => {
    fakeApi.overrideRoute('GET /receipts/{id}/image', () => 'networkError');
    await renderDetail({ status: 'sent', images: NO_IMAGES });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    fakeApi.restoreRoute('GET /receipts/{id}/image');

    fireEvent.press(retryButton);

    expect(await screen.findByRole('button', { name: 'Enlarge image' })).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Dimensions } from 'react-native';

import { NO_IMAGES } from '@/features/receipts/domain/receipt';
import { AppError } from '@/features/sync/domain/appError';
import { createTranslator } from '@/infrastructure/localization/translator';
import { THEMES } from '@/infrastructure/theme/colors';
import { setOnline } from '@/testing/network';
import { buildRemoteReceipt, RECEIPT_VALUES } from '@/testing/receiptFactories';
import { createTestAccount } from '@/testing/testAccount';

import {
  advanceTime,
  flushQueries,
  getRow,
  pressButton,
  renderRead,
  typeText,
} from '../../testing/renderRead';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const t = createTranslator('en');
const CONFIRM = 'Confirm and send';
const DUPLICATE_WARNING = 'Another receipt has the same date and amount';

describe('Confirm', () => {
  test('sends the values', async () => {
    const { account, receipt } = await renderRead();
    await pressButton(CONFIRM);

    expect(account.server.records.get(receipt.id)).toMatchObject(RECEIPT_VALUES);
  });

  test('answers with a haptic and a check mark', async () => {
    await renderRead();
    jest.mocked(Haptics.notificationAsync).mockClear();
    await pressButton(CONFIRM);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
    expect(screen.getByText('Queued for sending')).toBeOnTheScreen();
  });

  test('then opens Receipts', async () => {
    await renderRead();
    await pressButton(CONFIRM);
    await advanceTime(1000);

    expect(screen.getByRole('tab', { name: 'Receipts' })).toBeSelected();
  });

  test('queues the receipt while offline', async () => {
    setOnline(false);
    const { loadReceipt } = await renderRead();
    await pressButton(CONFIRM);

    expect(await loadReceipt()).toMatchObject({ status: 'queued' });
  });

  test('uses the text of an input that is still open', async () => {
    const { account, receipt } = await renderRead();
    await typeText('amount', '２９６７');
    await pressButton(CONFIRM);

    expect(account.server.records.get(receipt.id)).toMatchObject({ amountYen: 2967 });
  });

  test('never falls back to the previous value of an invalid input', async () => {
    const { loadReceipt } = await renderRead();
    await typeText('amount', '12.5');
    await pressButton(CONFIRM);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter whole yen, such as 1280');
    expect(await loadReceipt()).toMatchObject({ status: 'draft' });
  });

  test('highlights an empty row', async () => {
    await renderRead({ payee: null });
    await pressButton(CONFIRM);

    expect(getRow('payee')).toHaveTextContent(/Enter the payee/);
    expect(getRow('payee')).toHaveStyle({ backgroundColor: THEMES.light.variants.error.fill });
  });

  test('accepts a date that has a warning', async () => {
    const { loadReceipt } = await renderRead({ receiptDate: '2020-01-01' });
    await pressButton(CONFIRM);

    expect(await loadReceipt()).toMatchObject({ status: 'sent' });
  });

  test('ignores a second press', async () => {
    await renderRead();
    fireEvent.press(screen.getByRole('button', { name: CONFIRM }));
    await pressButton(CONFIRM);

    expect(screen.getByText('Queued for sending')).toBeOnTheScreen();
  });

  test('stays on Read and names the cause when the save fails', async () => {
    const { account } = await renderRead();
    const error = new AppError('storage_full', 'database or disk is full');
    jest.spyOn(account.database, 'runTransaction').mockRejectedValueOnce(error);
    await pressButton(CONFIRM);

    expect(screen.getByText(t('errors.codes.storage_full'))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: CONFIRM })).toBeEnabled();
  });
});

describe('a possible duplicate', () => {
  beforeEach(async () => {
    const account = createTestAccount();
    await account.addReceipt({ status: 'sent', payee: 'ひので書房' });
    await renderRead({}, { account });
  });

  test('has a warning that does not scroll with the rows', () => {
    expect(screen.getByText(DUPLICATE_WARNING)).toBeOnTheScreen();
    expect(within(screen.getByTestId('field-list')).queryByText(DUPLICATE_WARNING)).toBeNull();
  });

  test('scrolls together with Confirm at 200% text size', () => {
    act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));

    expect(screen.getByTestId('field-list')).toHaveTextContent(/same date and amount.*Confirm/);
  });

  test('opens from the link', async () => {
    await pressButton('View');

    expect(screen.getByText('ひので書房')).toBeOnTheScreen();
  });

  test('is no longer reported once the amount differs', async () => {
    await typeText('amount', '1281');

    expect(screen.queryByText(DUPLICATE_WARNING)).not.toBeOnTheScreen();
  });
});

test('the link of a duplicate draft leads back instead of opening a second form', async () => {
  const account = createTestAccount();
  await account.addReceipt({ payee: 'ひので書房' });
  await renderRead({}, { account });
  await pressButton('View');
  await pressButton('View');

  expect(screen.getAllByTestId('payee-row', { includeHiddenElements: true })).toHaveLength(1);
});

describe('a failed send', () => {
  test('shows its message', async () => {
    await renderRead({ status: 'failed', errorCode: 'upload_refused' });

    expect(screen.getByRole('alert')).toHaveTextContent(t('errors.codes.upload_refused'));
  });

  test('is sent again by Retry', async () => {
    const { loadReceipt } = await renderRead({ status: 'failed' });
    await pressButton('Retry');

    expect(await loadReceipt()).toMatchObject({ status: 'sent' });
  });

  test('shows the other version after a revision conflict', async () => {
    const remote = buildRemoteReceipt({ amountYen: 4400 });
    await renderRead({ id: remote.id, status: 'failed', errorCode: 'revision_conflict', remote });

    expect(screen.getByText('¥4,400')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('opens Crop', async () => {
    await renderRead();
    await pressButton('More actions');
    await pressButton('Crop again');

    expect(screen.getByRole('heading', { name: t('crop.title') })).toBeOnTheScreen();
  });

  test('has no re-crop on a device without the original photo', async () => {
    await renderRead({ images: NO_IMAGES });
    await pressButton('More actions');

    expect(screen.queryByRole('button', { name: 'Crop again' })).not.toBeOnTheScreen();
  });

  test('deletes the draft and leaves Read', async () => {
    const { loadReceipt } = await renderRead();
    await pressButton('More actions');
    await pressButton('Delete this receipt');

    expect(await loadReceipt()).toBeNull();
    expect(screen.getByRole('tab', { name: 'Receipts' })).toBeOnTheScreen();
  });
});

test('opens Detail when the receipt is imported during an edit', async () => {
  const { account, receipt } = await renderRead();

  await act(() =>
    account.sync.store.updateReceipt(receipt.id, (draft) => ({ ...draft, status: 'imported' })),
  );
  await flushQueries();

  expect(screen.getByText('Edit on the expense service')).toBeOnTheScreen();
});

test('says so when the image file is missing', async () => {
  await renderRead({ images: NO_IMAGES });

  expect(screen.getByText(t('errors.codes.image_missing'))).toBeOnTheScreen();
});

test('puts the image beside the rows on a tablet', async () => {
  await renderRead({}, { isTablet: true });

  expect(screen.getByTestId('read-layout')).toHaveStyle({ flexDirection: 'row' });
});

import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { AppError } from '@/common/appError';
import { createTranslator } from '@/infrastructure/localization/translator';
import { THEMES } from '@/infrastructure/theme/colors';
import { setOnline } from '@/testing/network';
import { buildRemoteReceipt, RECEIPT_VALUES } from '@/testing/receiptFactories';

import { advanceTime, getRow, pressButton, renderRead, typeText } from '../../testing/renderRead';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const t = createTranslator('en');
const CONFIRM = 'Confirm and send';

describe('Confirm', () => {
  test('sends the values', async () => {
    const { account, receipt } = await renderRead();
    await pressButton(CONFIRM);

    expect(account.server.records.get(receipt.id)).toMatchObject(RECEIPT_VALUES);
  });

  test('gives haptic feedback', async () => {
    await renderRead();
    jest.mocked(Haptics.notificationAsync).mockClear();
    await pressButton(CONFIRM);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('shows a check mark', async () => {
    await renderRead();
    await pressButton(CONFIRM);

    expect(screen.getByText('Queued for sending')).toBeOnTheScreen();
  });

  test('opens Receipts after the check mark', async () => {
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

import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestAccount } from '@/testing/testAccount';

import { pressButton, renderRead, typeText } from '../../testing/renderRead';

const DUPLICATE_WARNING = 'Another receipt has the same date and amount';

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

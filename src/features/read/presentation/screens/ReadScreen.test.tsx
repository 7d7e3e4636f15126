import { act, screen } from '@testing-library/react-native';

import { NO_IMAGES } from '@/features/receipts/domain/receipt';
import { createTranslator } from '@/infrastructure/localization/translator';

import { flushQueries, pressButton, renderRead } from '../../testing/renderRead';

const t = createTranslator('en');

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

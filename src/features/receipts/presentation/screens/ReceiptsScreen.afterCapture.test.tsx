import { screen, userEvent } from '@testing-library/react-native';

import { fakeApi } from '@/testing/api/fakeApi';
import { pressButton } from '@/testing/buttons';
import { loadSkia } from '@/testing/images/testImages';
import { AMOUNT_READ } from '@/testing/receiptFactories';
import { renderApp } from '@/testing/renderApp';

const READING = {
  amount: AMOUNT_READ,
  date: { ...AMOUNT_READ, parsedValue: '2024-05-12' },
  payee: { ...AMOUNT_READ, parsedValue: 'ひので書房' },
  registrationNumber: null,
};

beforeAll(loadSkia);

test('lists a new receipt when Receipts was open before the capture', async () => {
  fakeApi.overrideRoute('POST /read/fields', () => ({ status: 200, data: READING }));
  await renderApp('Receipts');

  await userEvent.press(screen.getByRole('tab', { name: 'Capture' }));
  await pressButton('Shutter');
  await pressButton('Use');
  await screen.findByText('ひので書房');
  await pressButton('Confirm and send');

  expect(await screen.findByRole('button', { name: /^ひので書房, / })).toBeOnTheScreen();
});

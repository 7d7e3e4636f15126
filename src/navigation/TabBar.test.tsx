import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';

test('pressing a tab selects it', async () => {
  await renderApp('Capture');

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('the shutter replaces the Capture button on Capture', async () => {
  await renderApp('Settings');

  await userEvent.press(screen.getByRole('tab', { name: 'Capture' }));

  expect(await screen.findByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Capture' })).toBeNull();
});

test('the Receipts tab reports the number of failed receipts', async () => {
  const account = createTestAccount();
  await account.addReceipt({ status: 'failed' });
  await account.addReceipt({ status: 'draft' });

  await renderApp('Settings', { account });

  expect(await screen.findByRole('tab', { name: 'Receipts, 1 failed to send' })).toBeOnTheScreen();
});

import { screen, userEvent } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { launchApp } from '@/testing/launchApp';
import { MEMBER_ACCOUNT } from '@/testing/testAccount';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

async function pressLinkAccount() {
  await launchApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Link account' }));
}

test('a fresh install explains the purpose of the app', async () => {
  await launchApp();

  expect(await screen.findByText('Amount, date and payee are read')).toBeOnTheScreen();
});

test('the button is busy while the browser sheet is open', async () => {
  openAuthSessionAsync.mockReturnValue(new Promise(() => {}));

  await pressLinkAccount();

  expect(screen.getByRole('button', { name: 'Linking…' })).toBeBusy();
});

test('cancelling shows a toast and stays on Sign-in', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await pressLinkAccount();

  expect(await screen.findByText('Linking was cancelled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link account' })).toBeEnabled();
});

test('a failure shows a toast and stays on Sign-in', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('no browser is installed'));

  await pressLinkAccount();

  expect(await screen.findByText(/^Could not link your account/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link account' })).toBeEnabled();
});

test('an expired session says that the drafts are kept', async () => {
  await launchApp({ account: MEMBER_ACCOUNT, token: 'expired-token' });

  expect(await screen.findByText(/your drafts are kept/)).toBeOnTheScreen();
});

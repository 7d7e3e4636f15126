import { act, screen, userEvent } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { openDatabase } from '@/infrastructure/database/openDatabase';
import { setPreference } from '@/infrastructure/database/preferences';
import { fakeApi } from '@/testing/api/fakeApi';
import { launchApp } from '@/testing/launchApp';
import { createTestAccount } from '@/testing/testAccount';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-font', () => ({ loadAsync: jest.fn(), isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('the splash screen stays while the fonts load', async () => {
  loadFonts.mockReturnValueOnce(new Promise(() => {}));

  await launchApp();
  await act(async () => {});

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('the splash screen hides when the first screen is ready', async () => {
  await launchApp();

  await screen.findByRole('button', { name: 'Link account' });
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('a stored session opens Capture without a reply from the server', async () => {
  fakeApi.overrideRoute('GET /receipts', () => new Promise(() => {}));

  await launchApp(createTestAccount().session);

  expect(await screen.findByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
});

describe('after a failed launch', () => {
  let consoleError;
  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    loadFonts.mockRejectedValueOnce(new Error('the font file is corrupt'));
    await launchApp();
    await screen.findByText('Something went wrong');
  });
  afterEach(() => consoleError.mockRestore());

  test('the splash screen does not cover the error', () => {
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('Restart reloads the app', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(reloadAppAsync).toHaveBeenCalled();
  });
});

test('the stored language applies from the first screen', async () => {
  const preferences = { state: { language: 'ja', appearance: 'system' }, version: 0 };
  await setPreference(await openDatabase(), 'display', JSON.stringify(preferences));

  await launchApp();

  expect(await screen.findByRole('button', { name: 'アカウントを連携' })).toBeOnTheScreen();
});

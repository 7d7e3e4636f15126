import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { deviceTokenStore } from './tokenStore';

// The automatic mock keeps the library's exports and constants.
jest.mock('expo-secure-store');

const CREDENTIALS = { accountId: 'account-1', token: 'session-token' };

beforeEach(() => {
  const keychain = new Map<string, string>();
  jest.mocked(getItemAsync).mockImplementation(async (key) => keychain.get(key) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (key, value) => void keychain.set(key, value));
  jest.mocked(deleteItemAsync).mockImplementation(async (key) => void keychain.delete(key));
});

test('loads the saved credentials', async () => {
  await deviceTokenStore.saveCredentials(CREDENTIALS);

  expect(await deviceTokenStore.loadCredentials()).toEqual(CREDENTIALS);
});

test('loads nothing after the credentials are cleared', async () => {
  await deviceTokenStore.saveCredentials(CREDENTIALS);
  await deviceTokenStore.clearCredentials();

  expect(await deviceTokenStore.loadCredentials()).toBeNull();
});

test('keeps the credentials readable while the phone is locked', async () => {
  await deviceTokenStore.saveCredentials(CREDENTIALS);

  expect(jest.mocked(setItemAsync).mock.lastCall?.[2]).toStrictEqual({
    keychainAccessible: AFTER_FIRST_UNLOCK,
  });
});

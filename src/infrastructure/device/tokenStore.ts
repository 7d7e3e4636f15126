import * as SecureStore from 'expo-secure-store';

/** Stored as one value, so that a crash can never pair a token with another account. */
export interface Credentials {
  accountId: string;
  token: string;
}

export interface TokenStore {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}

const CREDENTIALS_KEY = 'credentials';

// The background task reads the token while the phone is locked.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
};

export const deviceTokenStore: TokenStore = {
  async loadCredentials() {
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, STORE_OPTIONS);
    return json ? JSON.parse(json) : null;
  },
  saveCredentials(credentials) {
    return SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), STORE_OPTIONS);
  },
  clearCredentials() {
    return SecureStore.deleteItemAsync(CREDENTIALS_KEY, STORE_OPTIONS);
  },
};

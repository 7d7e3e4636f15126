import type { Credentials, TokenStore } from '@/infrastructure/device/tokenStore';

export function createMemoryTokenStore(): TokenStore {
  let storedCredentials: Credentials | null = null;
  return {
    async loadCredentials() {
      return storedCredentials;
    },
    async saveCredentials(credentials) {
      storedCredentials = credentials;
    },
    async clearCredentials() {
      storedCredentials = null;
    },
  };
}

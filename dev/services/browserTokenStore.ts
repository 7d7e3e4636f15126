import type { TokenStore } from '@/infrastructure/device/tokenStore';

const STORAGE_KEY = 'reshipa.credentials';

export const browserTokenStore: TokenStore = {
  async loadCredentials() {
    const json = localStorage.getItem(STORAGE_KEY);
    return json ? JSON.parse(json) : null;
  },
  async saveCredentials(credentials) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
  },
  async clearCredentials() {
    localStorage.removeItem(STORAGE_KEY);
  },
};

import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { openDatabase } from '@/infrastructure/database/openDatabase';
import { getPreference, setPreference } from '@/infrastructure/database/preferences';
import type { Language } from '@/infrastructure/localization/translator';
import type { AppearancePreference } from '@/infrastructure/theme/colors';

type LanguagePreference = Language | 'system';

interface Preferences {
  language: LanguagePreference;
  appearance: AppearancePreference;
  setLanguage: (language: LanguagePreference) => void;
  setAppearance: (appearance: AppearancePreference) => void;
}

const databaseStorage: StateStorage = {
  getItem: async (key) => getPreference(await openDatabase(), key),
  setItem: async (key, json) => setPreference(await openDatabase(), key, json),
  removeItem: async (key) => setPreference(await openDatabase(), key, JSON.stringify(null)),
};

/** Preferences belong to the device, so they also apply on Sign-in. The launch loads them. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (set) => ({
      language: 'system',
      appearance: 'system',
      setLanguage: (language) => set({ language }),
      setAppearance: (appearance) => set({ appearance }),
    }),
    { name: 'display', storage: createJSONStorage(() => databaseStorage), skipHydration: true },
  ),
);

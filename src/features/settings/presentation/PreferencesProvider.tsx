import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAppServices } from '@/infrastructure/device/AppServices';
import { LocalizationProvider } from '@/infrastructure/localization/LocalizationProvider';
import { ThemeProvider } from '@/infrastructure/theme/ThemeProvider';

import { usePreferencesStore } from './preferencesStore';

/** Resolves the language and appearance preferences against the system's settings. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { setSystemColorScheme } = useAppServices();
  const { language, appearance } = usePreferencesStore();
  const systemLanguage = useLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    setSystemColorScheme(appearance);
  }, [appearance, setSystemColorScheme]);

  return (
    <LocalizationProvider language={language === 'system' ? systemLanguage : language}>
      <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
        {children}
      </ThemeProvider>
    </LocalizationProvider>
  );
}

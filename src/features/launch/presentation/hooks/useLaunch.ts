import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { ICON_FONT_SOURCES } from '@/components/Icon';
import { restoreSession } from '@/features/auth/data/sessionStore';
import { usePreferencesStore } from '@/features/settings/presentation/preferencesStore';
import { startNetworkMonitor } from '@/infrastructure/api/networkMonitor';
import type { Database } from '@/infrastructure/database/Database';
import { openDatabase } from '@/infrastructure/database/openDatabase';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { unlockAndroidTabletOrientation } from '@/infrastructure/device/orientation';
import type { TokenStore } from '@/infrastructure/device/tokenStore';
import { FONT_SOURCES } from '@/infrastructure/theme/typography';

async function loadResources(tokenStore: TokenStore): Promise<Database> {
  const [database] = await Promise.all([
    openDatabase(),
    loadFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCES }),
  ]);
  await Promise.all([
    restoreSession({ database, tokenStore }),
    usePreferencesStore.persist.rehydrate(),
  ]);
  return database;
}

/**
 * Loads what the first screen needs, without a network, and then hides the splash screen.
 * Returns null until then, and throws a failure to the error boundary.
 */
export function useLaunch(): Database | null {
  const { tokenStore } = useAppServices();
  const [database, setDatabase] = useState<Database | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => startNetworkMonitor(), []);
  useEffect(() => {
    unlockAndroidTabletOrientation().catch(console.warn);
  }, []);
  useEffect(() => {
    loadResources(tokenStore).then(setDatabase, setError).finally(hideSplashScreen);
  }, [tokenStore]);

  if (error !== null) throw error;
  return database;
}

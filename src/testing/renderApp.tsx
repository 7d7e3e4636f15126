import type { InitialState } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/Toast';
import { AccountProvider } from '@/features/auth/presentation/AccountProvider';
import { PreferencesProvider } from '@/features/settings/presentation/PreferencesProvider';
import { usePreferencesStore } from '@/features/settings/presentation/preferencesStore';
import { type AppServices, AppServicesContext } from '@/infrastructure/device/AppServices';
import type { Language } from '@/infrastructure/localization/translator';
import { AccountNavigator } from '@/navigation/AccountNavigator';
import type { RootStackParamList, TabParamList } from '@/navigation/routes';
import { ThemedNavigationContainer } from '@/navigation/ThemedNavigationContainer';

import { createTestAccount, type TestAccount } from './testAccount';
import { createTestServices } from './testServices';

const TAB_NAMES = ['Receipts', 'Capture', 'Settings'];
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

interface RenderOptions {
  params?: object;
  account?: TestAccount;
  services?: Partial<AppServices>;
  language?: Language;
  isTablet?: boolean;
}

function buildInitialState(name: string, params?: object): InitialState {
  const isTab = TAB_NAMES.includes(name);
  const tabs = { name: 'Tabs', state: { routes: [{ name: isTab ? name : 'Capture' }] } };
  return { routes: isTab ? [tabs] : [tabs, { name, params }] };
}

/** Opens one screen of the signed-in app in the real navigator, on SQLite and the fake API. */
export async function renderApp(
  screenName: keyof RootStackParamList | keyof TabParamList,
  {
    params,
    account = createTestAccount(),
    services: overrides,
    language = 'en',
    isTablet = false,
  }: RenderOptions = {},
) {
  const { database, session, imageFiles, tokenStore } = account;
  const services = createTestServices({ imageFiles, tokenStore, ...overrides });
  Dimensions.set({ window: isTablet ? TABLET_WINDOW : PHONE_WINDOW });
  usePreferencesStore.setState({ language, appearance: 'system' });
  render(
    <AppServicesContext value={services}>
      <GestureHandlerRootView>
        <PreferencesProvider>
          <AccountProvider database={database} session={session}>
            <ThemedNavigationContainer initialState={buildInitialState(screenName, params)}>
              <AccountNavigator />
            </ThemedNavigationContainer>
          </AccountProvider>
          <ToastHost />
        </PreferencesProvider>
      </GestureHandlerRootView>
    </AppServicesContext>,
  );
  // Flushes the effects and queries that the first render starts.
  await act(async () => {});
  return { account, services };
}

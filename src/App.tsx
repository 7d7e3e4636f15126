import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { CrashScreen } from '@/features/launch/presentation/screens/CrashScreen';
import { PreferencesProvider } from '@/features/settings/presentation/PreferencesProvider';
import { type AppServices, AppServicesContext } from '@/infrastructure/device/AppServices';
import { RootNavigator } from '@/navigation/RootNavigator';

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PreferencesProvider>
              <ErrorBoundary fallback={<CrashScreen />}>
                <RootNavigator />
                <ToastHost />
              </ErrorBoundary>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppServicesContext>
  );
}

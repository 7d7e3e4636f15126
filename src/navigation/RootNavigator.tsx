import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useSessionStore } from '@/features/auth/data/sessionStore';
import { AccountProvider } from '@/features/auth/presentation/AccountProvider';
import { SignInScreen } from '@/features/auth/presentation/screens/SignInScreen';
import { useLaunch } from '@/features/launch/presentation/hooks/useLaunch';

import { AccountNavigator } from './AccountNavigator';
import type { RootStackParamList } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each session has its own navigation container, so no screen outlives its account. */
export function RootNavigator(): ReactNode {
  const database = useLaunch();
  const session = useSessionStore();

  if (database === null || session.status === 'restoring') return null;
  if (session.status === 'signedOut') {
    return (
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn">
            {() => <SignInScreen database={database} isSessionExpired={session.isExpired} />}
          </Stack.Screen>
        </Stack.Navigator>
      </ThemedNavigationContainer>
    );
  }
  return (
    <AccountProvider database={database} session={session}>
      <ThemedNavigationContainer>
        <AccountNavigator />
      </ThemedNavigationContainer>
    </AccountProvider>
  );
}

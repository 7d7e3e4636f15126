import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTheme } from '@/infrastructure/theme/ThemeProvider';

interface ThemedNavigationContainerProps {
  initialState?: InitialState;
  children: ReactNode;
}

/** Gives the navigators the app's background, which shows during a transition. */
export function ThemedNavigationContainer(props: ThemedNavigationContainerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return <NavigationContainer theme={theme} {...props} />;
}

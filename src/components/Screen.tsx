import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/infrastructure/theme/ThemeProvider';

interface ScreenProps extends ViewProps {
  /** Keeps the status bar light in the light scheme too. */
  hasDarkHeader?: boolean;
}

/** The root view of a screen: its background, and the status bar style while it is focused. */
export function Screen({
  hasDarkHeader = false,
  style,
  children,
  ...viewProps
}: ScreenProps): ReactNode {
  const { colors, scheme } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }, style]} {...viewProps}>
      {isFocused && <StatusBar style={hasDarkHeader || scheme === 'dark' ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/infrastructure/theme/ThemeProvider';

import { ScreenStatusBar } from './ScreenStatusBar';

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
  const statusBarStyle = hasDarkHeader || scheme === 'dark' ? 'light' : 'dark';
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }, style]} {...viewProps}>
      {isFocused && <ScreenStatusBar style={statusBarStyle} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

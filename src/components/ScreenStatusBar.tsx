import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/**
 * iOS 27 ignores the application-wide call that `StatusBar` makes, so the view controller of the
 * stack screen sets the style. `StatusBar` logs an error in that mode: never render it on iOS.
 */
function IosStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    // Only a tab has a parent.
    const stackNavigation = navigation.getParent() ?? navigation;
    stackNavigation.setOptions({ statusBarStyle: style });
  }, [navigation, style]);
  return null;
}

/** Sets the colour of the status bar's text. Only the focused screen may render it. */
export const ScreenStatusBar = Platform.OS === 'ios' ? IosStatusBar : StatusBar;

import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Theme, THEMES } from './colors';

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Sets the theme of a subtree. Screens that show a photo nest a dark provider. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

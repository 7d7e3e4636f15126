export type ColorScheme = 'light' | 'dark';
export type AppearancePreference = ColorScheme | 'system';
export type ColorVariant = 'neutral' | 'info' | 'success' | 'locked' | 'warning' | 'error';

/** Colours that are the same in both schemes, for images and what is drawn over them. */
export const FIXED_COLORS = {
  accent: '#4DABF7',
  highlight: '#FF9500',
  imageCanvas: '#0F1A33',
  gradientStart: '#2A4280',
  onImage: '#FFFFFF',
  chipOnImage: 'rgba(15, 26, 51, 0.86)',
  buttonOnImage: 'rgba(58, 66, 86, 0.86)',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

const LIGHT_COLORS = {
  primary: '#1C2A4E',
  onPrimary: '#FFFFFF',
  link: '#1565B0',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  input: '#F0F0F0',
  text: '#333333',
  secondaryText: '#666666',
  border: '#E0E0E0',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  variants: Record<ColorVariant, { text: string; fill: string }>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    variants: {
      neutral: { text: '#5C5C5C', fill: '#F0F0F0' },
      info: { text: '#1565B0', fill: '#E7F3FE' },
      success: { text: '#1B7A36', fill: '#E6F7EB' },
      locked: { text: '#1C2A4E', fill: '#E8EAF0' },
      warning: { text: '#9A5200', fill: '#FFF3E0' },
      error: { text: '#C4261D', fill: '#FFEBEA' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      primary: '#4DABF7',
      onPrimary: '#0F1A33',
      link: '#4DABF7',
      background: '#121212',
      surface: '#1E1E1E',
      input: '#2C2C2E',
      text: '#F0F0F0',
      secondaryText: '#AAAAAA',
      border: '#333333',
    },
    variants: {
      neutral: { text: '#AAAAAA', fill: '#2C2C2E' },
      info: { text: '#4DABF7', fill: '#1B2C3D' },
      success: { text: '#32D74B', fill: '#1C3322' },
      locked: { text: '#C5D0EE', fill: '#262C3D' },
      warning: { text: '#FF9F0A', fill: '#3A2D17' },
      error: { text: '#FF7A72', fill: '#3D2220' },
    },
  },
};

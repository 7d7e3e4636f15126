import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Outfit_400Regular, Outfit_600SemiBold, Outfit_700Bold };

const FONTS = {
  regular: { fontFamily: 'Outfit_400Regular', fontWeight: '400' },
  semibold: { fontFamily: 'Outfit_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Outfit_700Bold', fontWeight: '700' },
} as const;

export type FontWeight = keyof typeof FONTS;

export const TEXT_VARIANTS = {
  title: { fontSize: 30, lineHeight: 40, weight: 'bold' },
  headline: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  subtitle: { fontSize: 20, lineHeight: 28, weight: 'semibold' },
  heading: { fontSize: 18, lineHeight: 26, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const OUTFIT_CHARACTERS = /^[\n\u0020-\u017F\u2010-\u2026]*$/;

/**
 * Outfit has no Japanese glyphs, and its fallback glyphs ignore the weight. Text that Outfit
 * cannot draw completely therefore uses the system font.
 */
export function getFontStyle(text: string, weight: FontWeight): TextStyle {
  const { fontFamily, fontWeight } = FONTS[weight];
  return OUTFIT_CHARACTERS.test(text) ? { fontFamily } : { fontWeight };
}

import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import {
  type FontWeight,
  getFontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/infrastructure/theme/typography';

interface AppTextProps extends Omit<TextProps, 'children'> {
  children: string;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  'aria-live'?: 'polite';
}

export function AppText({
  children,
  variant = 'body',
  weight,
  color = 'text',
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { weight: defaultWeight, ...sizeStyle } = TEXT_VARIANTS[variant];
  const fontStyle = getFontStyle(children, weight ?? defaultWeight);
  return (
    <Text
      // Unlike `View`, `Text` does not translate `aria-live` for Android.
      accessibilityLiveRegion={liveRegion}
      style={[sizeStyle, fontStyle, { color: colors[color] }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

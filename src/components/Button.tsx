import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A labelled callback that a banner, toast or empty state shows as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'outline' | 'link' | 'destructive';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors, variants } = useTheme();
  const styles = useStyles();
  const color = {
    primary: colors.onPrimary,
    outline: colors.text,
    link: colors.link,
    destructive: variants.error.text,
  }[variant];
  const isLarge = variant === 'primary' || variant === 'outline';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, isLarge && [styles.large, styles[variant]], style]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {!isLoading && icon && <Icon name={icon} color={color} size={22} />}
      <AppText
        variant={isLarge ? 'heading' : 'body'}
        weight="bold"
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  large: {
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.secondaryText },
  label: { flexShrink: 1, textAlign: 'center' },
}));

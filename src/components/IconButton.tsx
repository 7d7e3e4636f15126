import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '@/infrastructure/theme/tokens';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  /** `overlay` stays visible over a photo, and `active` is its switched-on state. */
  variant?: 'plain' | 'overlay' | 'active';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = {
    plain: colors.text,
    overlay: FIXED_COLORS.onImage,
    active: FIXED_COLORS.imageCanvas,
  }[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: 'transparent' },
  overlay: { backgroundColor: FIXED_COLORS.buttonOnImage },
  active: { backgroundColor: FIXED_COLORS.accent },
});

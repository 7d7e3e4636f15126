import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorVariant } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  variant: ColorVariant;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, variant, action, style }: BannerProps): ReactNode {
  const { text, fill } = useTheme().variants[variant];
  return (
    <View style={[styles.banner, { backgroundColor: fill }, style]}>
      <Icon name={icon} color={text} size={20} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="label"
        style={[styles.message, { color: text }]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" weight="bold" style={{ color: text }}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
  },
  // With large text, the action wraps below the message.
  message: { flexGrow: 1, width: '60%', paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

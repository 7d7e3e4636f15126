import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { ShutterButton } from '@/features/capture/presentation/components/ShutterButton';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SHADOWS } from '@/infrastructure/theme/tokens';

import { RAISED_BUTTON_OVERHANG, TAB_ROW_HEIGHT } from './tabBarLayout';
import { TabLabel } from './TabLabel';

const BUTTON_SIZE = 64;

/** The raised button that opens Capture. On Capture, the shutter takes its position. */
export function CaptureTabButton({
  label,
  onPress,
  isSelected,
}: Action & { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (isSelected) {
    return (
      <View style={styles.tab}>
        <ShutterButton />
        <TabLabel label={label} isSelected />
      </View>
    );
  }
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={false}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.button}>
        <Icon name="photo-camera" color={colors.onPrimary} size={30} />
      </View>
      <TabLabel label={label} isSelected={false} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    minWidth: 88,
    height: TAB_ROW_HEIGHT + RAISED_BUTTON_OVERHANG,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginTop: RAISED_BUTTON_OVERHANG - BUTTON_SIZE / 2,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.raised,
  },
}));

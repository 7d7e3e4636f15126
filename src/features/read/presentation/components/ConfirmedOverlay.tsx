import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';

/** The check mark after Confirm. It covers the screen, because a queued receipt takes no edits. */
export function ConfirmedOverlay({ isOnline }: { isOnline: boolean }): ReactNode {
  const { t } = useTranslation();
  const { variants } = useTheme();
  const styles = useStyles();
  const message = t(isOnline ? 'read.confirmed' : 'read.confirmedOffline');
  useAnnouncement(message);
  return (
    <View accessibilityViewIsModal style={styles.scrim}>
      <Animated.View entering={ZoomIn.duration(200)} style={styles.card}>
        <Icon name="check-circle" color={variants.success.text} size={88} />
        <AppText variant="heading" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: FIXED_COLORS.scrim,
  },
  card: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  message: { textAlign: 'center' },
}));

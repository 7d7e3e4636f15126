import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/infrastructure/theme/tokens';

interface ChipProps {
  icon: ReactNode;
  label: string;
}

/** A label that stays legible over the camera image. */
export function Chip({ icon, label }: ChipProps): ReactNode {
  return (
    <View style={styles.chip}>
      {icon}
      <AppText variant="label" weight="semibold" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: FIXED_COLORS.chipOnImage,
  },
  label: { flexShrink: 1, color: FIXED_COLORS.onImage },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorVariant } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon: IconName;
  variant: ColorVariant;
}

export function Badge({ label, icon, variant }: BadgeProps): ReactNode {
  const { text, fill } = useTheme().variants[variant];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} size={14} />
      <AppText variant="caption" weight="bold" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});

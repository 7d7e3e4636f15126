import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorVariant } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';

interface NoticeCardProps {
  title: string;
  message: string;
  icon: IconName;
  variant: ColorVariant;
  children?: ReactNode;
}

/** A tinted card that explains a state, above the details and choices it offers. */
export function NoticeCard({
  title,
  message,
  icon,
  variant,
  children,
}: NoticeCardProps): ReactNode {
  const { text, fill } = useTheme().variants[variant];
  return (
    <View aria-live="polite" style={[styles.card, { backgroundColor: fill }]}>
      <View style={styles.header}>
        <Icon name={icon} color={text} />
        <View style={styles.texts}>
          <AppText role="heading" weight="bold" style={{ color: text }}>
            {title}
          </AppText>
          <AppText variant="label">{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
  header: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ColorVariant } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  variant?: ColorVariant;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  variant = 'info',
  children,
}: EmptyStateProps): ReactNode {
  const { text, fill } = useTheme().variants[variant];
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.circle, { backgroundColor: fill }]}>
        <Icon name={icon} color={text} size={60} />
      </View>
      <AppText role="heading" variant="subtitle" weight="bold" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  circle: {
    width: 128,
    height: 128,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 420, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 360, gap: SPACING.sm, marginTop: SPACING.lg },
});

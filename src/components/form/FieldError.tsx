import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  const color = useTheme().variants.error.text;
  return (
    <View style={styles.row}>
      <Icon name="error" color={color} size={18} />
      <AppText role="alert" aria-live="polite" variant="label" style={[styles.message, { color }]}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/infrastructure/theme/tokens';

export function TabLabel({ label, isSelected }: { label: string; isSelected: boolean }): ReactNode {
  return (
    <AppText
      variant="caption"
      weight={isSelected ? 'bold' : 'regular'}
      color={isSelected ? 'primary' : 'secondaryText'}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: 2, marginBottom: SPACING.xs } });

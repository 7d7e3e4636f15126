import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';

interface RowTextProps {
  label: string;
  value?: string;
  labelStyle?: StyleProp<TextStyle>;
}

/** The label and value of a row. The value wraps below the label when the text is large. */
export function RowText({ label, value, labelStyle }: RowTextProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText style={[styles.text, labelStyle]}>{label}</AppText>
      {value !== undefined && (
        <AppText variant="label" color="secondaryText" style={styles.text}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});

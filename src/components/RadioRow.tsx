import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import type { Action } from './Button';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface RadioRowProps extends Action {
  isSelected: boolean;
  value?: string;
}

/** One option of a single choice, inside a `ListSection`. */
export function RadioRow({ label, value, isSelected, onPress }: RadioRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()} style={styles.row}>
      <Icon
        name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
        color={isSelected ? colors.link : colors.secondaryText}
      />
      <RowText label={label} value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps extends Action {
  icon: IconName;
  value?: string;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  label,
  value,
  onPress,
  isDestructive = false,
}: ListRowProps): ReactNode {
  const { colors, variants } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} variant={isDestructive ? 'error' : 'info'} />
      <RowText
        label={label}
        value={value}
        labelStyle={isDestructive && { color: variants.error.text }}
      />
      {!isDestructive && <Icon name="chevron-right" color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 11,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorVariant } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS } from '@/infrastructure/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  variant?: ColorVariant;
}

export function IconTile({ icon, variant = 'info' }: IconTileProps): ReactNode {
  const { text, fill } = useTheme().variants[variant];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/infrastructure/theme/ThemeProvider';

const NOTCH_WIDTH = 152;
/** Two mirrored Bézier curves, in relative coordinates, that dip 40 pt below the top edge. */
const NOTCH_PATH = 'c 40 0 36 40 76 40 s 36 -40 76 -40';

interface TabBarBackgroundProps {
  height: number;
  /** The camera may show through the notch. List text there would collide with the label. */
  isNotchTransparent: boolean;
}

export function TabBarBackground({ height, isNotchTransparent }: TabBarBackgroundProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const topEdge = `M 0 1 H ${(width - NOTCH_WIDTH) / 2} ${NOTCH_PATH} H ${width}`;
  return (
    <View
      style={[styles.background, !isNotchTransparent && { backgroundColor: colors.background }]}
    >
      <Svg width={width} height={height}>
        <Path d={`${topEdge} V ${height} H 0 Z`} fill={colors.surface} />
        <Path d={topEdge} fill="none" stroke={colors.border} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ background: { position: 'absolute', left: 0, bottom: 0 } });

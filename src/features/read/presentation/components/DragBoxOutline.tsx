import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { FIXED_COLORS } from '@/infrastructure/theme/colors';

import { BOX_FILL_ALPHA } from './RegionMarker';
import type { DragBox } from '../hooks/useRegionGesture';

const EMPTY_BOX: DragBox = { start: { x: 0, y: 0 }, end: { x: 0, y: 0 } };

export function DragBoxOutline({ dragBox }: { dragBox: SharedValue<DragBox | null> }): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const { start, end } = dragBox.get() ?? EMPTY_BOX;
    return {
      left: Math.min(start.x, end.x),
      top: Math.min(start.y, end.y),
      width: Math.abs(end.x - start.x),
      height: Math.abs(end.y - start.y),
      opacity: dragBox.get() ? 1 : 0,
    };
  });
  return <Animated.View style={[styles.box, positionStyle]} />;
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 4,
    borderStyle: 'dashed',
    borderColor: FIXED_COLORS.gradientStart,
    backgroundColor: FIXED_COLORS.accent + BOX_FILL_ALPHA,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Frame } from '@/common/geometry';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';

interface ScrollIndicatorProps {
  frame: DerivedValue<Frame>;
  viewportHeight: number;
}

/** Stays visible while the image is taller than the viewport, to show that it scrolls. */
export function ScrollIndicator({ frame, viewportHeight }: ScrollIndicatorProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => {
    const { y, height } = frame.get();
    const visibleFraction = Math.min(1, viewportHeight / height);
    return {
      top: -y * visibleFraction,
      height: viewportHeight * visibleFraction,
      opacity: visibleFraction < 1 ? 1 : 0,
    };
  });
  return <Animated.View style={[styles.thumb, thumbStyle]} />;
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    right: SPACING.sm,
    width: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.accent,
  },
});

import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Frame } from '@/common/geometry';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

const SCAN_DURATION_MS = 1200;

export function ScanLine({ frame }: { frame: DerivedValue<Frame> }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return { width, transform: [{ translateX: x }, { translateY: y + progress.get() * height }] };
  });

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SCAN_DURATION_MS }), -1, true));
  }, [progress]);

  return (
    !isMotionReduced && <Animated.View testID="scan-line" style={[styles.line, positionStyle]} />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    height: 3,
    backgroundColor: FIXED_COLORS.accent,
    boxShadow: `0 0 16px 4px ${FIXED_COLORS.accent}`,
  },
});

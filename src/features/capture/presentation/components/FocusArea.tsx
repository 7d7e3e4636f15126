import { type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Point } from '@/common/geometry';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/tokens';

const RING_SIZE = 76;
const RING_DURATION_MS = 1500;
const RING_INITIAL_SCALE = 1.4;

/** Covers the preview, reports the point of each tap and marks it with a ring. */
export function FocusArea({ onFocus }: { onFocus: (point: Point) => void }): ReactNode {
  const [ringCenter, setRingCenter] = useState<Point | null>(null);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (ringCenter === null) return undefined;
    const timer = setTimeout(() => setRingCenter(null), RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [ringCenter]);

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    onFocus(point);
    setRingCenter(point);
    scale.set(RING_INITIAL_SCALE);
    scale.set(withTiming(1));
  }

  return (
    <View
      testID="focus-area"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
    >
      {ringCenter && (
        <Animated.View
          testID="focus-ring"
          style={[styles.ring, { left: ringCenter.x, top: ringCenter.y }, scaleStyle]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.highlight,
    pointerEvents: 'none',
  },
});

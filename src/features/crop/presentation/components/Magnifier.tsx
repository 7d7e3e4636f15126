import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Frame } from '@/common/geometry';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { SHADOWS } from '@/infrastructure/theme/tokens';

import { AnimatedPath } from './CropOutline';
import { RotatedPhoto } from './RotatedPhoto';
import type { Corners } from '../../domain/corners';
import {
  getMagnifierCenter,
  getOutlinePath,
  MAGNIFIER_SIZE,
  toFramePoint,
} from '../editorGeometry';

const MAGNIFICATION = 2.5;
const MAGNIFIER_RADIUS = MAGNIFIER_SIZE / 2;
const CROSSHAIR_PATH = `M${MAGNIFIER_RADIUS - 11} ${MAGNIFIER_RADIUS}h22M${MAGNIFIER_RADIUS} ${MAGNIFIER_RADIUS - 11}v22`;

interface MagnifierProps {
  uri: string;
  quarterTurns: number;
  frame: Frame;
  editorWidth: number;
  corners: DerivedValue<Corners>;
  draggedIndex: DerivedValue<number | null>;
}

/** Stays mounted while it is invisible, so that its image is decoded before a drag starts. */
export function Magnifier({
  uri,
  quarterTurns,
  frame,
  editorWidth,
  corners,
  draggedIndex,
}: MagnifierProps): ReactNode {
  const width = frame.width * MAGNIFICATION;
  const height = frame.height * MAGNIFICATION;
  const corner = useDerivedValue(() => corners.get()[draggedIndex.get() ?? 0]);
  const magnifiedFrame = useDerivedValue(() => ({
    x: MAGNIFIER_RADIUS - corner.get().x * width,
    y: MAGNIFIER_RADIUS - corner.get().y * height,
    width,
    height,
  }));

  const magnifierStyle = useAnimatedStyle(() => {
    const { x, y } = getMagnifierCenter(toFramePoint(corner.get(), frame), editorWidth);
    return {
      opacity: draggedIndex.get() === null ? 0 : 1,
      transform: [{ translateX: x - MAGNIFIER_RADIUS }, { translateY: y - MAGNIFIER_RADIUS }],
    };
  });
  const photoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: magnifiedFrame.get().x }, { translateY: magnifiedFrame.get().y }],
  }));
  const outlineProps = useAnimatedProps(() => ({
    d: getOutlinePath(corners.get(), magnifiedFrame.get()),
  }));

  return (
    <Animated.View testID="magnifier" aria-hidden style={[styles.magnifier, magnifierStyle]}>
      <Animated.View style={[styles.photo, { width, height }, photoStyle]}>
        <RotatedPhoto uri={uri} quarterTurns={quarterTurns} frame={{ x: 0, y: 0, width, height }} />
      </Animated.View>
      <Svg
        width={MAGNIFIER_SIZE}
        height={MAGNIFIER_SIZE}
        fill="none"
        style={StyleSheet.absoluteFill}
      >
        <AnimatedPath animatedProps={outlineProps} stroke={FIXED_COLORS.accent} strokeWidth={2} />
        <Path d={CROSSHAIR_PATH} stroke={FIXED_COLORS.highlight} strokeWidth={1.5} />
        <Circle
          cx={MAGNIFIER_RADIUS}
          cy={MAGNIFIER_RADIUS}
          r={MAGNIFIER_RADIUS}
          stroke={FIXED_COLORS.onImage}
          strokeWidth={6}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    borderRadius: MAGNIFIER_RADIUS,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.imageCanvas,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
  photo: { position: 'absolute' },
});

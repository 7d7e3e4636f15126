import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Frame } from '@/common/geometry';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';

import { type Corners, FULL_FRAME_CORNERS, validateCorners } from '../../domain/corners';
import { getOutlinePath } from '../editorGeometry';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

const STROKE_PROPS = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round' } as const;

interface CropOutlineProps {
  corners: DerivedValue<Corners>;
  frame: Frame;
}

/** Dims the photo outside `corners`. The line turns red while the shape is invalid. */
export function CropOutline({ corners, frame }: CropOutlineProps): ReactNode {
  const errorColor = useTheme().variants.error.text;
  const scrimProps = useAnimatedProps(() => ({
    d: getOutlinePath(FULL_FRAME_CORNERS, frame) + getOutlinePath(corners.get(), frame),
  }));
  const outlineProps = useAnimatedProps(() => ({ d: getOutlinePath(corners.get(), frame) }));
  const errorProps = useAnimatedProps(() => ({
    d: getOutlinePath(corners.get(), frame),
    strokeOpacity: validateCorners(corners.get()) === null ? 0 : 1,
  }));
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <AnimatedPath animatedProps={scrimProps} fill={FIXED_COLORS.scrim} fillRule="evenodd" />
      <AnimatedPath animatedProps={outlineProps} stroke={FIXED_COLORS.accent} {...STROKE_PROPS} />
      <AnimatedPath animatedProps={errorProps} stroke={errorColor} {...STROKE_PROPS} />
    </Svg>
  );
}

import type { ReactNode } from 'react';
import { Circle, Defs, Ellipse, G, Line, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ILLUSTRATION_SIZE, ReceiptIllustration } from '@/components/ReceiptIllustration';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

import type { GuidelineName } from '../../domain/guidelineNames';

export const SCENE_SIZE = { width: 160, height: 120 };

interface SceneReceiptProps {
  centerX?: number;
  centerY?: number;
  scale?: number;
  rotationDegrees?: number;
}

export function SceneReceipt({
  centerX = 80,
  centerY = 60,
  scale = 0.35,
  rotationDegrees = 0,
}: SceneReceiptProps): ReactNode {
  const { width, height } = ILLUSTRATION_SIZE;
  return (
    <G transform={`translate(${centerX} ${centerY}) rotate(${rotationDegrees}) scale(${scale})`}>
      <G transform={`translate(${-width / 2} ${-height / 2})`}>
        <ReceiptIllustration />
      </G>
    </G>
  );
}

/** What each guideline warns against. */
export const BAD_SCENES: Record<GuidelineName, ReactNode> = {
  glare: (
    <>
      <Defs>
        <RadialGradient id="glare">
          <Stop offset={0.5} stopColor="#FFFFFF" />
          <Stop offset={1} stopColor="#FFFFFF" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <SceneReceipt />
      <Ellipse cx={90} cy={66} rx={52} ry={46} fill="url(#glare)" />
    </>
  ),
  background: (
    <>
      <Rect {...SCENE_SIZE} fill="#F1EFE8" />
      <SceneReceipt />
    </>
  ),
  clutter: (
    <>
      <SceneReceipt centerX={158} centerY={92} rotationDegrees={18} />
      <SceneReceipt centerX={72} />
      <Line
        x1={124}
        y1={16}
        x2={80}
        y2={100}
        stroke={FIXED_COLORS.accent}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Circle cx={42} cy={90} r={14} fill="#D9B25F" stroke="#B88F3A" strokeWidth={2} />
    </>
  ),
  framing: <SceneReceipt centerX={132} centerY={78} scale={0.42} rotationDegrees={10} />,
  distance: <SceneReceipt scale={0.11} />,
};

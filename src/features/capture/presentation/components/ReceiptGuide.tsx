import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/tokens';

const BRACKET_SIZE = 48;
const BRACKET_PATH = 'M2 46V18A16 16 0 0 1 18 2H46';
/** Clockwise from the top left. The offset centres the stroke on the edge of the guide. */
const BRACKET_POSITIONS = [
  { top: -2, left: -2 },
  { top: -2, right: -2 },
  { bottom: -2, right: -2 },
  { bottom: -2, left: -2 },
];

/** A receipt-shaped frame. Its shadow dims the camera image around it. */
export function ReceiptGuide(): ReactNode {
  const window = useWindowDimensions();
  const width = Math.min(window.width * 0.74, window.height * 0.42);
  const boxShadow = `0 0 0 ${Math.max(window.width, window.height)}px rgba(0, 0, 0, 0.35)`;
  return (
    <View testID="receipt-guide" style={[styles.guide, { width, boxShadow }]}>
      {BRACKET_POSITIONS.map((position, index) => (
        <View
          key={index}
          aria-hidden
          style={[styles.bracket, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
        >
          <Svg width={BRACKET_SIZE} height={BRACKET_SIZE} fill="none">
            <Path
              d={BRACKET_PATH}
              stroke={FIXED_COLORS.onImage}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, borderRadius: RADIUS.card, pointerEvents: 'none' },
  bracket: { position: 'absolute' },
});

import type { ReactNode } from 'react';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { ReceiptIllustration } from '@/components/ReceiptIllustration';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

const MARKS = [
  { field: 'payee', x: 47, y: 20, width: 106, height: 25, color: FIXED_COLORS.highlight },
  { field: 'date', x: 11, y: 87, width: 78, height: 19, color: FIXED_COLORS.accent },
  { field: 'amount', x: 127, y: 191, width: 62, height: 23, color: FIXED_COLORS.accent },
] as const;

const TAG_SIZE = { width: 42, height: 14 };

/** A receipt whose three fields are marked as they are on the Read screen. */
export function SignInIllustration(): ReactNode {
  const { t } = useTranslation();
  return (
    <Svg width="100%" height="100%" viewBox="-24 -12 248 293" preserveAspectRatio="xMidYMax meet">
      <G transform="rotate(-5 100 145)" fontFamily="sans-serif" fontSize={9}>
        <ReceiptIllustration />
        {MARKS.map(({ field, color, x, y, ...size }) => (
          <G key={field} transform={`translate(${x} ${y})`}>
            <Rect
              {...size}
              rx={5}
              fill={color}
              fillOpacity={0.14}
              stroke={color}
              strokeWidth={1.6}
            />
            <Rect {...TAG_SIZE} y={-TAG_SIZE.height} rx={4} fill={color} />
            <Text
              x={TAG_SIZE.width / 2}
              y={-3.5}
              textAnchor="middle"
              fontWeight="700"
              fill={FIXED_COLORS.imageCanvas}
            >
              {t(`common.fields.${field}`)}
            </Text>
          </G>
        ))}
      </G>
    </Svg>
  );
}

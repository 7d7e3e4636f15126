import type { ReactNode } from 'react';
import { G, Line, Rect, Text } from 'react-native-svg';

export const ILLUSTRATION_SIZE = { width: 200, height: 290 };

const INK_COLOR = '#2B2B2B';
const LEFT = 16;
const RIGHT = ILLUSTRATION_SIZE.width - LEFT;
const SEPARATOR_YS = [110, 172, 256];

const CENTERED_LINES = [
  { y: 38, text: 'あおば文具店', fontSize: 16, fontWeight: '700' },
  { y: 56, text: '若葉市中央1-2-3', fontSize: 9 },
  { y: 78, text: '領　収　書', fontSize: 11 },
  { y: 274, text: 'ありがとうございました', fontSize: 9 },
];

const ROWS = [
  { y: 100, label: '令和9年1月8日', value: '14:32' },
  { y: 128, label: 'コピー用紙 A4', value: '¥680' },
  { y: 144, label: 'クリアファイル', value: '¥380' },
  { y: 160, label: 'ボールペン', value: '¥220' },
  { y: 208, label: '合 計', value: '¥1,280', fontSize: 15, fontWeight: '700' },
  { y: 230, label: 'お預り', value: '¥2,000' },
  { y: 245, label: 'お釣り', value: '¥720' },
];

/** A fictional receipt, as an SVG group of `ILLUSTRATION_SIZE` with its origin at the top left. */
export function ReceiptIllustration(): ReactNode {
  return (
    <G fill={INK_COLOR} fontFamily="sans-serif" fontSize={10}>
      <Rect {...ILLUSTRATION_SIZE} fill="#FBFAF6" />
      {CENTERED_LINES.map(({ text, ...textProps }) => (
        <Text key={text} x={ILLUSTRATION_SIZE.width / 2} textAnchor="middle" {...textProps}>
          {text}
        </Text>
      ))}
      {ROWS.map(({ label, value, ...textProps }) => (
        <G key={label}>
          <Text x={LEFT} {...textProps}>
            {label}
          </Text>
          <Text x={RIGHT} textAnchor="end" {...textProps}>
            {value}
          </Text>
        </G>
      ))}
      {SEPARATOR_YS.map((y) => (
        <Line
          key={y}
          x1={LEFT}
          x2={RIGHT}
          y1={y}
          y2={y}
          stroke={INK_COLOR}
          strokeWidth={0.6}
          strokeDasharray="3 2"
        />
      ))}
    </G>
  );
}

import type { Size } from '@/common/geometry';
import type { FieldName } from '@/features/receipts/domain/receipt';
import { formatEraYear, formatYen } from '@/features/receipts/presentation/formatters';

interface PaperText {
  text: string;
  /** The anchor that `align` refers to; `y` is the middle of the line. */
  x: number;
  y: number;
  align: 'left' | 'center' | 'right';
  fontSize: number;
  field?: FieldName;
}

/** The print on a fictional receipt, in arbitrary units. */
export interface Paper extends Size {
  amountYen: number;
  payee: string;
  texts: PaperText[];
  ruleOffsets: number[];
}

type Cell = string | [text: string, field: FieldName];
type Row = 'rule' | ({ fontSize?: number } & Partial<Record<PaperText['align'], Cell>>);

export const BODY_FONT_SIZE = 24;
const LINE_HEIGHT = 1.6;
const MARGIN = 36;

function layOutRows(width: number, rows: Row[]): Omit<Paper, 'amountYen' | 'payee'> {
  const anchors = { left: MARGIN, center: width / 2, right: width - MARGIN };
  const texts: PaperText[] = [];
  const ruleOffsets: number[] = [];
  let top = MARGIN;
  for (const row of rows) {
    if (row === 'rule') {
      ruleOffsets.push(top + BODY_FONT_SIZE / 2);
      top += BODY_FONT_SIZE;
      continue;
    }
    const fontSize = row.fontSize ?? BODY_FONT_SIZE;
    const y = top + (fontSize * LINE_HEIGHT) / 2;
    for (const align of ['left', 'center', 'right'] as const) {
      const cell = row[align];
      if (cell === undefined) continue;
      const [text, field] = typeof cell === 'string' ? [cell] : cell;
      texts.push({ text, x: anchors[align], y, align, fontSize, field });
    }
    top += fontSize * LINE_HEIGHT;
  }
  return { width, height: Math.round(top + 2 * MARGIN), texts, ruleOffsets };
}

function formatEraDate(date: string): string {
  const [, month, day] = date.split('-').map(Number);
  return `${formatEraYear(date, 'ja')}${month}月${day}日`;
}

export function createStationeryPaper(date: string): Paper {
  const payee = 'あおば文具店';
  const layout = layOutRows(480, [
    { center: [payee, 'payee'], fontSize: 40 },
    { center: '若葉市中央1-2-3' },
    { center: '領 収 書', fontSize: 28 },
    { left: [formatEraDate(date), 'date'], right: '14:32' },
    'rule',
    { left: 'コピー用紙 A4', right: '¥680' },
    { left: 'クリアファイル', right: '¥380' },
    { left: 'ボールペン', right: '¥220' },
    'rule',
    { left: '(内消費税等 ¥116)' },
    { left: '合 計', right: ['¥1,280', 'amount'], fontSize: 34 },
    { left: 'お預り', right: '¥2,000' },
    { left: 'お釣り', right: '¥720' },
    'rule',
    { center: 'ありがとうございました' },
  ]);
  return { ...layout, amountYen: 1280, payee };
}

export function createLongPaper(date: string): Paper {
  const payee = 'こもれび事務用品';
  const items = ['封筒', '付箋', 'ノート', '画用紙', 'テープ', 'ファイル', 'マーカー', 'ラベル']
    .flatMap((name) => ['白', '青', '緑', '黄'].map((color) => `${name} ${color}`))
    .map((name, index) => ({ name, priceYen: 110 * (1 + (index % 5)) }));
  const amountYen = items.reduce((sum, { priceYen }) => sum + priceYen, 0);
  const layout = layOutRows(440, [
    { center: [payee, 'payee'], fontSize: 38 },
    { center: '若葉市本町4-5-6' },
    { center: '登録番号 T3987654321098' },
    { left: [date.replaceAll('-', '/'), 'date'], right: '10:05' },
    'rule',
    ...items.map(({ name, priceYen }) => ({ left: name, right: formatYen(priceYen) })),
    'rule',
    { left: '小 計', right: formatYen(amountYen) },
    { left: '合 計', right: [formatYen(amountYen), 'amount'], fontSize: 34 },
    { left: 'お預り', right: formatYen(11_000) },
    { left: 'お釣り', right: formatYen(11_000 - amountYen) },
  ]);
  return { ...layout, amountYen, payee };
}

export function createLandscapePaper(date: string): Paper {
  const payee = '株式会社みなも印刷';
  const layout = layOutRows(860, [
    { center: '領 収 書', fontSize: 48 },
    { left: '山田 花子 様', right: [formatEraDate(date), 'date'], fontSize: 28 },
    'rule',
    { center: ['金38,500円也', 'amount'], fontSize: 54 },
    'rule',
    { center: '但し 市政報告の印刷代として' },
    { center: '上記正に領収いたしました' },
    { left: '税抜金額 ¥35,000' },
    { left: '消費税等 ¥3,500', right: '若葉市港町7-8-9' },
    { right: [payee, 'payee'], fontSize: 34 },
  ]);
  return { ...layout, amountYen: 38_500, payee };
}

export function createTaxiPaper(date: string): Paper {
  const payee = 'つきかげ交通株式会社';
  const layout = layOutRows(420, [
    { center: '領 収 書', fontSize: 40 },
    { left: [date.replace(/(\d+)-(\d+)-(\d+)/, '$1年$2月$3日'), 'date'], right: '18:47' },
    { left: '車両番号', right: '0412' },
    'rule',
    { left: '運賃', right: '2,100円' },
    { left: '迎車料金', right: '300円' },
    { left: '合計', right: ['2,400円', 'amount'], fontSize: 34 },
    'rule',
    { center: 'ご乗車ありがとうございます' },
    { center: [payee, 'payee'], fontSize: 30 },
    { center: '若葉市駅前2-4-1' },
  ]);
  return { ...layout, amountYen: 2400, payee };
}

export const KANJI_NUMERALS = '〇零一壱二弐三参四五伍六七八九十拾百佰千阡仟万萬';
const CANONICAL_FORMS = '001122334556789十十百百千千千万万';
const UNITS = [
  { symbol: '万', value: 10_000 },
  { symbol: '千', value: 1000 },
  { symbol: '百', value: 100 },
  { symbol: '十', value: 10 },
];

/**
 * Returns the value of 1280, 二〇二四, 参千弐百 or 3万5千, or null if the units are out of order.
 * `text` is one or more ASCII digits and `KANJI_NUMERALS`.
 */
export function parseNumeral(text: string): number | null {
  const numeral = text.replace(/\D/g, (kanji) => CANONICAL_FORMS[KANJI_NUMERALS.indexOf(kanji)]);
  const unit = UNITS.find(({ symbol }) => numeral.includes(symbol));
  if (!unit) return Number(numeral);

  const unitIndex = numeral.indexOf(unit.symbol);
  const multiplier = parseNumeral(numeral.slice(0, unitIndex) || '1');
  const remainder = parseNumeral(numeral.slice(unitIndex + 1) || '0');
  if (multiplier === null || remainder === null) return null;
  return Math.max(multiplier, remainder) < unit.value ? multiplier * unit.value + remainder : null;
}

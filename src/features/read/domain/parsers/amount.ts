import { KANJI_NUMERALS, parseNumeral } from './numerals';
import type { ParseResult } from './parseResult';

const MIN_AMOUNT_YEN = 1;
export const MAX_AMOUNT_YEN = 9_999_999;

// Yen have no fraction, so a period before exactly three digits separates thousands.
const THOUSANDS_SEPARATOR = /[,、]|(?<=\d)\.(?=\d{3}(?!\d))/g;
const AMOUNT = new RegExp(
  String.raw`^金?[¥\\]?([\d${KANJI_NUMERALS}]{1,20})(?:\.00?)?[円圓]?也?[-.ー‐–—―−※*]*$`,
);

/** Parses a whole amount in yen: ¥1,280-, 1,280円, 金参千弐百円也. */
export function parseAmountYen(text: string): ParseResult<number> {
  const compactText = text.normalize('NFKC').replace(/\s/g, '');
  if (compactText === '') return { value: null, error: 'amountMissing' };

  const match = AMOUNT.exec(compactText.replace(THOUSANDS_SEPARATOR, ''));
  const amountYen = match && parseNumeral(match[1]);
  if (amountYen === null) return { value: null, error: 'amountInvalid' };
  if (amountYen < MIN_AMOUNT_YEN || amountYen > MAX_AMOUNT_YEN) {
    return { value: null, error: 'amountOutOfRange' };
  }
  return { value: amountYen };
}

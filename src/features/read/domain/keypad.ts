import { MAX_AMOUNT_YEN, parseAmountYen } from './parsers/amount';

export type KeypadKey = `${number}` | 'backspace' | 'clear';

/** Returns the digits after `key`. A digit that would exceed `MAX_AMOUNT_YEN` is ignored. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  const digits = parseAmountYen(text).value?.toString() ?? '';
  if (key === 'clear') return '';
  if (key === 'backspace') return digits.slice(0, -1);
  const nextDigits = (digits + key).replace(/^0+/, '');
  return Number(nextDigits) > MAX_AMOUNT_YEN ? digits : nextDigits;
}

import type { ParseResult } from './parseResult';

const MAX_PAYEE_LENGTH = 100;

/** Only trims: NFKC would rewrite ㈱ and some variant kanji of surnames. */
export function parsePayee(text: string): ParseResult<string> {
  const payee = text.trim();
  if (payee === '') return { value: null, error: 'payeeMissing' };
  if (Array.from(payee).length > MAX_PAYEE_LENGTH) return { value: null, error: 'payeeTooLong' };
  return { value: payee };
}

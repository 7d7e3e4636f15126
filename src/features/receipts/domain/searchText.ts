const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
/** Keeps a long pasted text within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 50;

/**
 * Folds width, case, kana script, dashes and white space. The result is stored in
 * `receipts.search_text`, so a change to this function needs a migration of that column.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/[ー‐–—―−]/g, '-')
    .replace(/\s/g, '');
}

/** Returns the digits of a search text such as "¥1,280", or `null` if it is not an amount. */
export function getAmountDigits(text: string): string | null {
  const digits = normalizeSearchText(text).replace(/[¥\\円,、]|-$/g, '');
  return /^\d+$/.test(digits) ? digits : null;
}

/** Splits `text` into normalised terms at white space. An amount such as "¥ 1,280" is one term. */
export function splitSearchTerms(text: string): string[] {
  const terms = getAmountDigits(text) === null ? text.split(/\s+/) : [text];
  return terms
    .map(normalizeSearchText)
    .filter((term) => term !== '')
    .slice(0, MAX_TERM_COUNT);
}

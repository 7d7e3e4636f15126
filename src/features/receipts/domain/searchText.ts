const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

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
  const digits = normalizeSearchText(text).replace(/[¥\\円,、]/g, '');
  return /^\d+$/.test(digits) ? digits : null;
}

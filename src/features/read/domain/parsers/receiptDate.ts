import dayjs from 'dayjs';

import { JAPANESE_ERAS, type JapaneseEra } from '@/features/receipts/domain/japaneseEra';

import { KANJI_NUMERALS, parseNumeral } from './numerals';
import type { ParseResult } from './parseResult';

// Older eras ended too long ago to appear on a receipt.
const RECENT_ERAS = JAPANESE_ERAS.slice(0, 2);
const ERAS_BY_PREFIX = new Map(
  RECENT_ERAS.flatMap((era) => [
    [era.name, era],
    [era.romanizedName[0], era],
  ]),
);
/** 29 February without a year can lie this many years back. */
const MAX_LEAP_YEAR_GAP = 8;

const KANJI_NUMERAL = new RegExp(`[${KANJI_NUMERALS}]{1,4}`, 'g');
const EIGHT_DIGITS = /^(\d{4})(\d{2})(\d{2})(?!\d)/;

const SEPARATORS = String.raw`\s./・ー‐–−-`;
const ERA = String.raw`(${Array.from(ERAS_BY_PREFIX.keys()).join('|')})[\s.]*`;
const YEAR = String.raw`(?:${ERA}|['’])?((?:19|20)\d{2}|\d{1,2})[年${SEPARATORS}]+`;
const MONTH_AND_DAY = String.raw`(\d{1,2})[月${SEPARATORS}]+(\d{1,2})(?!\d)(?:\s*日)?`;
const WEEKDAY = String.raw`\s*\(?[月火水木金土日](?:曜日?)?\)?`;
const TIME = String.raw`\s*\d{1,2}[:時][\d:分秒]*`;
const DATE = new RegExp(`^(?:${YEAR})?${MONTH_AND_DAY}(?:${WEEKDAY})?(?:${TIME})?$`);

/**
 * Parses 2024/05/12, 令和6年5月12日, R6.5.12 or 12/24 to YYYY-MM-DD, ignoring a trailing weekday
 * and time. A short year is 20xx or of the current era, whichever is nearer to `today`. A missing
 * year gives the latest date that is not after `today`.
 */
export function parseReceiptDate(text: string, today: string): ParseResult<string> {
  if (text.trim() === '') return { value: null, error: 'dateMissing' };
  const match = DATE.exec(normalizeDateText(text));
  if (!match) return { value: null, error: 'dateInvalid' };

  const [, eraPrefix, yearText, month, day] = match;
  const years = yearText
    ? listPossibleYears(Number(yearText), ERAS_BY_PREFIX.get(eraPrefix))
    : listRecentYears(today);
  const [nearestDate] = years
    .map((year) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .filter((date) => isCalendarDate(date) && (yearText || date <= today))
    .sort((first, second) => countDaysBetween(first, today) - countDaysBetween(second, today));
  return nearestDate ? { value: nearestDate } : { value: null, error: 'dateNonexistent' };
}

function normalizeDateText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/元/g, '1')
    .replace(KANJI_NUMERAL, (numeral) => String(parseNumeral(numeral) ?? 0))
    .replace(EIGHT_DIGITS, '$1/$2/$3');
}

function listPossibleYears(year: number, era: JapaneseEra | undefined): number[] {
  const isEraYear = year >= 1 && year <= 99;
  if (era) return isEraYear ? [toGregorianYear(era, year)] : [];
  if (year > 99) return [year];
  return isEraYear ? [2000 + year, toGregorianYear(RECENT_ERAS[0], year)] : [2000];
}

function listRecentYears(today: string): number[] {
  return Array.from({ length: MAX_LEAP_YEAR_GAP + 1 }, (_, age) => dayjs(today).year() - age);
}

function toGregorianYear(era: JapaneseEra, eraYear: number): number {
  return dayjs(era.startDate).year() + eraYear - 1;
}

/** dayjs carries an overflow into the next month, so 31 April does not survive a round trip. */
function isCalendarDate(date: string): boolean {
  return dayjs(date).format('YYYY-MM-DD') === date;
}

function countDaysBetween(first: string, second: string): number {
  return Math.abs(dayjs(first).diff(second, 'day'));
}

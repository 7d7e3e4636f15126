import dayjs from 'dayjs';
import 'dayjs/locale/ja';

import type { Language } from '@/infrastructure/localization/translator';

import { findEraYear } from '../domain/japaneseEra';

const DATE_FORMATS = {
  date: { ja: 'YYYY年M月D日', en: 'MMM D, YYYY' },
  dateWithWeekday: { ja: 'YYYY年M月D日(dd)', en: 'ddd, MMM D, YYYY' },
  dayWithWeekday: { ja: 'M月D日(dd)', en: 'ddd, MMM D' },
  month: { ja: 'YYYY年M月', en: 'MMMM YYYY' },
  dayAndTime: { ja: 'M/D H:mm', en: 'MMM D, H:mm' },
} as const;

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

export function formatYen(amountYen: number): string {
  return `¥${String(amountYen).replace(THOUSANDS_BOUNDARY, ',')}`;
}

/** Formats a YYYY-MM-DD date, or an ISO timestamp in the device's time zone. */
export function formatDate(
  date: string,
  format: keyof typeof DATE_FORMATS,
  language: Language,
): string {
  return dayjs(date).locale(language).format(DATE_FORMATS[format][language]);
}

/** Returns 令和9年 or Reiwa 9, or null when `date` precedes the era table. */
export function formatEraYear(date: string, language: Language): string | null {
  const eraYear = findEraYear(date);
  if (eraYear === null) return null;
  const { era, year } = eraYear;
  return language === 'ja'
    ? `${era.name}${year === 1 ? '元' : year}年`
    : `${era.romanizedName} ${year}`;
}

/** Returns 2027年(令和9年)1月8日 金曜日 or Friday, January 8, 2027 (Reiwa 9). */
export function formatFullDate(date: string, language: Language): string {
  const eraYear = formatEraYear(date, language);
  const era = eraYear === null ? '' : `[(${eraYear})]`;
  const format = language === 'ja' ? `YYYY年${era}M月D日 dddd` : `dddd, MMMM D, YYYY ${era}`;
  return dayjs(date).locale(language).format(format).trim();
}

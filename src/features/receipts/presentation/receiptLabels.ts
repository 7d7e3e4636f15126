import dayjs from 'dayjs';

import type { Language, Translate } from '@/infrastructure/localization/translator';

import { formatDate, formatEraYear, formatYen } from './formatters';
import type { Period } from '../domain/period';
import type { ReceiptTotals } from '../domain/receiptFilter';

/** A fiscal year takes the era in effect at the end of December: 2019 is 令和元年度. */
export function formatFiscalEraYear(fiscalYear: number, language: Language): string | null {
  return formatEraYear(`${fiscalYear}-12-31`, language);
}

export function formatPeriod(period: Period | null, language: Language, t: Translate): string {
  if (period === null) return t('receipts.period.all');
  if (period.kind === 'month') return formatDate(`${period.month}-01`, 'month', language);
  const eraYear = formatFiscalEraYear(period.fiscalYear, language);
  return eraYear === null
    ? t('receipts.period.fiscalYearWithoutEra', { year: period.fiscalYear })
    : t('receipts.period.fiscalYear', { year: period.fiscalYear, eraYear });
}

export function formatTotals({ count, totalYen }: ReceiptTotals, t: Translate): string {
  return t('receipts.totals', { count, total: formatYen(totalYen) });
}

/** Omits the year from a date in the current calendar year. */
export function formatListDate(date: string, language: Language): string {
  const isCurrentYear = dayjs().isSame(date, 'year');
  return formatDate(date, isCurrentYear ? 'dayWithWeekday' : 'dateWithWeekday', language);
}

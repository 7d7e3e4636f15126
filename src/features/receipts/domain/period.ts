import type { ReceiptTotals } from './receiptFilter';

/** `month` is `YYYY-MM`. A fiscal year is named after the calendar year of its April. */
export type Period = { kind: 'month'; month: string } | { kind: 'fiscalYear'; fiscalYear: number };

export interface MonthTotals extends ReceiptTotals {
  month: string;
}

export interface FiscalYearTotals extends ReceiptTotals {
  fiscalYear: number;
  months: MonthTotals[];
}

const FIRST_FISCAL_MONTH = 4;

/** `date` is `YYYY-MM` or `YYYY-MM-DD`. */
export function getFiscalYear(date: string): number {
  const [year, month] = date.split('-').map(Number);
  return month >= FIRST_FISCAL_MONTH ? year : year - 1;
}

/** Inclusive bounds for string comparison, in which day 31 ends a month of any length. */
export function getDateBounds(period: Period): [string, string] {
  return period.kind === 'month'
    ? [`${period.month}-01`, `${period.month}-31`]
    : [`${period.fiscalYear}-04-01`, `${period.fiscalYear + 1}-03-31`];
}

/** Keeps the order of `months`. */
export function groupMonthsByFiscalYear(months: MonthTotals[]): FiscalYearTotals[] {
  const fiscalYears = new Set(months.map(({ month }) => getFiscalYear(month)));
  return [...fiscalYears].map((fiscalYear) => {
    const yearMonths = months.filter(({ month }) => getFiscalYear(month) === fiscalYear);
    return {
      fiscalYear,
      months: yearMonths,
      count: yearMonths.reduce((sum, { count }) => sum + count, 0),
      totalYen: yearMonths.reduce((sum, { totalYen }) => sum + totalYen, 0),
    };
  });
}

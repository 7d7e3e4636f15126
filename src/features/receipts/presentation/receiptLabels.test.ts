import { createTranslator } from '@/infrastructure/localization/translator';

import { formatListDate, formatPeriod } from './receiptLabels';

afterEach(() => jest.useRealTimers());

test.each([
  [2026, '2026年度(令和8年度)'],
  [2019, '2019年度(令和元年度)'],
  [2018, '2018年度(平成30年度)'],
  [1900, '1900年度'],
])('names the fiscal year %d as %s', (fiscalYear, expectedLabel) => {
  const label = formatPeriod({ kind: 'fiscalYear', fiscalYear }, 'ja', createTranslator('ja'));

  expect(label).toBe(expectedLabel);
});

test.each([
  ['2027-01-01', '1月1日(金)'],
  ['2026-12-31', '2026年12月31日(木)'],
])('formats %s as %s in January 2027', (date, expectedLabel) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8) });

  expect(formatListDate(date, 'ja')).toBe(expectedLabel);
});

import dayjs from 'dayjs';
import * as fc from 'fast-check';

import { parseReceiptDate } from './receiptDate';
import cases from '../../../../../fixtures/parser-cases.json';
import { toFullWidth } from '../../testing/toFullWidth';

fc.configureGlobal({ seed: 1 });

const { today } = cases;

function generatePastDates(maxAgeDays: number) {
  return fc.nat(maxAgeDays).map((ageDays) => dayjs(today).subtract(ageDays, 'day'));
}

test.each(cases.date)('parses "$text" as $expected', ({ text, expected }) => {
  expect(parseReceiptDate(text, today).value).toBe(expected);
});

test.each<[string, (date: dayjs.Dayjs) => string]>([
  ['with slashes', (date) => date.format('YYYY/M/D')],
  ['as eight digits', (date) => date.format('YYYYMMDD')],
  ['with a two-digit year', (date) => date.format('YY.MM.DD')],
  ['in full width with a time', (date) => toFullWidth(date.format('YYYY年M月D日 14:32'))],
  ['with the era name', (date) => `令和${date.year() - 2018}年${date.format('M月D日')}`],
  ['with the era initial', (date) => `R${date.year() - 2018}.${date.format('M.D')}`],
  ['with a bare era year', (date) => `${date.year() - 2018}年${date.format('M月D日')}`],
])('parses any date of the last five years written %s', (_form, formatDate) => {
  fc.assert(
    fc.property(generatePastDates(5 * 365), (date) => {
      expect(parseReceiptDate(formatDate(date), today).value).toBe(date.format('YYYY-MM-DD'));
    }),
  );
});

test('completes a missing year to the latest date that is not in the future', () => {
  fc.assert(
    fc.property(generatePastDates(364), (date) => {
      expect(parseReceiptDate(date.format('M/D'), today).value).toBe(date.format('YYYY-MM-DD'));
    }),
  );
});

test('accepts exactly the dates of the calendar', () => {
  const years = fc.integer({ min: 1900, max: 2099 });
  fc.assert(
    fc.property(years, fc.nat(14), fc.nat(33), (year, month, day) => {
      const isInCalendar = new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
      expect(parseReceiptDate(`${year}/${month}/${day}`, today).value !== null).toBe(isInCalendar);
    }),
  );
});

test.each([
  ['　', 'dateMissing'],
  ['きのう', 'dateInvalid'],
  ['2025/02/29', 'dateNonexistent'],
])('rejects "%s" with %s', (text, error) => {
  expect(parseReceiptDate(text, today).error).toBe(error);
});

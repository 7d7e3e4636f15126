import { formatDate, formatEraYear, formatFullDate, formatYen } from './formatters';

test.each([
  [0, '¥0'],
  [600, '¥600'],
  [1280, '¥1,280'],
  [9999999, '¥9,999,999'],
])('formatYen(%d) returns %s', (amountYen, expected) => {
  expect(formatYen(amountYen)).toBe(expected);
});

test.each([
  ['2027-01-08', '令和9年'],
  ['2019-05-01', '令和元年'],
  ['2019-04-30', '平成31年'],
  ['1900-01-01', null],
])('formatEraYear(%s) returns %s', (date, expected) => {
  expect(formatEraYear(date, 'ja')).toBe(expected);
});

test.each([
  ['ja', '2027年(令和9年)1月8日 金曜日'],
  ['en', 'Friday, January 8, 2027 (Reiwa 9)'],
])('formatFullDate puts the era beside the year in %s', (language, expected) => {
  expect(formatFullDate('2027-01-08', language)).toBe(expected);
});

test('formatDate abbreviates the Japanese weekday', () => {
  expect(formatDate('2027-01-08', 'dayWithWeekday', 'ja')).toBe('1月8日(金)');
});

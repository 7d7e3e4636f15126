import * as fc from 'fast-check';

import { MAX_AMOUNT_YEN, parseAmountYen } from './amount';
import cases from '../../../../../fixtures/parser-cases.json';
import { toFullWidth } from '../../testing/toFullWidth';

fc.configureGlobal({ seed: 1 });

const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_YEN });

function formatKanjiGroup(value: number) {
  const units = ['千', '百', '拾', ''];
  return [...String(value).padStart(4, '0')]
    .map((digit, index) => (digit === '0' ? '' : '零壱弐参四伍六七八九'[+digit] + units[index]))
    .join('');
}

function formatKanjiAmount(amountYen: number) {
  const highGroup = formatKanjiGroup(Math.floor(amountYen / 10_000));
  return `金${highGroup && `${highGroup}萬`}${formatKanjiGroup(amountYen % 10_000)}円也`;
}

test.each(cases.amount)('parses "$text" as $expected', ({ text, expected }) => {
  expect(parseAmountYen(text).value).toBe(expected);
});

test.each<[string, (amountYen: number) => string]>([
  ['with a yen sign and commas', (amountYen) => `¥${amountYen.toLocaleString('en-US')}-`],
  ['with periods', (amountYen) => amountYen.toLocaleString('de-DE')],
  ['in full width', (amountYen) => toFullWidth(`${amountYen.toLocaleString('en-US')}円`)],
  ['in formal kanji', formatKanjiAmount],
])('parses any amount written %s', (_form, formatAmount) => {
  fc.assert(
    fc.property(amounts, (amountYen) => {
      expect(parseAmountYen(formatAmount(amountYen)).value).toBe(amountYen);
    }),
  );
});

test('returns only integers within the limits', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0019９〇五十百千万,.¥円- ') });
  fc.assert(
    fc.property(texts, (text) => {
      const { value } = parseAmountYen(text);
      fc.pre(value !== null);
      expect(String(value)).toMatch(/^[1-9]\d{0,6}$/);
    }),
  );
});

test.each([
  ['　', 'amountMissing'],
  ['12.5', 'amountInvalid'],
  ['0', 'amountOutOfRange'],
  ['10,000,000', 'amountOutOfRange'],
])('rejects "%s" with %s', (text, error) => {
  expect(parseAmountYen(text).error).toBe(error);
});

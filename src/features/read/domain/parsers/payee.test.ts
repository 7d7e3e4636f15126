import * as fc from 'fast-check';

import { parsePayee } from './payee';
import cases from '../../../../../fixtures/parser-cases.json';

test.each(cases.payee)('parses shared case $#', ({ text, expected }) => {
  expect(parsePayee(text).value).toBe(expected);
});

test('changes nothing inside a name of up to 100 code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 98, size: 'max' }), (middle) => {
      expect(parsePayee(`　若${middle}店 `).value).toBe(`若${middle}店`);
    }),
    { seed: 1 },
  );
});

test('rejects a blank name as missing', () => {
  expect(parsePayee('　').error).toBe('payeeMissing');
});

test('rejects a name of 101 characters as too long', () => {
  expect(parsePayee('あ'.repeat(101)).error).toBe('payeeTooLong');
});

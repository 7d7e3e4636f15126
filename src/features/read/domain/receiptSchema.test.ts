import { createReceiptSchema } from './receiptSchema';

const schema = createReceiptSchema('2024-06-01');
const TEXTS = { amount: '￥１，２８０', date: '令和6年5月12日', payee: ' 𠮷田商店 ' };

test('converts the texts to receipt values', () => {
  expect(schema.parse(TEXTS)).toEqual({
    amountYen: 1280,
    receiptDate: '2024-05-12',
    payee: '𠮷田商店',
  });
});

test('reports the cause for every invalid row', () => {
  expect(schema.safeParse({ amount: '0', date: '2/30', payee: '' }).error?.issues).toMatchObject([
    { path: ['amount'], message: 'amountOutOfRange' },
    { path: ['date'], message: 'dateNonexistent' },
    { path: ['payee'], message: 'payeeMissing' },
  ]);
});

test.each([
  ['NUL', 'あおば\0'],
  ['a lone surrogate', 'あおば\uD842'],
])('rejects a payee with %s', (_character, payee) => {
  expect(schema.safeParse({ ...TEXTS, payee }).error?.issues).toMatchObject([
    { message: 'payeeInvalid' },
  ]);
});

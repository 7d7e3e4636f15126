import { z } from 'zod';

import type { ReceiptValues } from '@/features/receipts/domain/receipt';

import type { FieldTexts } from './fields';
import { parseAmountYen } from './parsers/amount';
import type { ParseError, ParseResult } from './parsers/parseResult';
import { parsePayee } from './parsers/payee';
import { parseReceiptDate } from './parsers/receiptDate';

/** The `message` of each issue. The row translates it. */
export type ValidationError = ParseError | 'payeeInvalid';

/** The server refuses NUL and lone surrogates, which pasted text can contain. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

function unwrapResult<Value>(result: ParseResult<Value>, context: z.RefinementCtx): Value {
  if (result.error === undefined) return result.value;
  context.addIssue(result.error);
  return z.NEVER;
}

export function createReceiptSchema(today: string): z.ZodType<ReceiptValues, FieldTexts> {
  return z
    .object({
      amount: z.string().transform((text, context) => unwrapResult(parseAmountYen(text), context)),
      date: z
        .string()
        .transform((text, context) => unwrapResult(parseReceiptDate(text, today), context)),
      payee: z
        .string()
        .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'payeeInvalid')
        .transform((text, context) => unwrapResult(parsePayee(text), context)),
    })
    .transform(({ amount, date, payee }) => ({ amountYen: amount, receiptDate: date, payee }));
}

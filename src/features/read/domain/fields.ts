import type {
  DraftValues,
  FieldName,
  FieldRead,
  Receipt,
} from '@/features/receipts/domain/receipt';
import type { FieldEdit } from '@/features/receipts/domain/receiptEdits';

import { parseAmountYen } from './parsers/amount';
import { parsePayee } from './parsers/payee';
import { parseReceiptDate } from './parsers/receiptDate';

/** In the order of the rows. */
export const FIELD_NAMES = ['amount', 'date', 'payee'] as const satisfies FieldName[];

/** The text of each row, whether it was typed, picked or read. */
export type FieldTexts = Record<FieldName, string>;

/** A stored value takes precedence over its typed text, because 12/24 later parses to another year. */
export function getFieldTexts(receipt: Receipt): FieldTexts {
  const { amountYen, receiptDate, payee, typedTexts } = receipt;
  return {
    amount: amountYen?.toString() ?? typedTexts.amount ?? '',
    date: receiptDate ?? typedTexts.date ?? '',
    payee: payee ?? typedTexts.payee ?? '',
  };
}

export function parseFieldTexts(texts: FieldTexts, today: string): DraftValues {
  return {
    amountYen: parseAmountYen(texts.amount).value,
    receiptDate: parseReceiptDate(texts.date, today).value,
    payee: parsePayee(texts.payee).value,
  };
}

export function findFieldRead(receipt: Receipt, field: FieldName): FieldRead | null {
  return receipt.fieldReads.find((fieldRead) => fieldRead.field === field) ?? null;
}

/** Parses `text`, and records in `fieldRead` whether the value still is the one that was read. */
export function createFieldEdit(
  field: FieldName,
  text: string,
  fieldRead: FieldRead | null,
  today: string,
): FieldEdit {
  const parsedField =
    field === 'amount'
      ? { field, value: parseAmountYen(text).value }
      : {
          field,
          value: (field === 'date' ? parseReceiptDate(text, today) : parsePayee(text)).value,
        };
  const userEdited = fieldRead?.parsedValue !== parsedField.value?.toString();
  return {
    ...parsedField,
    typedText: parsedField.value === null ? text.trim() : null,
    fieldRead: fieldRead && text !== '' ? { ...fieldRead, userEdited } : null,
  };
}

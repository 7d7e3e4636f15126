import type { FieldName, FieldRead } from '@/features/receipts/domain/receipt';
import type { FieldEdit } from '@/features/receipts/domain/receiptEdits';

import { createFieldEdit, FIELD_NAMES, type FieldTexts } from './fields';

export interface AutoRead {
  /** Only the fields for which the reader found a value. */
  fieldReads: FieldRead[];
  registrationNumber: string | null;
  /** The payee that the user last confirmed for `registrationNumber`. */
  rememberedPayee: string | null;
}

function createAutoReadEdit(autoRead: AutoRead, field: FieldName, today: string): FieldEdit {
  const fieldRead = autoRead.fieldReads.find((candidate) => candidate.field === field) ?? null;
  const rememberedText = field === 'payee' ? autoRead.rememberedPayee : null;
  return createFieldEdit(field, rememberedText ?? fieldRead?.parsedValue ?? '', fieldRead, today);
}

/**
 * Returns an edit for each empty row, and for each row that already has the value that was read,
 * which restores its region after a re-crop. No edit replaces another value.
 */
export function listAutoReadEdits(
  autoRead: AutoRead,
  texts: FieldTexts,
  today: string,
): FieldEdit[] {
  return FIELD_NAMES.map((field) => createAutoReadEdit(autoRead, field, today)).filter(
    ({ field, value }) =>
      value !== null &&
      (texts[field].trim() === '' ||
        value === createFieldEdit(field, texts[field], null, today).value),
  );
}

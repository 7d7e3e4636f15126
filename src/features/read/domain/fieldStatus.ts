import dayjs from 'dayjs';

import type { Region } from '@/features/receipts/domain/receipt';
import type { FieldEdit } from '@/features/receipts/domain/receiptEdits';

const LOW_CONFIDENCE_PERCENT = 60;
const MAX_RECEIPT_AGE_YEARS = 2;

/** What a row and its marker on the image say about the origin of the value. */
export interface ReadStatus {
  region: Region | null;
  /** Null unless the value is the reader's. */
  confidencePercent: number | null;
  isLowConfidence: boolean;
  /** The user has confirmed this payee for the same registration number before. */
  isRemembered: boolean;
}

/** Rounds down, so that 0.599 does not pass as 60%. The epsilon keeps 0.58 from becoming 57%. */
function toPercent(confidence: number): number {
  return Math.floor((confidence + Number.EPSILON) * 100);
}

export function getReadStatus(edit: FieldEdit, rememberedPayee: string | null): ReadStatus {
  const { field, value, fieldRead } = edit;
  const isRemembered = field === 'payee' && value !== null && value === rememberedPayee;
  const isReadValue = fieldRead !== null && !fieldRead.userEdited && !isRemembered;
  const confidencePercent = isReadValue ? toPercent(fieldRead.confidence) : null;
  return {
    region: fieldRead?.region ?? null,
    confidencePercent,
    isLowConfidence: confidencePercent !== null && confidencePercent < LOW_CONFIDENCE_PERCENT,
    isRemembered,
  };
}

export function getDateWarning(date: string, today: string): 'future' | 'tooOld' | null {
  if (date > today) return 'future';
  const oldestDate = dayjs(today).subtract(MAX_RECEIPT_AGE_YEARS, 'year').format('YYYY-MM-DD');
  return date < oldestDate ? 'tooOld' : null;
}

import { type ErrorCode, getErrorCode } from '@/common/appError';

import type { Translate } from './translator';

export function getErrorCodeMessage(code: ErrorCode | null, t: Translate): string {
  return t(`errors.codes.${code ?? 'unknown'}`);
}

/** Translates a thrown value. Its own `message` is for developers and is never shown. */
export function getErrorMessage(error: unknown, t: Translate): string {
  return getErrorCodeMessage(getErrorCode(error), t);
}

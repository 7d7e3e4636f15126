/** Stable identifiers of failures. They are stored with receipts, and the screens translate them. */
export type ErrorCode =
  | 'offline'
  | 'network_error'
  | 'timeout'
  | 'cancelled'
  | 'unauthorized'
  | 'rate_limited'
  | 'server_error'
  | 'request_rejected'
  | 'upload_refused'
  | 'image_not_found'
  | 'image_missing'
  | 'storage_full'
  | 'revision_conflict'
  | 'receipt_imported'
  | 'receipt_deleted'
  | 'invalid_status'
  | 'unknown';

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

import { AxiosError, type AxiosResponse, isAxiosError } from 'axios';

import { AppError, type ErrorCode } from '@/common/appError';

const CODES_BY_SERVER_CODE: Partial<Record<string, ErrorCode>> = {
  revision_conflict: 'revision_conflict',
  receipt_imported: 'receipt_imported',
  receipt_deleted: 'receipt_deleted',
  image_not_found: 'image_not_found',
  image_invalid: 'upload_refused',
  image_too_large: 'upload_refused',
  media_unavailable: 'upload_refused',
};

const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthorized',
  429: 'rate_limited',
};

const CODES_BY_AXIOS_CODE: Partial<Record<string, ErrorCode>> = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

function getResponseErrorCode({ status, data }: AxiosResponse): ErrorCode {
  const fallbackCode = status >= 500 ? 'server_error' : 'request_rejected';
  return CODES_BY_SERVER_CODE[data?.code] ?? CODES_BY_STATUS[status] ?? fallbackCode;
}

/** A reply with an error status. */
export class ApiError extends AppError {
  readonly status: number;
  readonly body: unknown;

  constructor(response: AxiosResponse) {
    super(getResponseErrorCode(response), `request failed with status ${response.status}`);
    this.status = response.status;
    this.body = response.data;
  }
}

/** The result has no `cause`, because an axios error holds the token and the request body. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  // React Native can report a dropped connection as a response with status 0.
  return error.response?.status
    ? new ApiError(error.response)
    : new AppError(CODES_BY_AXIOS_CODE[error.code ?? ''] ?? 'network_error', error.message);
}

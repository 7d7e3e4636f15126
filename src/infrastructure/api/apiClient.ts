import { AppError, getErrorCode } from '@/features/sync/domain/appError';
import { API_URL } from '@/infrastructure/config/environment';

import { convertRequestError } from './apiError';
import { createClient } from './generated/client';
import type { Client } from './generated/client';
import { isOnline } from './network';

export type ApiClient = Client;

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  token?: string;
  onUnauthorized?: () => void;
}

/**
 * Creates the `client` argument of the generated functions, which then reject with an `AppError`.
 * The token is fixed for the client's lifetime, so a request cannot borrow another account's.
 */
export function createApiClient({ token, onUnauthorized }: ApiClientOptions = {}): ApiClient {
  const client = createClient({
    baseURL: API_URL,
    auth: token,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
  client.instance.interceptors.request.use((request) => {
    if (!isOnline()) {
      throw new AppError('offline', 'the device is offline');
    }
    return request;
  });
  client.instance.interceptors.response.use(undefined, (requestError: unknown) => {
    const error = convertRequestError(requestError);
    if (getErrorCode(error) === 'unauthorized') {
      onUnauthorized?.();
    }
    throw error;
  });
  return client;
}

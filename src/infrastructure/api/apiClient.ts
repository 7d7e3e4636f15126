import { getErrorCode } from '@/common/appError';
import { API_URL } from '@/infrastructure/config/environment';

import { convertRequestError } from './apiError';
import { type Client, createClient } from './generated/client';
import { assertOnline } from './network';

export type ApiClient = Client;

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  token?: string;
  onUnauthorized?: () => void;
}

/**
 * Creates the `client` argument of the generated functions, which then reject with an `AppError`.
 * The token is fixed for the client's lifetime, so a request cannot use another account's.
 */
export function createApiClient({ token, onUnauthorized }: ApiClientOptions = {}): ApiClient {
  const client = createClient({
    baseURL: API_URL,
    auth: token,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
  client.instance.interceptors.request.use((request) => {
    assertOnline();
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

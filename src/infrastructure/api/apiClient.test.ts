import { inspect } from 'node:util';

import { fakeApi } from '@/testing/api/fakeApi';
import { createErrorResponse } from '@/testing/api/FakeReceiptServer';
import { setOnline } from '@/testing/network';

import { createApiClient } from './apiClient';
import { listReceiptChanges } from './generated';

test('each client sends its own token', async () => {
  const tokens = [fakeApi.issueToken('first'), fakeApi.issueToken('second')];
  const clients = tokens.map((token) => createApiClient({ token }));

  await Promise.all(clients.map((client) => listReceiptChanges({ client })));

  expect(fakeApi.requests.map(({ token }) => token)).toEqual(tokens);
});

test.each([
  ['unauthorized', createErrorResponse(401, 'unauthorized')],
  ['receipt_deleted', createErrorResponse(410, 'receipt_deleted')],
  ['request_rejected', createErrorResponse(422, 'validation_failed')],
  ['rate_limited', createErrorResponse(429, 'rate_limited')],
  ['server_error', createErrorResponse(503, 'reader_busy')],
  ['timeout', 'timeout'],
  ['network_error', 'networkError'],
] as const)('rejects with the code %s', async (code, outcome) => {
  fakeApi.overrideRoute('*', () => outcome);

  await expect(listReceiptChanges({ client: createApiClient() })).rejects.toMatchObject({ code });
});

test('makes no request while offline', async () => {
  setOnline(false);

  const result = listReceiptChanges({ client: createApiClient() });

  await expect(result).rejects.toMatchObject({ code: 'offline' });
  expect(fakeApi.requests).toEqual([]);
});

test('keeps the token out of its errors', async () => {
  const client = createApiClient({ token: 'secret-token' });

  const error = await listReceiptChanges({ client }).catch((reason) => reason);

  expect(inspect(error, { depth: null })).not.toContain('secret-token');
});

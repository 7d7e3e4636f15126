import { createHash } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { fakeApi } from '@/testing/api/fakeApi';
import { createErrorResponse } from '@/testing/api/FakeReceiptServer';
import { createMemoryTokenStore } from '@/testing/memoryTokenStore';
import { setOnline } from '@/testing/network';
import { createTestDatabase } from '@/testing/sqliteConnection';
import { MEMBER_ACCOUNT } from '@/testing/testAccount';

import { saveSession, type SessionStorage } from './sessionStorage';
import { expireSession, restoreSession, signIn, signOut, useSessionStore } from './sessionStore';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const REDIRECT_URI = 'reshipa://auth';
const SESSION_ROUTE = 'POST /auth/session';
const SESSION = { account: MEMBER_ACCOUNT, token: 'session-token' };

let storage: SessionStorage;

beforeEach(() => {
  storage = { database: createTestDatabase(), tokenStore: createMemoryTokenStore() };
  useSessionStore.setState({ status: 'restoring' }, true);
});

describe('signIn', () => {
  let authorizeQuery: URLSearchParams;

  function stubRedirect(parameters: Record<string, string>) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
      authorizeQuery = new URLSearchParams(url.split('?')[1]);
      const query = new URLSearchParams({ state: authorizeQuery.get('state')!, ...parameters });
      return { type: 'success', url: `${authorizeQuery.get('redirectUri')}?${query}` };
    });
  }

  beforeEach(() => {
    const data = { token: SESSION.token, profile: MEMBER_ACCOUNT };
    fakeApi.overrideRoute(SESSION_ROUTE, () => ({ status: 200, data }));
    stubRedirect({ code: 'one-time-code' });
  });

  test('exchanges the code for a stored session', async () => {
    expect(await signIn(storage, REDIRECT_URI)).toBe('signedIn');

    expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', token: SESSION.token });
    expect(await storage.tokenStore.loadCredentials()).toMatchObject({ token: SESSION.token });
  });

  test('sends the verifier of the PKCE challenge', async () => {
    await signIn(storage, REDIRECT_URI);

    const codeVerifier = String(fakeApi.getRequests(SESSION_ROUTE)[0].body.codeVerifier);
    expect(codeVerifier).toMatch(/^[\w-]{43,128}$/);
    expect(authorizeQuery.get('codeChallenge')).toBe(
      createHash('sha256').update(codeVerifier).digest('base64url'),
    );
  });

  test('reports a closed browser sheet as cancelled', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    expect(await signIn(storage, REDIRECT_URI)).toBe('cancelled');
  });

  test.each([
    ['access_denied', 'cancelled'],
    ['temporarily_unavailable', 'failed'],
  ])('reports the error %s as %s', async (error, expected) => {
    stubRedirect({ error });

    expect(await signIn(storage, REDIRECT_URI)).toBe(expected);
  });

  test('does not redeem a code that comes with another state', async () => {
    stubRedirect({ code: 'one-time-code', state: 'other-state' });

    expect(await signIn(storage, REDIRECT_URI)).toBe('failed');
    expect(fakeApi.requests).toEqual([]);
  });

  test('fails when the server refuses the code', async () => {
    fakeApi.overrideRoute(SESSION_ROUTE, () => createErrorResponse(400, 'code_expired'));

    expect(await signIn(storage, REDIRECT_URI)).toBe('failed');
  });
});

describe('restoreSession', () => {
  beforeEach(() => saveSession(storage, SESSION));

  test('restores the stored session while offline', async () => {
    setOnline(false);

    await restoreSession(storage);

    expect(useSessionStore.getState()).toEqual({ status: 'signedIn', ...SESSION });
  });

  test('clears a token that survived a reinstall', async () => {
    await restoreSession({ ...storage, database: createTestDatabase() });

    expect(useSessionStore.getState()).toEqual({ status: 'signedOut', isExpired: false });
    expect(await storage.tokenStore.loadCredentials()).toBeNull();
  });

  test('signs out when the token cannot be read', async () => {
    jest.spyOn(storage.tokenStore, 'loadCredentials').mockRejectedValue(new Error('no key'));

    await restoreSession(storage);

    expect(useSessionStore.getState()).toEqual({ status: 'signedOut', isExpired: false });
  });
});

describe('while signed in', () => {
  beforeEach(async () => {
    await saveSession(storage, SESSION);
    await restoreSession(storage);
  });

  test('signOut revokes the session on the server', async () => {
    await signOut(storage, SESSION.token);
    await flushPromises();

    expect(fakeApi.getRequests('DELETE /auth/session')).toMatchObject([{ token: SESSION.token }]);
  });

  test('signOut ends the session while offline', async () => {
    setOnline(false);

    await signOut(storage, SESSION.token);

    expect(useSessionStore.getState()).toEqual({ status: 'signedOut', isExpired: false });
    expect(await storage.tokenStore.loadCredentials()).toBeNull();
  });

  test('expireSession ends the session and marks it as expired', async () => {
    expireSession(storage, SESSION.token);

    expect(useSessionStore.getState()).toEqual({ status: 'signedOut', isExpired: true });
    expect(await storage.tokenStore.loadCredentials()).toBeNull();
  });

  test('expireSession ignores the token of an earlier session', () => {
    expireSession(storage, 'earlier-token');

    expect(useSessionStore.getState().status).toBe('signedIn');
  });
});

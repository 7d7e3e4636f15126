import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createApiClient } from '@/infrastructure/api/apiClient';
import {
  createSession,
  deleteSession,
  type StartAuthorizationData,
} from '@/infrastructure/api/generated';
import { assertOnline } from '@/infrastructure/api/network';
import { API_URL } from '@/infrastructure/config/environment';
import { createId } from '@/infrastructure/device/createId';

import type { Session } from '../domain/session';

const CODE_VERIFIER_LENGTH = 64;

/** PKCE method S256: the SHA-256 digest in unpadded base64url. */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Opens the browser sheet. Resolves to the one-time code, or to `null` if the user cancels. */
async function requestCode(redirectUri: string, codeChallenge: string): Promise<string | null> {
  const query: StartAuthorizationData['query'] = { redirectUri, codeChallenge, state: createId() };
  const result = await openAuthSessionAsync(
    `${API_URL}/auth/authorize?${new URLSearchParams(query)}`,
    redirectUri,
    // Leaves no sign-in cookie for the next user of a shared iPad.
    { preferEphemeralSession: true },
  );
  if (result.type !== 'success') return null;
  const { state, code, error } = Linking.parse(result.url).queryParams ?? {};
  if (state !== query.state) {
    throw new Error('state in the redirect differs from state in the request');
  }
  if (error === 'access_denied') return null;
  if (typeof code !== 'string') {
    throw new Error(`the redirect must have a code, got error "${error}"`);
  }
  return code;
}

/** Resolves to `null` if the user cancels. */
export async function requestSession(redirectUri: string): Promise<Session | null> {
  assertOnline();
  const codeVerifier = createId(CODE_VERIFIER_LENGTH);
  const code = await requestCode(redirectUri, await createCodeChallenge(codeVerifier));
  if (code === null) return null;
  const { data } = await createSession({
    client: createApiClient(),
    body: { code, codeVerifier },
    throwOnError: true,
  });
  return { token: data.token, account: { ...data.profile, linkedAt: new Date().toISOString() } };
}

export async function revokeSession(token: string): Promise<void> {
  await deleteSession({ client: createApiClient({ token }) });
}

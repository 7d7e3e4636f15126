import { create } from 'zustand';

import { requestSession, revokeSession } from './authApi';
import { loadSession, saveSession, type SessionStorage } from './sessionStorage';
import type { SessionState, SignInResult } from '../domain/session';

export const useSessionStore = create<SessionState>(() => ({ status: 'restoring' }));

function setSessionState(state: SessionState): void {
  useSessionStore.setState(state, true);
}

/** Needs no network. A token that cannot be read, as after a backup restore, means signed out. */
export async function restoreSession(storage: SessionStorage): Promise<void> {
  const session = await loadSession(storage).catch(() => null);
  setSessionState(
    session ? { status: 'signedIn', ...session } : { status: 'signedOut', isExpired: false },
  );
}

export async function signIn(storage: SessionStorage, redirectUri: string): Promise<SignInResult> {
  try {
    const session = await requestSession(redirectUri);
    if (!session) return 'cancelled';
    await saveSession(storage, session);
    setSessionState({ status: 'signedIn', ...session });
    return 'signedIn';
  } catch {
    return 'failed';
  }
}

/** Works offline: a session that the server could not revoke expires there by itself. */
export async function signOut({ tokenStore }: SessionStorage, token: string): Promise<void> {
  await tokenStore.clearCredentials();
  setSessionState({ status: 'signedOut', isExpired: false });
  revokeSession(token).catch(() => undefined);
}

/** Handles a 401 for `token`. A late 401 for an earlier session does not end the current one. */
export function expireSession({ tokenStore }: SessionStorage, token: string): void {
  const state = useSessionStore.getState();
  if (state.status === 'signedIn' && state.token === token) {
    setSessionState({ status: 'signedOut', isExpired: true });
    // A token that could not be cleared gets another 401 at the next launch.
    tokenStore.clearCredentials().catch(() => undefined);
  }
}

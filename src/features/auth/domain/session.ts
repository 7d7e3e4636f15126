export interface Account {
  id: string;
  externalUserId: string;
  displayName: string;
  role: 'member' | 'staff';
  assemblyName: string;
  linkedAt: string;
}

export interface Session {
  account: Account;
  token: string;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; isExpired: boolean }
  | ({ status: 'signedIn' } & Session);

export type SignInResult = 'signedIn' | 'cancelled' | 'failed';

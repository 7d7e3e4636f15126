import type { Database } from '@/infrastructure/database/Database';
import type { TokenStore } from '@/infrastructure/device/tokenStore';

import type { Account, Session } from '../domain/session';

export interface SessionStorage {
  database: Database;
  tokenStore: TokenStore;
}

export async function saveSession(
  { database, tokenStore }: SessionStorage,
  { account, token }: Session,
): Promise<void> {
  const { id, externalUserId, displayName, role, assemblyName, linkedAt } = account;
  await database.runStatement(
    `REPLACE INTO accounts (id, external_user_id, display_name, role, assembly_name, linked_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, externalUserId, displayName, role, assemblyName, linkedAt],
  );
  await tokenStore.saveCredentials({ accountId: id, token });
}

export async function loadSession({
  database,
  tokenStore,
}: SessionStorage): Promise<Session | null> {
  const credentials = await tokenStore.loadCredentials();
  if (!credentials) return null;
  const account = await database.getFirstRow<Account>(
    `SELECT id, external_user_id AS externalUserId, display_name AS displayName, role,
       assembly_name AS assemblyName, linked_at AS linkedAt
     FROM accounts WHERE id = ?`,
    [credentials.accountId],
  );
  if (!account) {
    // The iOS keychain survives a reinstall; the database does not.
    await tokenStore.clearCredentials();
    return null;
  }
  return { account, token: credentials.token };
}

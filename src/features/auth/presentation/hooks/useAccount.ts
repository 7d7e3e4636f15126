import { createContext, use } from 'react';

import type { ReceiptCommands } from '@/features/receipts/data/receiptCommands';
import type { SyncContext } from '@/features/sync/data/syncContext';
import type { ApiClient } from '@/infrastructure/api/apiClient';

import type { Account } from '../../domain/session';

export interface AccountServices {
  account: Account;
  sync: SyncContext;
  commands: ReceiptCommands;
  /** Without `shouldDiscardUnsent`, unsent receipts stay on the device for the next sign-in. */
  signOut: (options: { shouldDiscardUnsent: boolean }) => Promise<void>;
}

export const AccountContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  const services = use(AccountContext);
  if (services === null) throw new Error('useAccountServices requires an AccountProvider ancestor');
  return services;
}

export function useAccount(): Account {
  return useAccountServices().account;
}

export function useApiClient(): ApiClient {
  return useAccountServices().sync.api;
}

export function useSignOut(): AccountServices['signOut'] {
  return useAccountServices().signOut;
}

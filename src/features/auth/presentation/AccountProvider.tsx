import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { deleteOrphanedImages } from '@/features/receipts/data/imageStorage';
import { createReceiptCommands } from '@/features/receipts/data/receiptCommands';
import { updateReceiptQueries } from '@/features/receipts/presentation/receiptQueryCache';
import { startLiveUpdates } from '@/features/sync/data/liveUpdates';
import { createSyncContext } from '@/features/sync/data/syncContext';
import { startUploadQueue } from '@/features/sync/data/uploadQueue';
import { createQueryClient } from '@/infrastructure/api/createQueryClient';
import type { Database } from '@/infrastructure/database/Database';
import { type AppServices, useAppServices } from '@/infrastructure/device/AppServices';

import { AccountContext, type AccountServices } from './hooks/useAccount';
import { expireSession, signOut } from '../data/sessionStore';
import type { Session } from '../domain/session';

/** Defers the directory listing until after the launch and the first photo. */
const ORPHAN_DELETION_DELAY_MS = 30_000;

interface AccountProviderProps {
  database: Database;
  session: Session;
  children: ReactNode;
}

function createAccountServices(
  database: Database,
  { account, token }: Session,
  { imageFiles, tokenStore }: AppServices,
): AccountServices {
  const storage = { database, tokenStore };
  const sync = createSyncContext({
    database,
    imageFiles,
    accountId: account.id,
    token,
    onUnauthorized: () => expireSession(storage, token),
  });
  const commands = createReceiptCommands(sync);
  return {
    account,
    sync,
    commands,
    async signOut({ shouldDiscardUnsent }) {
      if (shouldDiscardUnsent) {
        await commands.discardUnsentReceipts();
      }
      await signOut(storage, token);
    },
  };
}

function SessionScope({ database, session, children }: AccountProviderProps): ReactElement {
  const appServices = useAppServices();
  const { backgroundTask, imageFiles } = appServices;
  const [queryClient] = useState(createQueryClient);
  const [services] = useState(() => createAccountServices(database, session, appServices));
  const { sync } = services;

  useEffect(
    () => sync.store.subscribe((changes) => updateReceiptQueries(queryClient, changes)),
    [sync, queryClient],
  );
  useEffect(() => startUploadQueue(sync), [sync]);
  useEffect(() => startLiveUpdates(sync, session.token), [sync, session.token]);
  useEffect(() => {
    backgroundTask.registerTask().catch(console.warn);
  }, [backgroundTask]);
  useEffect(() => {
    const timer = setTimeout(
      () => deleteOrphanedImages(database, imageFiles).catch(console.warn),
      ORPHAN_DELETION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [database, imageFiles]);

  return (
    <AccountContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Gives its children one account's data, and runs that account's queue and socket. */
export function AccountProvider(props: AccountProviderProps): ReactElement {
  // The key drops every cache and all screen state when the session changes.
  return <SessionScope key={props.session.token} {...props} />;
}

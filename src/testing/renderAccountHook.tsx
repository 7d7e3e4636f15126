import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { AccountProvider } from '@/features/auth/presentation/AccountProvider';
import { AppServicesContext } from '@/infrastructure/device/AppServices';

import type { TestAccount } from './testAccount';
import { createTestServices } from './testServices';

/** Renders a hook for `account`. To switch accounts, set `account.session` and call `rerender`. */
export async function renderAccountHook<Result>(account: TestAccount, useHook: () => Result) {
  const { imageFiles, tokenStore } = account;
  const services = createTestServices({ imageFiles, tokenStore });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppServicesContext value={services}>
        <AccountProvider database={account.database} session={account.session}>
          {children}
        </AccountProvider>
      </AppServicesContext>
    );
  }

  const view = renderHook(useHook, { wrapper: Providers });
  await act(async () => {});
  return { ...view, services };
}

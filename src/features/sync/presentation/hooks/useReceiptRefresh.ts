import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccountServices } from '@/features/auth/presentation/hooks/useAccount';

import { refreshReceipts } from '../../data/refreshReceipts';

interface ReceiptRefresh {
  /** For pull-to-refresh. Rejects with an `AppError`. */
  refreshList: () => Promise<void>;
  /** True only during `refreshList`; the poll on focus is silent. */
  isRefreshing: boolean;
}

/** Pulls the changes feed and polls the statuses whenever the calling screen gains focus. */
export function useReceiptRefresh(): ReceiptRefresh {
  const { sync } = useAccountServices();
  const options = { mutationFn: () => refreshReceipts(sync) };
  const { mutate: refreshListSilently } = useMutation(options);
  const { mutateAsync: refreshList, isPending: isRefreshing } = useMutation(options);
  useFocusEffect(useCallback(() => refreshListSilently(), [refreshListSilently]));
  return { refreshList, isRefreshing };
}

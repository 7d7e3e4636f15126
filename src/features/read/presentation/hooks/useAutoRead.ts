import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccountServices } from '@/features/auth/presentation/hooks/useAccount';
import type { Receipt } from '@/features/receipts/domain/receipt';
import { useIsOnline } from '@/infrastructure/api/useIsOnline';

import { readReceipt } from '../../data/readApi';
import type { AutoRead } from '../../domain/autoRead';

interface AutoReader {
  isReading: boolean;
  repeatRead: () => void;
}

/**
 * Reads the whole image of a draft once, as soon as the device is online. `onSettled` gets null
 * after an error or a timeout. Unmounting aborts the request.
 */
export function useAutoRead(
  receipt: Receipt,
  imageUri: string | null,
  onSettled: (autoRead: AutoRead | null) => void,
): AutoReader {
  const { sync } = useAccountServices();
  const isOnline = useIsOnline();
  const { data, isError, isFetched, isFetching, refetch } = useQuery({
    queryKey: ['autoRead', receipt.id, imageUri],
    queryFn: imageUri ? ({ signal }) => readReceipt(sync, imageUri, signal) : skipToken,
    enabled: isOnline && receipt.status === 'draft' && !receipt.hasAutoRead,
    // An equal result of `repeatRead` must be applied again.
    structuralSharing: false,
  });

  const handleSettled = useEffectEvent(onSettled);
  useEffect(() => {
    if (isFetched && !isFetching) handleSettled(data && !isError ? data : null);
  }, [data, isError, isFetched, isFetching]);

  return { isReading: isFetching, repeatRead: () => void refetch() };
}

import { useQuery } from '@tanstack/react-query';

import { type ErrorCode, getErrorCode } from '@/common/appError';
import { useAccountServices } from '@/features/auth/presentation/hooks/useAccount';

import { findLocalImageUri, restoreImage } from '../../data/receiptImages';
import type { ImageKind, ReceiptSummary } from '../../domain/receipt';

export type ReceiptImageState =
  | { status: 'loading' | 'downloading' }
  | { status: 'ready'; uri: string }
  | { status: 'unavailable'; errorCode: ErrorCode; reloadImage: () => void };

/** Downloads the image if this device lacks it, and tries again when the connection returns. */
export function useReceiptImage(receipt: ReceiptSummary, kind: ImageKind): ReceiptImageState {
  const { sync } = useAccountServices();
  const { id, images, remoteImageId } = receipt;
  const localQuery = useQuery({
    queryKey: ['localImage', kind, images[kind], images.upload],
    queryFn: () => findLocalImageUri(sync.imageFiles, images, kind),
  });
  const restoreQuery = useQuery({
    queryKey: ['restoredImage', id, remoteImageId, kind],
    queryFn: ({ signal }) => restoreImage(sync, id, kind, signal),
    enabled: !localQuery.isPending && !localQuery.data,
    refetchOnReconnect: true,
  });

  const uri = localQuery.data ?? restoreQuery.data;
  if (uri) return { status: 'ready', uri };
  if (restoreQuery.isFetching) return { status: 'downloading' };
  if (localQuery.isPending || restoreQuery.isPending) return { status: 'loading' };
  return {
    status: 'unavailable',
    errorCode: restoreQuery.isError ? getErrorCode(restoreQuery.error) : 'image_missing',
    reloadImage: () => void restoreQuery.refetch(),
  };
}

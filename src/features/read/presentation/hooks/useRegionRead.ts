import { useEffect, useState } from 'react';

import { useAccountServices } from '@/features/auth/presentation/hooks/useAccount';
import type { FieldName, FieldRead, Region } from '@/features/receipts/domain/receipt';

import { readRegion, type RegionRequest } from '../../data/readApi';

export type PendingRegions = Partial<Record<FieldName, Region>>;

interface RegionReader {
  pendingRegions: PendingRegions;
  /** Replaces a pending read of the same field. */
  startRead: (request: RegionRequest) => Promise<void>;
  cancelRead: (field: FieldName) => void;
}

/**
 * Reads a field at a tap or box. `onSettled` gets null when nothing was read, and is not called
 * for a read that was cancelled, replaced or still pending at unmount.
 */
export function useRegionRead(onSettled: (fieldRead: FieldRead | null) => void): RegionReader {
  const { sync } = useAccountServices();
  const [pendingRegions, setPendingRegions] = useState<PendingRegions>({});
  const [controllers] = useState(() => new Map<FieldName, AbortController>());

  useEffect(() => () => controllers.forEach((controller) => controller.abort()), [controllers]);

  function cancelRead(field: FieldName): void {
    controllers.get(field)?.abort();
    setPendingRegions((regions) => ({ ...regions, [field]: undefined }));
  }

  async function startRead(request: RegionRequest): Promise<void> {
    const { field, region } = request;
    const controller = new AbortController();
    cancelRead(field);
    controllers.set(field, controller);
    setPendingRegions((regions) => ({ ...regions, [field]: region }));

    const fieldRead = await readRegion(sync, request, controller.signal).catch(() => null);
    if (controller.signal.aborted) return;
    setPendingRegions((regions) => ({ ...regions, [field]: undefined }));
    onSettled(fieldRead);
  }

  return { pendingRegions, startRead, cancelRead };
}

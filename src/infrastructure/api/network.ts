import { onlineManager } from '@tanstack/react-query';

import { AppError } from '@/common/appError';

// React Query's manager holds the one connection flag, which `startNetworkMonitor` updates.

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function assertOnline(): void {
  if (!isOnline()) throw new AppError('offline', 'the device is offline');
}

export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

import { onlineManager } from '@tanstack/react-query';

// React Query's manager holds the one connection flag, which `startNetworkMonitor` feeds.

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

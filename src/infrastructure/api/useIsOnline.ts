import { useSyncExternalStore } from 'react';

import { isOnline, subscribeToNetwork } from './network';

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, isOnline);
}

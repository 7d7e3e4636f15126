import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { API_URL } from '@/infrastructure/config/environment';

// Without this, NetInfo probes a Google URL. It runs once, because it removes all listeners.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async (response) => response.status === 200,
});

// `isConnected` is `null` while unknown. A request is then attempted and follows the retry rule.
function publishState(state: NetInfoState): void {
  onlineManager.setOnline(state.isConnected !== false);
}

export async function refreshNetworkState(): Promise<void> {
  publishState(await NetInfo.refresh());
}

/** Keeps `isOnline` current. Returns a function that stops the monitor. */
export function startNetworkMonitor(): () => void {
  const unsubscribeFromNetInfo = NetInfo.addEventListener(publishState);
  // NetInfo can miss a change that happens while the app is suspended.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void refreshNetworkState();
    }
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

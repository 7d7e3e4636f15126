import { AppState } from 'react-native';
import { io } from 'socket.io-client';

import { isOnline, subscribeToNetwork } from '@/infrastructure/api/network';
import { API_URL } from '@/infrastructure/config/environment';

import { pullChanges } from './refreshReceipts';
import type { SyncContext } from './syncContext';

const STATUS_EVENT = 'receipt_statuses';

/**
 * Keeps a socket open while the app is in the foreground and online, and pulls the changes feed
 * on each event. Returns a function that closes the socket.
 */
export function startLiveUpdates(context: SyncContext, token: string): () => void {
  // WebSocket only: long polling would need sticky sessions across API instances.
  const socket = io(API_URL, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });

  function pullChangesSilently(): void {
    // The next event, or the refresh on focus, repeats a pull that failed.
    pullChanges(context).catch(() => undefined);
  }

  function updateConnection(): void {
    if (AppState.currentState === 'background' || !isOnline()) {
      socket.disconnect();
    } else if (!socket.active) {
      socket.connect();
      // Some office networks block WebSocket, so this pull does not wait for the connection.
      pullChangesSilently();
    }
  }

  // Events are not replayed, so each connection starts with a pull.
  socket.on('connect', pullChangesSilently);
  socket.on(STATUS_EVENT, pullChangesSilently);
  const appStateSubscription = AppState.addEventListener('change', updateConnection);
  const unsubscribeFromNetwork = subscribeToNetwork(updateConnection);
  updateConnection();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    socket.disconnect();
  };
}

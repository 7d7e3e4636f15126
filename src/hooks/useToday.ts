import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getToday(): string {
  return dayjs().format('YYYY-MM-DD');
}

/** Returns the local date as YYYY-MM-DD. It stays current on a screen left open overnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getToday);
}

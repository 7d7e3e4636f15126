import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns `YYYY-MM`, and reads the clock again when the app resumes, possibly months later. */
export function useCurrentMonth(): string {
  return useSyncExternalStore(subscribeToAppState, () => dayjs().format('YYYY-MM'));
}

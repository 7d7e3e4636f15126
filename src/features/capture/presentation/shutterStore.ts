import { useEffect } from 'react';
import { create } from 'zustand';

interface ShutterState {
  /** `null` while no photo can be taken. */
  onPress: (() => void) | null;
  isCapturing: boolean;
}

const DISABLED_STATE: ShutterState = { onPress: null, isCapturing: false };

/** Connects the viewfinder to the shutter, which the tab bar renders outside the screen. */
export const useShutterStore = create(() => DISABLED_STATE);

export function useShutterBinding({ onPress, isCapturing }: ShutterState): void {
  useEffect(() => {
    useShutterStore.setState({ onPress, isCapturing });
    return () => useShutterStore.setState(DISABLED_STATE);
  }, [onPress, isCapturing]);
}

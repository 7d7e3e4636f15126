import type { WorkletRunner } from '@/infrastructure/device/workletRunner';

import { useCaptureControls } from './captureControls';

/** Lets the screen show its progress state before the work blocks the main thread. */
const PAINT_DELAY_MS = 20;

/** A browser has no worklet runtimes, so the work runs on the main thread. */
export const browserWorkletRunner: WorkletRunner = {
  async runWorklet(worklet, ...args) {
    const { workletFault } = useCaptureControls.getState();
    if (workletFault === 'fails') throw new Error('workletFault is "fails"');
    if (workletFault === 'hangs') await new Promise(() => undefined);
    await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
    return worklet(...args);
  },
};

import type { WorkletRunner } from '@/infrastructure/device/workletRunner';

export const fakeWorkletRunner: WorkletRunner = {
  runWorklet: async (worklet, ...args) => worklet(...args),
};

import type { WorkletRunner } from '@/infrastructure/device/workletRunner';

export const fakeWorkletRunner: WorkletRunner = {
  run: async (worklet, ...args) => worklet(...args),
};

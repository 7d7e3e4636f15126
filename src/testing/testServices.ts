import type { AppServices } from '@/infrastructure/device/AppServices';

import { createFakeCamera } from './fakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeImageViewer } from './FakeImageViewer';
import { fakeWorkletRunner } from './fakeWorkletRunner';
import { createMemoryImageFiles } from './memoryImageFiles';
import { createMemoryTokenStore } from './memoryTokenStore';

/** Resolves every confirmation to `isConfirmed`. */
export function createFakeDialogs(isConfirmed: boolean) {
  return { confirmDestructiveAction: jest.fn().mockResolvedValue(isConfirmed) };
}

export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    backgroundTask: { registerTask: jest.fn().mockResolvedValue(undefined) },
    camera: createFakeCamera(),
    DatePicker: FakeDatePicker,
    dialogs: createFakeDialogs(true),
    imageFiles: createMemoryImageFiles(),
    ImageViewer: FakeImageViewer,
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    setSystemColorScheme: jest.fn(),
    signInRedirectUri: 'reshipa://auth',
    tokenStore: createMemoryTokenStore(),
    workletRunner: fakeWorkletRunner,
    ...overrides,
  };
}

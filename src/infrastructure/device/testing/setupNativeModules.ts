// Replaces the Swift and Kotlin side of the Expo libraries, whose JavaScript then runs unchanged.
// Import this file before any of them: a library looks up its native module when it is loaded.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { drawReceiptPhoto, writeTestFile } from '@/testing/images/testImages';

import { nativeBackgroundTask, nativeTaskManager } from './nativeBackgroundTask';
import { nativeWebBrowser } from './nativeWebBrowser';

const keychain = new Map<string, string>();

const OVERRIDES_BY_MODULE_NAME = {
  ExpoBackgroundTask: nativeBackgroundTask,
  ExpoCamera: {
    getCameraPermissionsAsync: async () => ({ status: 'granted', canAskAgain: true }),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  },
  ExpoTaskManager: nativeTaskManager,
  ExpoWebBrowser: nativeWebBrowser,
};

function NativeCameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    getAvailableLenses: async () => ['Back Camera'],
    takePicture: async () => ({ uri: writeTestFile(drawReceiptPhoto()) }),
  }));
  const emitCameraReady = useEffectEvent(onCameraReady);
  useEffect(() => void emitCameraReady(), []);
  return null;
}

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule, requireNativeViewManager } = core;
core.requireNativeModule = (name) => {
  // The preset imitates Expo Go, which has no background tasks.
  if (name === 'ExpoGo') throw new Error(`the app has no native module "${name}"`);
  return Object.assign(requireNativeModule(name), OVERRIDES_BY_MODULE_NAME[name]);
};
core.requireNativeViewManager = (name) =>
  name === 'ExpoCamera' ? NativeCameraView : requireNativeViewManager(name);

beforeEach(() => keychain.clear());

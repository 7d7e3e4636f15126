import { createURL, openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { AppServices } from './AppServices';
import { deviceBackgroundTask } from './backgroundTask';
import { deviceCamera } from './camera';
import { DeviceDatePicker } from './DeviceDatePicker';
import { DeviceImageViewer } from './DeviceImageViewer';
import { deviceDialogs } from './dialogs';
import { deviceImageFiles } from './imageFiles';
import { deviceTokenStore } from './tokenStore';
import { deviceWorkletRunner } from './workletRunner';

export function createDeviceServices(): AppServices {
  return {
    backgroundTask: deviceBackgroundTask,
    camera: deviceCamera,
    DatePicker: DeviceDatePicker,
    dialogs: deviceDialogs,
    imageFiles: deviceImageFiles,
    ImageViewer: DeviceImageViewer,
    openSystemSettings: openSettings,
    setSystemColorScheme: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    signInRedirectUri: createURL('auth'),
    tokenStore: deviceTokenStore,
    workletRunner: deviceWorkletRunner,
  };
}

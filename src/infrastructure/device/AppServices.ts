import { type ComponentType, createContext, use } from 'react';

import type { BackgroundTask } from './backgroundTask';
import type { Camera } from './camera';
import type { DatePickerProps } from './DeviceDatePicker';
import type { ImageViewerProps } from './DeviceImageViewer';
import type { Dialogs } from './dialogs';
import type { ImageFiles } from './imageFiles';
import type { TokenStore } from './tokenStore';
import type { WorkletRunner } from './workletRunner';
import type { AppearancePreference } from '../theme/colors';

/** Everything that cannot run in a browser or under Jest. The entry point supplies it. */
export interface AppServices {
  backgroundTask: BackgroundTask;
  camera: Camera;
  DatePicker: ComponentType<DatePickerProps>;
  dialogs: Dialogs;
  imageFiles: ImageFiles;
  ImageViewer: ComponentType<ImageViewerProps>;
  openSystemSettings: () => Promise<void>;
  /** Makes system dialogs, pickers and the keyboard follow the app's appearance setting. */
  setSystemColorScheme: (appearance: AppearancePreference) => void;
  signInRedirectUri: string;
  tokenStore: TokenStore;
  workletRunner: WorkletRunner;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (services === null) {
    throw new Error('useAppServices requires an AppServicesContext value, got null');
  }
  return services;
}

import { ZoomableImageModal } from '@/components/ZoomableImageModal';
import type { AppServices } from '@/infrastructure/device/AppServices';

import { browserBackgroundTask } from './browserBackgroundTask';
import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDialogs } from './browserDialogs';
import { browserImageFiles } from './browserImageFiles';
import { openBrowserSystemSettings } from './browserSystemSettings';
import { browserTokenStore } from './browserTokenStore';
import { browserWorkletRunner } from './browserWorkletRunner';

export function createBrowserServices(): AppServices {
  return {
    backgroundTask: browserBackgroundTask,
    camera: browserCamera,
    DatePicker: BrowserDatePicker,
    dialogs: browserDialogs,
    imageFiles: browserImageFiles,
    // react-native-image-viewing has no web build, so the preview uses the tablets' viewer.
    ImageViewer: ZoomableImageModal,
    openSystemSettings: openBrowserSystemSettings,
    setSystemColorScheme: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    signInRedirectUri: `${location.origin}/`,
    tokenStore: browserTokenStore,
    workletRunner: browserWorkletRunner,
  };
}

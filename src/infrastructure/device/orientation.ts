import { unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { isTabletDevice } from './isTabletDevice';

/** The Android manifest has one orientation for all devices, and it is the phones' portrait. */
export async function unlockAndroidTabletOrientation(): Promise<void> {
  if (Platform.OS === 'android' && isTabletDevice()) {
    await unlockAsync();
  }
}

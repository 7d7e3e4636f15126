import { unlockAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

/** Android's own threshold for a large screen (sw600dp). */
const MIN_TABLET_SHORT_SIDE = 600;

/** The Android manifest has one orientation for all devices, and it is the phones' portrait. */
export async function unlockAndroidTabletOrientation(): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  if (Platform.OS === 'android' && Math.min(width, height) >= MIN_TABLET_SHORT_SIDE) {
    await unlockAsync();
  }
}

import { unlockAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

import { unlockAndroidTabletOrientation } from './orientation';

jest.mock('expo-screen-orientation', () => ({ unlockAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('a phone stays in portrait', async () => {
  Dimensions.set({ screen: { width: 412, height: 915, scale: 2, fontScale: 1 } });

  await unlockAndroidTabletOrientation();

  expect(unlockAsync).not.toHaveBeenCalled();
});

test('a tablet is unlocked on Android only', async () => {
  Dimensions.set({ screen: { width: 800, height: 1280, scale: 2, fontScale: 1 } });

  await unlockAndroidTabletOrientation();

  expect(unlockAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

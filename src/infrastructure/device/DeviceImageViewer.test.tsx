import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';
import ImageView from 'react-native-image-viewing';

import { DeviceImageViewer } from './DeviceImageViewer';

const IMAGE_URI = 'file:///receipt-images/upload.jpg';
const PHONE_SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET_SCREEN = { width: 1180, height: 820, scale: 2, fontScale: 1 };

async function renderViewer(deviceScreen: object) {
  const onClose = jest.fn();
  Dimensions.set({ window: PHONE_SCREEN, screen: deviceScreen });
  await renderAsync(<DeviceImageViewer uri={IMAGE_URI} onClose={onClose} />);
  return { onClose };
}

beforeAll(() => {
  // The preset's image loader has no such method.
  jest
    .spyOn(Image, 'getSizeWithHeaders')
    .mockImplementation((_uri, _headers, onSuccess) => onSuccess(800, 2000));
});

test('shows the file at uri on a phone', async () => {
  await renderViewer(PHONE_SCREEN);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: IMAGE_URI });
});

test('avoids the portrait-only library in split view', async () => {
  await renderViewer(TABLET_SCREEN);

  expect(screen.getByLabelText('領収書の画像')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(ImageView)).toBeNull();
});

test.each([PHONE_SCREEN, TABLET_SCREEN])('calls onClose at a width of $width', async (size) => {
  const { onClose } = await renderViewer(size);

  await userEvent.press(screen.getByRole('button', { name: '閉じる' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ALL_RECEIPTS } from '@/features/receipts/domain/receiptFilter';
import { pressButton } from '@/testing/buttons';
import {
  drawImage,
  drawReceiptPhoto,
  loadSkia,
  PHOTO_SIZE,
  writeTestFile,
} from '@/testing/images/testImages';

import { renderLiveCapture } from '../../testing/renderCapture';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

beforeAll(loadSkia);

function findDetectedCrop() {
  return screen.findByRole('button', { name: 'Use', disabled: false });
}

function selectLibraryFile(bytes, assetOverrides = {}) {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: writeTestFile(bytes), ...PHOTO_SIZE, ...assetOverrides }],
  });
}

describe('the shutter', () => {
  test('leads to Crop', async () => {
    await renderLiveCapture();
    await pressButton('Shutter');
    expect(await findDetectedCrop()).toBeOnTheScreen();
  });

  test('gives haptic feedback', async () => {
    await renderLiveCapture();
    impactAsync.mockClear();
    await pressButton('Shutter');
    await findDetectedCrop();
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('is disabled while capturing', async () => {
    const { camera } = await renderLiveCapture();
    let finishCapture;
    camera.takePhoto.mockReturnValue(new Promise((resolve) => (finishCapture = resolve)));
    await pressButton('Shutter');
    await screen.findByText('Taking the photo…');
    expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();

    finishCapture({ uri: writeTestFile(drawReceiptPhoto()) });
    await findDetectedCrop();
  });

  test('takes one photo for a double tap', async () => {
    const { camera } = await renderLiveCapture();
    const shutter = screen.getByRole('button', { name: 'Shutter' });
    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await findDetectedCrop();
    expect(camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  test("deletes the camera's file after normalising it", async () => {
    const { account, camera } = await renderLiveCapture();
    const cameraUri = writeTestFile(drawReceiptPhoto());
    camera.takePhoto.mockResolvedValue({ uri: cameraUri });
    await pressButton('Shutter');
    await findDetectedCrop();
    expect(account.imageFiles.deletedTemporaryUris).toEqual([cameraUri]);
  });

  test('doubles the focal length of the draft at 2× zoom', async () => {
    const { account } = await renderLiveCapture();
    fireEvent.press(screen.getByRole('radio', { name: '2× zoom' }));
    await pressButton('Shutter');
    fireEvent.press(await findDetectedCrop());
    await screen.findByText('Confirm and send');
    const [{ id }] = await account.sync.queries.listPage(ALL_RECEIPTS, null);
    expect(await account.findReceipt(id)).toMatchObject({ focalLengthMm: 52 });
  });

  test('reports a failed capture and stays usable', async () => {
    const { camera } = await renderLiveCapture();
    camera.takePhoto.mockRejectedValue(new Error('camera closed'));
    await pressButton('Shutter');
    await screen.findByText('Could not take the photo. Please try again.');
    expect(
      await screen.findByRole('button', { name: 'Shutter', disabled: false }),
    ).toBeOnTheScreen();
  });

  test('refuses to capture when storage is full', async () => {
    const { account, camera } = await renderLiveCapture();
    account.imageFiles.isFull = true;
    await pressButton('Shutter');
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(camera.takePhoto).not.toHaveBeenCalled();
  });
});

describe('the photo library', () => {
  test('leads to Crop', async () => {
    await renderLiveCapture();
    selectLibraryFile(drawReceiptPhoto());
    await pressButton('Choose from photos');
    expect(await findDetectedCrop()).toBeOnTheScreen();
  });

  test('shows no error after a cancel', async () => {
    await renderLiveCapture();
    let closePicker;
    launchImageLibraryAsync.mockReturnValue(new Promise((resolve) => (closePicker = resolve)));
    await pressButton('Choose from photos');
    await screen.findByText('Loading the photo…');
    closePicker({ canceled: true, assets: null });
    await screen.findByRole('button', { name: 'Shutter', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('refuses a 200 MP photo', async () => {
    await renderLiveCapture();
    selectLibraryFile(drawReceiptPhoto(), { width: 12_240, height: 16_320 });
    await pressButton('Choose from photos');
    expect(await screen.findByText(/70 megapixels/)).toBeOnTheScreen();
  });

  test('does not turn a transparent PNG black', async () => {
    await renderLiveCapture();
    selectLibraryFile(drawImage(PHOTO_SIZE, () => {}).encodeToBytes(), { mimeType: 'image/png' });
    await pressButton('Choose from photos');
    await findDetectedCrop();
    expect(screen.queryByText(/The photo looks dark/)).toBeNull();
  });

  test('reports a file that is not an image', async () => {
    await renderLiveCapture();
    selectLibraryFile(new Uint8Array([1, 2, 3]));
    await pressButton('Choose from photos');
    expect(await screen.findByText(/Could not open that photo/)).toBeOnTheScreen();
  });
});

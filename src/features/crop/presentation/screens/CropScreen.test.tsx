import { fireEvent, screen } from '@testing-library/react-native';

import { ALL_RECEIPTS } from '@/features/receipts/domain/receiptFilter';
import { getButton } from '@/testing/buttons';
import { getImageSize, loadSkia, PAPER_CORNERS } from '@/testing/images/testImages';

import { shiftCorners } from '../../domain/corners';
import {
  dragCorner,
  expectCornerAt,
  renderCrop,
  renderDetectedCrop,
} from '../../testing/renderCrop';

beforeAll(loadSkia);

async function saveDraft(account) {
  fireEvent.press(getButton('Use'));
  await screen.findByText('Confirm and send');
  const [{ id }] = await account.sync.queries.listPage(ALL_RECEIPTS, null);
  return account.findReceipt(id);
}

describe('detection', () => {
  test('disables Use while it runs', async () => {
    let finishDetection;
    await renderCrop(() => new Promise((resolve) => (finishDetection = resolve)));
    expect(screen.getByText('Finding the receipt…')).toBeOnTheScreen();
    expect(getButton('Use')).toBeDisabled();

    finishDetection({ corners: PAPER_CORNERS, hint: null });
    await screen.findByRole('button', { name: 'Use', disabled: false });
  });

  test('puts the handles on the detected corners', async () => {
    await renderDetectedCrop();
    expectCornerAt('Top-left', 30, 20);
    expectCornerAt('Bottom-right', 70, 80);
  });

  test.each([
    ['finds no receipt', async () => ({ corners: null, hint: null })],
    ['fails', () => Promise.reject(new Error('detection failed'))],
  ])('asks to adjust handles that are 5%% inside the edges when it %s', async (_, analyzePhoto) => {
    await renderCrop(analyzePhoto);
    expect(await screen.findByText('Adjust corners')).toBeOnTheScreen();
    expectCornerAt('Top-left', 5, 5);
    expectCornerAt('Bottom-right', 95, 95);
  });

  test.each([
    ['blur', /looks blurred/],
    ['glare', /glare on the paper/],
    ['dark', /looks dark/],
    ['edgeOutside', /edge looks cut off/],
  ])('shows the %s hint without blocking Use', async (hint, message) => {
    await renderCrop(async () => ({ corners: PAPER_CORNERS, hint }));
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getButton('Use')).toBeEnabled();
  });
});

describe('Retake', () => {
  test('returns to Capture', async () => {
    await renderDetectedCrop();
    fireEvent.press(getButton('Retake'));
    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('deletes the photo', async () => {
    const { account, photo } = await renderDetectedCrop();
    fireEvent.press(getButton('Retake'));
    await screen.findByTestId('camera-preview');
    expect(account.imageFiles.deletedTemporaryUris).toEqual([photo.uri]);
  });
});

describe('Use', () => {
  test('creates a draft and opens Read', async () => {
    const { account } = await renderDetectedCrop();
    const expected = { status: 'draft', corners: PAPER_CORNERS, focalLengthMm: 52 };
    expect(await saveDraft(account)).toMatchObject(expected);
  });

  test('flattens with the dragged corners', async () => {
    const { account } = await renderDetectedCrop();
    await dragCorner('topRight', { x: 60, y: 0 });
    await dragCorner('bottomRight', { x: 60, y: 0 });
    const { images } = await saveDraft(account);
    expect(getImageSize(account.imageFiles.files.get(images.upload))).toEqual({
      width: 270,
      height: 360,
    });
  });

  test('stores a rotation as the order of the corners', async () => {
    const { account } = await renderDetectedCrop();
    fireEvent.press(getButton('Rotate 90° clockwise'));
    expect((await saveDraft(account)).corners).toEqual(shiftCorners(PAPER_CORNERS, 1));
  });

  test('deletes the temporary photo', async () => {
    const { account, photo } = await renderDetectedCrop();
    await saveDraft(account);
    expect(account.imageFiles.deletedTemporaryUris).toEqual([photo.uri]);
  });

  test('cannot be pressed again while flattening', async () => {
    const { runWorklet } = await renderDetectedCrop();
    runWorklet.mockReturnValueOnce(new Promise(() => {}));
    fireEvent.press(getButton('Use'));
    await screen.findByText('Straightening the image…');
    expect(getButton('Use')).toBeDisabled();
  });

  test('creates one draft for a double tap', async () => {
    const { account } = await renderDetectedCrop();
    fireEvent.press(getButton('Use'));
    await saveDraft(account);
    expect(await account.sync.queries.countReceipts(['draft'])).toBe(1);
  });

  test('ignores Back while flattening', async () => {
    const { account, runWorklet } = await renderDetectedCrop();
    runWorklet.mockReturnValueOnce(new Promise(() => {}));
    fireEvent.press(getButton('Use'));
    await screen.findByText('Straightening the image…');
    fireEvent.press(getButton('Back'));
    expect(screen.getByText('Straightening the image…')).toBeOnTheScreen();
    expect(account.imageFiles.deletedTemporaryUris).toEqual([]);
  });

  test('can be repeated after flattening fails', async () => {
    const { account, runWorklet } = await renderDetectedCrop();
    runWorklet.mockRejectedValueOnce(new Error('out of memory'));
    fireEvent.press(getButton('Use'));
    await screen.findByText('Could not crop the image. Please try again.');
    expect(await saveDraft(account)).toMatchObject({ status: 'draft' });
  });

  test('names full storage as the cause', async () => {
    const { account } = await renderDetectedCrop();
    account.imageFiles.isFull = true;
    fireEvent.press(getButton('Use'));
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});

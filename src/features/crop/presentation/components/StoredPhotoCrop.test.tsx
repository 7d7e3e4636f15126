import { fireEvent, screen } from '@testing-library/react-native';

import { getButton } from '@/testing/buttons';
import {
  drawReceiptPhoto,
  getImageSize,
  loadSkia,
  PAPER_CORNERS,
  writeTestFile,
} from '@/testing/images/testImages';
import { renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';

import { shiftCorners } from '../../domain/corners';
import { expectCornerAt, layOutEditor } from '../../testing/renderCrop';

beforeAll(loadSkia);

async function openCropFromRead(corners = PAPER_CORNERS) {
  const account = createTestAccount();
  const receipt = await account.addReceipt({ corners });
  writeTestFile(drawReceiptPhoto(), await account.imageFiles.getUri(receipt.images.original));
  await renderApp('Read', { account, params: { receiptId: receipt.id } });
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  fireEvent.press(await screen.findByText('Crop again'));
  await layOutEditor();
  return { account, receipt };
}

test('starts from the stored corners', async () => {
  await openCropFromRead();
  expectCornerAt('Top-left', 30, 20);
});

test('restores the rotation', async () => {
  await openCropFromRead(shiftCorners(PAPER_CORNERS, 1));
  expectCornerAt('Top-left', 20, 30);
});

test('replaces the flattened image and returns to Read', async () => {
  const { account, receipt } = await openCropFromRead();
  fireEvent.press(getButton('Rotate 90° clockwise'));
  fireEvent.press(getButton('Use'));
  await screen.findByText('Confirm and send');

  const { images } = await account.findReceipt(receipt.id);
  expect(getImageSize(account.imageFiles.files.get(images.upload))).toEqual({
    width: 360,
    height: 180,
  });
});

test('changes nothing on Cancel', async () => {
  const { account, receipt } = await openCropFromRead();
  fireEvent.press(getButton('Rotate 90° clockwise'));
  fireEvent.press(getButton('Cancel'));
  await screen.findByText('Confirm and send');

  expect((await account.findReceipt(receipt.id)).images).toEqual(receipt.images);
  expect(account.imageFiles.deletedTemporaryUris).toEqual([]);
});

test('says so when the original is missing', async () => {
  const account = createTestAccount();
  const receipt = await account.addReceipt();
  await account.imageFiles.deleteFile(receipt.images.original);
  await renderApp('Crop', { account, params: { receiptId: receipt.id } });
  expect(await screen.findByText('The original photo is missing')).toBeOnTheScreen();
});

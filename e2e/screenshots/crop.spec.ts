import {
  dragCorner,
  getUseButton,
  pressShutter,
  setCaptureControls,
  captureSample,
  startCornerDrag,
} from '../support/camera';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

test.beforeEach(({ page, t }) => openAppWithNewAccount(page, t));

test('Crop with a detected receipt', async ({ page, t }) => {
  await captureSample(page, t);
  await expect(page.getByText(t('crop.statuses.detected'))).toBeVisible();
  await saveScreenshots(page, 'crop-detected');

  await saveScreenshots(page, 'crop-dragging', async () => {
    await page.mouse.up();
    await startCornerDrag(page, t, 'topRight', { x: 1, y: -1 });
  });
  await page.mouse.up();

  await page.getByRole('button', { name: t('crop.rotate') }).click();
  await saveScreenshots(page, 'crop-rotated');

  await dragCorner(page, t, 'topRight', { x: -125, y: 80 });
  await expect(page.getByText(t('crop.statuses.notConvex'))).toBeVisible();
  await saveScreenshots(page, 'crop-invalid-shape');
});

test('Crop with a poor photo', async ({ page, t }) => {
  await captureSample(page, t, 'noReceipt');
  await expect(page.getByText(t('crop.statuses.notDetected'))).toBeVisible();
  await saveScreenshots(page, 'crop-adjust-corners');
  await page.getByRole('button', { name: t('crop.retake') }).click();

  await captureSample(page, t, 'blurred');
  await expect(page.getByText(t('crop.hints.blur'))).toBeVisible();
  await saveScreenshots(page, 'crop-photo-warning');
});

test('Crop while detecting', async ({ page, t }) => {
  await captureSample(page, t);
  await setCaptureControls(page, { workletFault: 'hangs' });
  await saveScreenshots(page, 'crop-detecting', async () => {
    await page.getByRole('button', { name: t('crop.retake') }).click();
    await pressShutter(page, t);
    await expect(page.getByTestId('corner-editor').locator('img').first()).toBeVisible();
  });
});

test('Crop after Use', async ({ page, t }) => {
  await captureSample(page, t);
  await setCaptureControls(page, { workletFault: 'fails' });
  await getUseButton(page, t).click();
  await expect(page.getByText(t('crop.statuses.flatteningFailed'))).toBeVisible();
  await saveScreenshots(page, 'crop-flattening-failed');

  await setCaptureControls(page, { workletFault: 'hangs' });
  await getUseButton(page, t).click();
  await expect(page.getByText(t('crop.statuses.flattening'))).toBeVisible();
  await saveScreenshots(page, 'crop-flattening');
});

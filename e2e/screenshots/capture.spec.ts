import type { Page } from '@playwright/test';

import type { Translate } from '@/infrastructure/localization/translator';

import type { CaptureControls } from '../../dev/services/captureControls';
import { pressShutter, setCaptureControls } from '../support/camera';
import { openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

async function reopenCapture(page: Page, t: Translate, controls: Partial<CaptureControls>) {
  await openTab(page, t, 'settings');
  await setCaptureControls(page, controls);
  await openTab(page, t, 'capture');
}

test.beforeEach(async ({ page, t }) => {
  await openAppWithNewAccount(page, t);
  await expect(page.getByRole('button', { name: t('capture.shutter') })).toBeEnabled();
});

test('Capture without a camera image', async ({ page, t }) => {
  await reopenCapture(page, t, { permission: 'undetermined', permissionAnswer: 'blocked' });
  await expect(page.getByText(t('capture.permissionRequest.title'))).toBeVisible();
  await saveScreenshots(page, 'capture-permission-not-asked');

  await page.getByRole('button', { name: t('capture.permissionRequest.action') }).click();
  await expect(page.getByText(t('capture.permissionDenied.title'))).toBeVisible();
  await saveScreenshots(page, 'capture-permission-denied');

  await reopenCapture(page, t, { permission: 'granted', cameraFault: 'missing' });
  await expect(page.getByText(t('capture.unavailable.title'))).toBeVisible();
  await saveScreenshots(page, 'capture-no-camera');
});

test('Capture with a live camera', async ({ page, t }) => {
  await saveScreenshots(page, 'capture-live');

  await page.getByRole('button', { name: t('capture.turnTorchOn') }).click();
  await saveScreenshots(page, 'capture-torch');
  await page.getByRole('button', { name: t('capture.turnTorchOff') }).click();

  await page.getByRole('radio', { name: t('capture.zoomFactor', { factor: 2 }) }).click();
  await saveScreenshots(page, 'capture-zoom');
  await page.getByRole('radio', { name: t('capture.zoomFactor', { factor: 1 }) }).click();

  await saveScreenshots(page, 'capture-focus-ring', async () => {
    const point = { x: page.viewportSize()!.width / 2, y: 260 };
    await page.mouse.click(point.x, point.y);
    await expect.poll(() => page.evaluate(() => window.cameraFocusPoint)).toEqual(point);
  });
});

test('Capture after the shutter', async ({ page, t }) => {
  await page.evaluate(() => localStorage.setItem('reshipa.storageFull', 'true'));
  await pressShutter(page, t);
  await expect(page.getByText(t('errors.codes.storage_full'))).toBeVisible();
  await saveScreenshots(page, 'capture-storage-full');
  await page.evaluate(() => localStorage.removeItem('reshipa.storageFull'));

  await setCaptureControls(page, { cameraFault: 'captureFails' });
  await pressShutter(page, t);
  await expect(page.getByText(t('capture.captureFailed'))).toBeVisible();
  await saveScreenshots(page, 'capture-failed');

  await setCaptureControls(page, { cameraFault: 'captureHangs' });
  await saveScreenshots(page, 'capture-capturing', async () => {
    // On a slow machine, the capture times out between two devices.
    const status = page.getByText(t('capture.capturing'));
    if (await status.isHidden()) await pressShutter(page, t);
    await expect(status).toBeVisible();
  });
});

import { expect, type Page } from '@playwright/test';

import type { Point } from '@/common/geometry';
import type { Translate } from '@/infrastructure/localization/translator';

import { createSample, type SampleName } from '../../dev/samples/samples';
import type { CaptureControls } from '../../dev/services/captureControls';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
type CornerName = (typeof CORNER_NAMES)[number];

export function setCaptureControls(page: Page, controls: Partial<CaptureControls>) {
  return page.evaluate((values) => window.setCaptureControls(values), controls);
}

/** Returns the corners, values and text positions of a sample, dated today in the page's zone. */
export async function getSample(page: Page, name: SampleName = 'stationery') {
  return createSample(name, await page.evaluate(() => new Date().toLocaleDateString('sv')));
}

export function pressShutter(page: Page, t: Translate) {
  return page.getByRole('button', { name: t('capture.shutter') }).click();
}

export function getUseButton(page: Page, t: Translate) {
  return page.getByRole('button', { name: t('crop.use'), exact: true });
}

function getHandle(page: Page, t: Translate, name: CornerName) {
  return page.getByRole('slider', { name: t(`crop.corners.${name}`) });
}

/** Waits until detection has ended and the handles have stopped moving. */
export async function waitForDetection(page: Page, t: Translate) {
  const handle = getHandle(page, t, 'topLeft');
  await expect(handle).toBeEnabled();
  await page.waitForTimeout(400);
  await handle.hover();
}

/** Goes from Capture to Crop with a sample scene. */
export async function captureSample(
  page: Page,
  t: Translate,
  scene: CaptureControls['scene'] = 'stationery',
) {
  await setCaptureControls(page, { scene });
  await pressShutter(page, t);
  await waitForDetection(page, t);
}

/** Presses Use and waits until Crop has closed. */
export async function acceptCrop(page: Page, t: Translate) {
  await getUseButton(page, t).click();
  await getUseButton(page, t).waitFor({ state: 'detached' });
}

/** Returns where the four handles are drawn, in 0–1 coordinates of the displayed photo. */
export async function getHandlePositions(page: Page, t: Translate): Promise<Point[]> {
  const photo = (await page.getByTestId('corner-editor').locator('img').first().boundingBox())!;
  return Promise.all(
    CORNER_NAMES.map(async (name) => {
      const { x, y, width, height } = (await getHandle(page, t, name).boundingBox())!;
      return {
        x: (x + width / 2 - photo.x) / photo.width,
        y: (y + height / 2 - photo.y) / photo.height,
      };
    }),
  );
}

/** Moves a handle by `offset` in points, and keeps the pointer down. */
export async function startCornerDrag(page: Page, t: Translate, name: CornerName, offset: Point) {
  const { x, y, width, height } = (await getHandle(page, t, name).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 5 });
}

export async function dragCorner(page: Page, t: Translate, name: CornerName, offset: Point) {
  await startCornerDrag(page, t, name, offset);
  await page.mouse.up();
}

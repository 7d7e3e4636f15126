import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import type { Point } from '@/common/geometry';

/** Returns the grey level, 0–255, that `element` shows at `point` in its 0–1 coordinates. */
export async function getLuminance(element: Locator, point: Point) {
  const { data, info } = await sharp(await element.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return data[Math.floor(point.y * info.height) * info.width + Math.floor(point.x * info.width)];
}

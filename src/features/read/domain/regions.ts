import { clamp, type Point, type Size } from '@/common/geometry';
import type { Region } from '@/features/receipts/domain/receipt';

/** The context that the reader needs above and below a region, in image widths. */
const TAP_MARGIN = 0.15;
const BOX_MARGIN = 0.1;

/** A full-width strip of the image, in 0–1 coordinates that fall on whole pixels. */
export type Band = Pick<Region, 'y' | 'h'>;

/** Returns the region between two image points, cut to the image. Equal points make a tap. */
export function createRegion(start: Point, end: Point): Region {
  const x = clamp(Math.min(start.x, end.x), 0, 1);
  const y = clamp(Math.min(start.y, end.y), 0, 1);
  return {
    x,
    y,
    w: clamp(Math.max(start.x, end.x), 0, 1) - x,
    h: clamp(Math.max(start.y, end.y), 0, 1) - y,
  };
}

export function getRegionCenter({ x, y, w, h }: Region): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function getBand(region: Region, { width, height }: Size): Band {
  const marginPx = (region.h === 0 ? TAP_MARGIN : BOX_MARGIN) * width;
  const topPx = Math.max(0, Math.floor(region.y * height - marginPx));
  const bottomPx = Math.min(height, Math.ceil((region.y + region.h) * height + marginPx));
  return { y: topPx / height, h: (bottomPx - topPx) / height };
}

function mapRegionY({ x, y, w, h }: Region, mapY: (y: number) => number): Region {
  return createRegion({ x, y: mapY(y) }, { x: x + w, y: mapY(y + h) });
}

export function toBandRegion(imageRegion: Region, band: Band): Region {
  return mapRegionY(imageRegion, (y) => (y - band.y) / band.h);
}

export function toImageRegion(bandRegion: Region, band: Band): Region {
  return mapRegionY(bandRegion, (y) => band.y + y * band.h);
}

import { getSignedArea, interpolateCorners, toPixelCoordinates } from '../corners';
import type { RgbaImage } from '../image';
import { hashCoordinates } from './noise';
import type { Scene } from './renderScene';

const { exp, min } = Math;

/** Builds an image of the same size, with a level of sensor noise on top of `getValue`. */
function mapChannels(
  { width, height }: RgbaImage,
  getValue: (x: number, y: number, channel: number) => number,
): RgbaImage {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const noise = 2 * hashCoordinates(x, y, 0) - 1;
      for (let channel = 0; channel < 3; channel++) {
        data[(y * width + x) * 4 + channel] = getValue(x, y, channel) + noise;
      }
    }
  }
  return { data: new Uint8Array(data.buffer), width, height };
}

export function applyMotionBlur(image: RgbaImage, lengthPx: number, angle: number): RgbaImage {
  const { data, width } = image;
  const sums = new Uint16Array(data.length);
  for (let step = 0; step < lengthPx; step++) {
    const distance = step - (lengthPx - 1) / 2;
    const shift =
      4 * (Math.round(distance * Math.sin(angle)) * width + Math.round(distance * Math.cos(angle)));
    for (let index = 0; index < data.length; index++) {
      const isInside = index + shift >= 0 && index + shift < data.length;
      sums[index] += data[isInside ? index + shift : index];
    }
  }
  return mapChannels(image, (x, y, channel) => sums[(y * width + x) * 4 + channel] / lengthPx);
}

export function applyDefocus(image: RgbaImage, diameterPx: number): RgbaImage {
  return applyMotionBlur(applyMotionBlur(image, diameterPx, 0), diameterPx, Math.PI / 2);
}

export function applyGain(image: RgbaImage, gain: number): RgbaImage {
  return mapChannels(
    image,
    (x, y, channel) => image.data[(y * image.width + x) * 4 + channel] * gain,
  );
}

/** Adds a reflection at (`u`, `v`) on the paper. Its core whitens `areaFraction` of the paper. */
export function addGlare(
  { image, corners }: Scene,
  u: number,
  v: number,
  areaFraction: number,
): RgbaImage {
  const outline = toPixelCoordinates(corners, image);
  const center = interpolateCorners(outline, u, v);
  const squaredRadius = (areaFraction * Math.abs(getSignedArea(outline))) / Math.PI;
  return mapChannels(image, (x, y, channel) => {
    const squaredDistance = (x - center.x) ** 2 + (y - center.y) ** 2;
    const value = image.data[(y * image.width + x) * 4 + channel];
    return value + (255 - value) * min(1, exp(1 - squaredDistance / squaredRadius));
  });
}

/** Crops the photo so that about `fraction` of the paper's height is outside the frame. */
export function truncatePaper(
  { image, corners }: Scene,
  side: 'top' | 'bottom',
  fraction: number,
): RgbaImage {
  const [, top, bottom] = corners
    .map(({ y }) => y * image.height)
    .sort((first, second) => first - second);
  const firstRow = side === 'top' ? Math.round(top + fraction * (bottom - top)) : 0;
  const endRow = side === 'top' ? image.height : Math.round(bottom - fraction * (bottom - top));
  const data = image.data.slice(firstRow * image.width * 4, endRow * image.width * 4);
  return { data, width: image.width, height: endRow - firstRow };
}

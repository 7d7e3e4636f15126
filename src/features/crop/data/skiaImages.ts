'worklet';

import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkData,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '@/common/geometry';

import type { Homography } from '../domain/homography';
import type { RgbaImage } from '../domain/image';

/** Frees the native memory of `resource` when `callback` ends, not at a later garbage collection. */
export function runWithDisposal<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  callback: (resource: Resource) => Result,
): Result {
  try {
    return callback(resource);
  } finally {
    resource.dispose();
  }
}

export function decodeImage(data: SkData): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (image === null) throw new Error('data is not an image that Skia can decode');
  return image;
}

/** A CPU surface has no texture size limit and needs no GPU context on the worklet thread. */
function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`could not allocate a surface with width ${width} and height ${height}`);
  }
  return surface;
}

/** `MipmapMode.Linear` would blend in a level of more than twice the output size, which aliases. */
function drawResizedImage(canvas: SkCanvas, image: SkImage, size: Size): void {
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
}

export function resizeImage(image: SkImage, size: Size): SkImage {
  return runWithDisposal(createSurface(size), (surface) => {
    drawResizedImage(surface.getCanvas(), image, size);
    return surface.makeImageSnapshot();
  });
}

/** Skia uses no mipmaps under perspective, so `homography` must shrink by less than 2. */
export function warpImage(image: SkImage, homography: Homography, size: Size): SkImage {
  return runWithDisposal(createSurface(size), (surface) => {
    const canvas = surface.getCanvas();
    canvas.concat(homography);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
    return surface.makeImageSnapshot();
  });
}

export function compositeOnWhite(image: SkImage): SkImage {
  const size = { width: image.width(), height: image.height() };
  return runWithDisposal(createSurface(size), (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
    return surface.makeImageSnapshot();
  });
}

export function readResizedPixels(image: SkImage, size: Size): RgbaImage {
  const { width, height } = size;
  return runWithDisposal(createSurface(size), (surface) => {
    const canvas = surface.getCanvas();
    drawResizedImage(canvas, image, size);
    const data = canvas.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (data === null) {
      throw new Error(`could not read pixels with width ${width} and height ${height}`);
    }
    return { width, height, data: data as Uint8Array };
  });
}

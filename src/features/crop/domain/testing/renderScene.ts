import type { Size } from '@/common/geometry';

import { type Corners, getSignedArea, type Quadrilateral, toPixelCoordinates } from '../corners';
import { getUnitSquareHomography, invertHomography } from '../homography';
import { ANALYSIS_LONG_SIDE_PX, type RgbaImage } from '../image';
import { type BackgroundName, createBackground, type Shader } from './backgrounds';
import { type PaperPose, projectPaper } from './camera';
import {
  type Color,
  createRandom,
  hashCoordinates,
  mixColors,
  sampleNoise,
  scaleColor,
} from './noise';
import { createPrintPattern } from './printPattern';

const { abs, hypot, max, min } = Math;

export interface SceneOptions extends PaperPose {
  seed: number;
  size: Size;
  background: BackgroundName;
  paperColor: Color;
  /** Outward bulge of the left and right sides, as a fraction of the short side. */
  curl: number;
  hasPaper: boolean;
  hasFold: boolean;
  hasTear: boolean;
  hasThumb: boolean;
  hasShadow: boolean;
}

export interface Scene {
  image: RgbaImage;
  corners: Corners;
}

const DEFAULT_OPTIONS: SceneOptions = {
  seed: 1,
  size: { width: ANALYSIS_LONG_SIDE_PX * 0.75, height: ANALYSIS_LONG_SIDE_PX },
  background: 'darkMat',
  paperColor: [236, 237, 240],
  aspectRatio: 0.5,
  rotationDegrees: 5,
  tiltDegrees: 10,
  tiltDirectionDegrees: 270,
  frameCoverage: 0.8,
  focalLengthMm: 26,
  curl: 0,
  hasPaper: true,
  hasFold: false,
  hasTear: false,
  hasThumb: false,
  hasShadow: false,
};

const SKIN_COLOR: Color = [205, 150, 125];
const SENSOR_NOISE_AMPLITUDE = 5;

function addPaper(background: Shader, outline: Quadrilateral, options: SceneOptions): Shader {
  const random = createRandom(options.seed, 3);
  const width = max(1, options.aspectRatio);
  const height = width / options.aspectRatio;
  const pixelSize = Math.sqrt((width * height) / getSignedArea(outline));
  const [a, b, c, d, e, f, g, h, i] = invertHomography(getUnitSquareHomography(outline));
  const isInked = createPrintPattern(width, height, options.seed);
  const inkOpacity = random(0.6, 0.88);
  const foldY = height * random(0.3, 0.7);
  const foldShift = options.hasFold ? random(-0.03, 0.03) : 0;
  const foldGain = options.hasFold ? random(0.8, 0.93) : 1;
  const tearSize = random(0.08, 0.2);
  const thumbY = height * random(0.2, 0.95);
  const contactShadow = { opacity: random(0.08, 0.3), x: random(-2, 2), y: random(-2, 2) };

  /** Distance in pixels from the outline: positive inside the paper. */
  function getDepth(x: number, y: number): number {
    const depth = min(x, y, width - x, height - y);
    if (!options.hasTear) return depth / pixelSize;
    const roughness = 0.012 * sampleNoise(x * 25, y * 25, options.seed);
    return min(depth, y + roughness, (x + y - tearSize) * 0.7 + roughness) / pixelSize;
  }

  function getPaperColor(x: number, y: number): Color {
    const offset = pixelSize / 3;
    const inkCoverage =
      (Number(isInked(x - offset, y - offset)) +
        Number(isInked(x, y + offset)) +
        Number(isInked(x + offset, y))) /
      3;
    const shading = (y > foldY ? foldGain : 1) + 0.015 * sampleNoise(x * 3, y * 3, options.seed);
    return scaleColor(options.paperColor, shading * (1 - inkOpacity * inkCoverage));
  }

  return (photoX, photoY) => {
    const w = g * photoX + h * photoY + i;
    const u = (a * photoX + b * photoY + c) / w;
    const v = (d * photoX + e * photoY + f) / w;
    const y = v * height;
    const x =
      u * width -
      options.curl * 4 * v * (1 - v) * (2 * u - 1) +
      foldShift * min(y / foldY, (height - y) / (height - foldY));

    const depth = getDepth(x, y);
    const shadowDepth = getDepth(x + contactShadow.x * pixelSize, y + contactShadow.y * pixelSize);
    const shadowGain = 1 - contactShadow.opacity * min(1, max(0, 0.7 + shadowDepth / 4));
    let color = scaleColor(background(photoX, photoY), shadowGain);
    if (depth > -1) color = mixColors(color, getPaperColor(x, y), 0.5 + depth / 1.5);
    if (!options.hasThumb) return color;

    const thumbDepth = 0.11 - hypot(max(0, width - 0.06 - x), abs(y - thumbY - (x - width) * 0.4));
    return mixColors(color, scaleColor(SKIN_COLOR, 0.8 + 2 * thumbDepth), thumbDepth / pixelSize);
  };
}

function addLighting(scene: Shader, { seed, size, hasShadow }: SceneOptions): Shader {
  const random = createRandom(seed, 4);
  const exposure = random(0.78, 1);
  const shadowOpacity = hasShadow ? random(0.25, 0.55) : 0;
  const penumbraPx = random(4, 50);
  const angle = random(0, 2 * Math.PI);
  const [normalX, normalY] = [Math.cos(angle), Math.sin(angle)];
  const [originX, originY] = [size.width * random(0.35, 0.65), size.height * random(0.3, 0.7)];

  return (x, y) => {
    const variation = sampleNoise(x / 400, y / 400, seed + 1);
    const shadowDepth = (x - originX) * normalX + (y - originY) * normalY + 50 * variation;
    const shadowGain = 1 - shadowOpacity * min(1, max(0, shadowDepth / penumbraPx));
    return scaleColor(scene(x, y), exposure * shadowGain * (1 + 0.05 * variation));
  };
}

/** Renders a deterministic photo of a receipt, together with its true corners. */
export function renderScene(overrides: Partial<SceneOptions> = {}): Scene {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const { width, height } = options.size;
  const corners = projectPaper(options, options.size);
  const background = createBackground(options.background, options.seed);
  const outline = toPixelCoordinates(corners, options.size);
  const shader = addLighting(
    options.hasPaper ? addPaper(background, outline, options) : background,
    options,
  );

  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = shader(x + 0.5, y + 0.5);
      for (let channel = 0; channel < 3; channel++) {
        const noise = hashCoordinates(x * 3 + channel, y, options.seed) - 0.5;
        data[(y * width + x) * 4 + channel] = color[channel] + SENSOR_NOISE_AMPLITUDE * noise;
      }
    }
  }
  return { image: { data: new Uint8Array(data.buffer), width, height }, corners };
}

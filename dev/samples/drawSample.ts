import { clamp, getDistance, type Size } from '@/common/geometry';
import { type Quadrilateral, toPixelCoordinates } from '@/features/crop/domain/corners';
import { applyHomography, getFlatteningHomography } from '@/features/crop/domain/homography';

import { BODY_FONT_SIZE, type Paper } from './papers';
import type { Sample } from './samples';

export const MAT_EDGE_COLOR = '#353c47';
const FONT_FAMILIES = '"Noto Sans Mono CJK JP", "Hiragino Sans", "Yu Gothic", sans-serif';
const INK_COLOR = '#26262a';

function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error(`could not create a canvas with width ${width} and height ${height}`);
  }
  return context;
}

function drawPaper(paper: Paper, scale: number): ImageData {
  const width = Math.floor(paper.width * scale);
  const height = Math.floor(paper.height * scale);
  const context = createContext({ width, height });
  context.scale(scale, scale);
  const shading = context.createLinearGradient(0, 0, paper.width, paper.height);
  shading.addColorStop(0, '#f7f6f1');
  shading.addColorStop(1, '#e9e6dc');
  context.fillStyle = shading;
  context.fillRect(0, 0, paper.width, paper.height);

  context.fillStyle = INK_COLOR;
  context.textBaseline = 'middle';
  for (const { text, x, y, align, fontSize } of paper.texts) {
    const weight = fontSize > BODY_FONT_SIZE * 1.2 ? 'bold' : 'normal';
    context.font = `${weight} ${fontSize}px ${FONT_FAMILIES}`;
    context.textAlign = align;
    context.fillText(text, x, y);
  }
  context.strokeStyle = INK_COLOR;
  context.setLineDash([5, 4]);
  for (const y of paper.ruleOffsets) {
    context.stroke(new Path2D(`M36 ${y}H${paper.width - 36}`));
  }
  return context.getImageData(0, 0, width, height);
}

/** A 2D canvas has no perspective transform, so each pixel is sampled bilinearly. */
function projectPaper(sample: Sample, outline: Quadrilateral): OffscreenCanvas {
  const scale = getDistance(outline[3], outline[2]) / sample.paper.width;
  const { data, width, height } = drawPaper(sample.paper, scale * 1.3);
  const homography = getFlatteningHomography(sample.corners, sample.photoSize, { width, height });
  const left = Math.floor(Math.min(...outline.map(({ x }) => x)));
  const top = Math.floor(Math.min(...outline.map(({ y }) => y)));
  const columnCount = Math.ceil(Math.max(...outline.map(({ x }) => x))) - left;
  const rowCount = Math.ceil(Math.max(...outline.map(({ y }) => y))) - top;
  const pixels = new Uint8ClampedArray(columnCount * rowCount * 4);

  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const point = applyHomography(homography, { x: left + column, y: top + row });
      const x = clamp(point.x, 0, width - 2);
      const y = clamp(point.y, 0, height - 2);
      const weightX = x - Math.floor(x);
      const weightY = y - Math.floor(y);
      for (let channel = 0; channel < 4; channel++) {
        const upper = (Math.floor(y) * width + Math.floor(x)) * 4 + channel;
        const lower = upper + width * 4;
        pixels[(row * columnCount + column) * 4 + channel] =
          (data[upper] * (1 - weightX) + data[upper + 4] * weightX) * (1 - weightY) +
          (data[lower] * (1 - weightX) + data[lower + 4] * weightX) * weightY;
      }
    }
  }
  const context = createContext(sample.photoSize);
  context.putImageData(new ImageData(pixels, columnCount), left, top);
  return context.canvas;
}

function drawMat({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = createContext({ width, height });
  const light = context.createRadialGradient(0.5, 0.5, 0, 0.5, 0.5, 0.5);
  light.addColorStop(0, '#56616f');
  light.addColorStop(1, MAT_EDGE_COLOR);
  context.fillStyle = light;
  context.scale(width, height);
  context.fillRect(0, 0, 1, 1);
  context.resetTransform();
  return context;
}

function encodeJpeg({ canvas }: OffscreenCanvasRenderingContext2D): Promise<Blob> {
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
}

export function drawEmptyMat(size: Size): Promise<Blob> {
  return encodeJpeg(drawMat(size));
}

export function drawSample(sample: Sample): Promise<Blob> {
  const context = drawMat(sample.photoSize);
  const outline = toPixelCoordinates(sample.corners, sample.photoSize);
  const outlinePath = new Path2D(`M${outline.map(({ x, y }) => `${x} ${y}`).join('L')}Z`);

  context.save();
  context.shadowColor = 'rgba(0, 0, 0, 0.45)';
  context.shadowBlur = 28;
  context.shadowOffsetY = 10;
  context.fill(outlinePath);
  context.shadowColor = 'transparent';
  context.clip(outlinePath);
  context.drawImage(projectPaper(sample, outline), 0, 0);
  context.restore();

  if (sample.blurRadiusPx > 0) {
    context.filter = `blur(${sample.blurRadiusPx}px)`;
    context.drawImage(context.canvas, 0, 0);
  }
  return encodeJpeg(context);
}

/** Returns the middle of `photo`, as a digital zoom does. */
export async function zoomPhoto(photo: Blob, zoomFactor: number): Promise<Blob> {
  if (zoomFactor === 1) return photo;
  const bitmap = await createImageBitmap(photo);
  const size = { width: bitmap.width / zoomFactor, height: bitmap.height / zoomFactor };
  const context = createContext(size);
  context.drawImage(bitmap, (size.width - bitmap.width) / 2, (size.height - bitmap.height) / 2);
  bitmap.close();
  return encodeJpeg(context);
}

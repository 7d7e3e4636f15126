'worklet';

import { getDistance } from '@/common/geometry';

import { getSignedArea, mapCorners, type Quadrilateral } from '../corners';
import { getLuma, type RgbaImage } from '../image';
import { getChromaDistance, getLumaContrast, getPixelColor, type SurfaceColor } from './color';
import { createLine, getPoint, getSides, intersectLines, type Line } from './line';

interface CutStroke {
  /** Position along the side, 0–1. */
  fraction: number;
  /** How far the side must move outwards there, in pixels. */
  shift: number;
}

/** A stroke is darker than this fraction of the paper at `STROKE_RADIUS_PX` on both sides. */
const MAX_STROKE_LUMA_RATIO = 0.72;
const STROKE_RADIUS_PX = 3;
const MAX_PAPER_CHROMA_DISTANCE = 0.07;
const MAX_PAPER_SHADING = 0.55;
const MIN_STROKE_COUNT = 2;
/** Print that is separated from the side by a gap must be a row of text, not a few specks. */
const MIN_DETACHED_STROKE_COUNT = 8;
const OFFSET_STEP_PX = 2;
const MAX_ROW_GAP_PX = 12;
/** As a fraction of the square root of the outline's area. */
const MAX_EXPANSION_FRACTION = 0.15;

function hasPaperColor(color: SurfaceColor, paperColor: SurfaceColor): boolean {
  return (
    getChromaDistance(color, paperColor) < MAX_PAPER_CHROMA_DISTANCE &&
    getLumaContrast(paperColor, color) < MAX_PAPER_SHADING
  );
}

/** The positions of the strokes of print that the first `length` pixels of `line` cut through. */
function findStrokes(
  image: RgbaImage,
  line: Line,
  length: number,
  paperColor: SurfaceColor,
): number[] {
  const lumas: number[] = [];
  for (let position = 0; position < length; position++) {
    lumas.push(
      getLuma(image, line.x + position * line.directionX, line.y + position * line.directionY),
    );
  }
  const isPaperAt = (position: number): boolean => {
    const { x, y } = getPoint(line, position, 0);
    const isInFrame = x >= 0 && y >= 0 && x < image.width && y < image.height;
    return isInFrame && hasPaperColor(getPixelColor(image, x, y), paperColor);
  };

  const positions: number[] = [];
  for (let position = STROKE_RADIUS_PX; position < length - STROKE_RADIUS_PX; position++) {
    const before = position - STROKE_RADIUS_PX;
    const after = position + STROKE_RADIUS_PX;
    const minPaperLuma = lumas[position] / MAX_STROKE_LUMA_RATIO;
    if (lumas[before] <= minPaperLuma || lumas[after] <= minPaperLuma) continue;
    if (!isPaperAt(before) || !isPaperAt(after)) continue;
    positions.push(position);
    position = after;
  }
  return positions;
}

function shiftOutwards(side: Line, length: number, startShift: number, endShift: number): Line {
  return createLine(getPoint(side, 0, -startShift), getPoint(side, length, -endShift));
}

/** Scans outwards from `side` for as long as print continues. */
function findCutStrokes(
  image: RgbaImage,
  side: Line,
  length: number,
  maxShift: number,
  paperColor: SurfaceColor,
): CutStroke[] {
  const strokes: CutStroke[] = [];
  let shift = 0;
  for (
    let offset = 0;
    offset <= Math.min(maxShift, shift + MAX_ROW_GAP_PX);
    offset += OFFSET_STEP_PX
  ) {
    const positions = findStrokes(
      image,
      shiftOutwards(side, length, offset, offset),
      length,
      paperColor,
    );
    if (positions.length < (offset === shift ? MIN_STROKE_COUNT : MIN_DETACHED_STROKE_COUNT)) {
      continue;
    }
    shift = offset + OFFSET_STEP_PX;
    for (const position of positions) strokes.push({ fraction: position / length, shift });
  }
  return strokes;
}

/** Moves both ends of `side` or only one, whichever encloses `strokes` with the least added area. */
function shiftPastStrokes(side: Line, length: number, strokes: CutStroke[]): Line {
  const parallelShift = Math.max(0, ...strokes.map(({ shift }) => shift));
  const startShift = Math.max(0, ...strokes.map(({ shift, fraction }) => shift / (1 - fraction)));
  const endShift = Math.max(0, ...strokes.map(({ shift, fraction }) => shift / fraction));
  if (startShift < Math.min(2 * parallelShift, endShift)) {
    return shiftOutwards(side, length, startShift, 0);
  }
  if (endShift < 2 * parallelShift) return shiftOutwards(side, length, 0, endShift);
  return shiftOutwards(side, length, parallelShift, parallelShift);
}

/** Moves each side outwards until it cuts no print, which the chord of a curled edge can do. */
export function enclosePrint(
  image: RgbaImage,
  corners: Quadrilateral,
  paperColor: SurfaceColor,
): Quadrilateral {
  const maxShift = MAX_EXPANSION_FRACTION * Math.sqrt(getSignedArea(corners));
  const sides = getSides(corners).map((side, index) => {
    const length = getDistance(corners[index], corners[(index + 1) % 4]);
    return shiftPastStrokes(
      side,
      length,
      findCutStrokes(image, side, length, maxShift, paperColor),
    );
  });
  return mapCorners(corners, (_, index) => intersectLines(sides[(index + 3) % 4], sides[index]));
}

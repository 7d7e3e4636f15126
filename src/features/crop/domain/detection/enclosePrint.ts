'worklet';

import { getDistance, getSignedArea, mapCorners, type Quadrilateral } from '../geometry';
import { getLuma, type RgbaImage } from '../image';
import { getChromaDistance, getLumaContrast, getPixelColor, type SurfaceColor } from './color';
import { getPoint, getSides, intersectLines, type Line } from './line';

/** A stroke is darker than this fraction of the paper at `STROKE_RADIUS_PX` on both sides. */
const MAX_STROKE_LUMA_RATIO = 0.72;
const STROKE_RADIUS_PX = 3;
const MAX_PAPER_CHROMA_DISTANCE = 0.07;
const MAX_PAPER_SHADING = 0.45;
const MIN_STROKE_COUNT = 2;
/** Print that is separated from the side by a gap must be a row of text, not a few specks. */
const MIN_DETACHED_STROKE_COUNT = 8;
const OFFSET_STEP_PX = 2;
const MAX_ROW_GAP_PX = 12;
const MAX_EXPANSION_FRACTION = 0.15;

function hasPaperColor(color: SurfaceColor, paperColor: SurfaceColor): boolean {
  return (
    getChromaDistance(color, paperColor) < MAX_PAPER_CHROMA_DISTANCE &&
    getLumaContrast(paperColor, color) < MAX_PAPER_SHADING
  );
}

/** Counts the strokes of print that the first `length` pixels of `line` cut through. */
function countStrokes(
  image: RgbaImage,
  line: Line,
  length: number,
  paperColor: SurfaceColor,
): number {
  const lumas: number[] = [];
  for (let position = 0; position < length; position++) {
    lumas.push(
      getLuma(image, line.x + position * line.directionX, line.y + position * line.directionY),
    );
  }
  const isPaperAt = (position: number): boolean => {
    const { x, y } = getPoint(line, position, 0);
    return hasPaperColor(getPixelColor(image, x, y), paperColor);
  };

  let strokeCount = 0;
  for (let position = STROKE_RADIUS_PX; position < length - STROKE_RADIUS_PX; position++) {
    const before = position - STROKE_RADIUS_PX;
    const after = position + STROKE_RADIUS_PX;
    const minPaperLuma = lumas[position] / MAX_STROKE_LUMA_RATIO;
    if (lumas[before] <= minPaperLuma || lumas[after] <= minPaperLuma) continue;
    if (!isPaperAt(before) || !isPaperAt(after)) continue;
    strokeCount++;
    position = after;
  }
  return strokeCount;
}

function shiftOutwards(side: Line, distance: number): Line {
  const { x, y } = getPoint(side, 0, -distance);
  return { x, y, directionX: side.directionX, directionY: side.directionY };
}

/** Moves each side outwards until it cuts no print, as a straight side of curled paper would. */
export function enclosePrint(
  image: RgbaImage,
  corners: Quadrilateral,
  paperColor: SurfaceColor,
): Quadrilateral {
  const maxShift = MAX_EXPANSION_FRACTION * Math.sqrt(getSignedArea(corners));
  const sides = getSides(corners).map((side, index) => {
    const length = getDistance(corners[index], corners[(index + 1) % 4]);
    let shift = 0;
    for (
      let offset = 0;
      offset <= Math.min(maxShift, shift + MAX_ROW_GAP_PX);
      offset += OFFSET_STEP_PX
    ) {
      const strokeCount = countStrokes(image, shiftOutwards(side, offset), length, paperColor);
      const minCount = offset === shift ? MIN_STROKE_COUNT : MIN_DETACHED_STROKE_COUNT;
      if (strokeCount >= minCount) shift = offset + OFFSET_STEP_PX;
    }
    return shiftOutwards(side, shift);
  });
  return mapCorners(corners, (_, index) => intersectLines(sides[(index + 3) % 4], sides[index]));
}

'worklet';

import { getDistance, type Point } from '@/common/geometry';

import { saturateValue } from '../statistics';
import {
  getChromaDistance,
  getColorDistance,
  getColorSimilarity,
  getLumaContrast,
  type SurfaceColor,
} from './color';
import { createLine } from './line';
import { sampleBesideLine, type Surface } from './surface';

/** Means along one side, each 0–1. */
export interface SideFeatures {
  /** The color outside differs from the color inside, also further out. */
  colorStep: number;
  /** Print on paper-colored surface outside the side. */
  outsideInk: number;
  /** Print directly inside the side, where paper has a margin. */
  marginInk: number;
  /** The surface directly inside has the paper's color. */
  marginSimilarity: number;
  /** The surface darkens or changes hue towards the side, as a curled edge does. */
  marginShading: number;
}

const SIDE_SAMPLE_COUNT = 12;
const NEAR_OFFSET_PX = 4;
const MIDDLE_OFFSET_PX = 11;
/** Consecutive samples cycle through these, so that a row of text cannot fall between them. */
const FAR_OFFSETS_PX = [20, 27, 34];
const HALF_SATURATION_DISTANCE = 0.05;

export function measureSide(
  surface: Surface,
  start: Point,
  end: Point,
  paperColor: SurfaceColor,
): SideFeatures {
  const line = createLine(start, end);
  const spacing = getDistance(start, end) / SIDE_SAMPLE_COUNT;
  let colorStep = 0;
  let outsideInk = 0;
  let marginInk = 0;
  let marginSimilarity = 0;
  let marginShading = 0;

  for (let index = 0; index < SIDE_SAMPLE_COUNT; index++) {
    const position = (index + 0.5) * spacing;
    const farOffset = FAR_OFFSETS_PX[index % FAR_OFFSETS_PX.length];
    const inside = sampleBesideLine(surface, line, position, NEAR_OFFSET_PX);
    const middle = sampleBesideLine(surface, line, position, -MIDDLE_OFFSET_PX);
    const far = sampleBesideLine(surface, line, position, -farOffset);
    const deep = sampleBesideLine(surface, line, position, MIDDLE_OFFSET_PX);
    marginShading += saturateValue(
      getChromaDistance(inside, deep) + Math.max(0, getLumaContrast(deep, inside)) / 2,
      HALF_SATURATION_DISTANCE,
    );

    const distance = Math.min(getColorDistance(inside, middle), getColorDistance(inside, far));
    colorStep += saturateValue(distance, HALF_SATURATION_DISTANCE);
    outsideInk += Math.max(
      middle.ink * getColorSimilarity(middle, paperColor),
      far.ink * getColorSimilarity(far, paperColor),
    );
    marginInk += inside.ink;
    marginSimilarity += getColorSimilarity(inside, paperColor);
  }
  return {
    colorStep: colorStep / SIDE_SAMPLE_COUNT,
    outsideInk: outsideInk / SIDE_SAMPLE_COUNT,
    marginInk: marginInk / SIDE_SAMPLE_COUNT,
    marginSimilarity: marginSimilarity / SIDE_SAMPLE_COUNT,
    marginShading: marginShading / SIDE_SAMPLE_COUNT,
  };
}

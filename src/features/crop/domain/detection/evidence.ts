'worklet';

import type { Size } from '@/common/geometry';

import { selectPrintSegments, weighBoundarySegments } from './classifySegments';
import { findEdges } from './edges';
import { measureSupport, type SupportedLine } from './edgeSupport';
import { locatePrint, type PrintEstimate } from './locatePrint';
import { mergeSegments } from './mergeSegments';
import { blurPlane } from './plane';
import { findSegments, measureStraightness, type Segment } from './segments';
import { separateInk, type Surface, SURFACE_SCALE } from './surface';
import type { WorkingImage } from './workingImage';

/** Everything that is measured once per photo, in working pixels. */
export interface Evidence {
  size: Size;
  surface: Surface;
  print: PrintEstimate;
  printSegments: Segment[];
  straightness: number;
  lines: SupportedLine[];
}

/** In 8-bit levels: just above sensor noise, because paper on a pale desk has very low contrast. */
const MIN_DETAIL_CONTRAST = 1.2;
const MIN_SURFACE_CONTRAST = 1.5;

export function collectEvidence({ luma, packedColors }: WorkingImage): Evidence {
  const surface = separateInk(packedColors);
  const print = locatePrint(surface);
  const detailEdges = findEdges([blurPlane(luma)], MIN_DETAIL_CONTRAST);
  const surfaceEdges = findEdges(
    [surface.luma, surface.warmth, surface.tint],
    MIN_SURFACE_CONTRAST,
  );
  const detailMap = findSegments(detailEdges, 1);
  const surfaceMap = findSegments(surfaceEdges, SURFACE_SCALE);
  const segments = [...detailMap.segments, ...surfaceMap.segments];
  const lines = mergeSegments(weighBoundarySegments(segments, surface, print.paperColor));
  return {
    size: { width: luma.width, height: luma.height },
    surface,
    print,
    printSegments: selectPrintSegments(detailMap.segments, surface, print.paperColor),
    straightness: measureStraightness(detailMap),
    lines: lines.map((line) => measureSupport(line, detailMap, surfaceMap)),
  };
}

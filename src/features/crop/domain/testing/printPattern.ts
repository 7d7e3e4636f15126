import { createRandom, hashCoordinates } from './noise';

const { floor, min } = Math;

/** Blank border around the print, as a fraction of the paper's short side. */
const PRINT_MARGIN = 0.05;

const GLYPH_COLUMN_COUNT = 6;
const GLYPH_ROW_COUNT = 12;

/**
 * Returns whether a point is inked, on paper of the given size whose short side is 1.
 * Rows are text of random glyphs, rules, barcodes, solid bars or blank.
 */
export function createPrintPattern(width: number, height: number, seed: number) {
  const dotSize = min(width, height) / createRandom(seed, 2)(140, 220);

  return (x: number, y: number): boolean => {
    if (min(x, y, width - x, height - y) < PRINT_MARGIN) return false;
    const dotX = floor(x / dotSize);
    const dotY = floor((y - PRINT_MARGIN) / dotSize);
    const rowIndex = floor(dotY / GLYPH_ROW_COUNT);
    const rowType = hashCoordinates(0, rowIndex, seed);
    if (rowType < 0.16) return false;
    if (rowType < 0.26) return dotY % GLYPH_ROW_COUNT === 4;
    if (rowType < 0.28) return true;
    if (rowType < 0.33) return hashCoordinates(dotX, 0, seed) < 0.5;

    const isInsideGlyph = dotX % GLYPH_COLUMN_COUNT < 5 && dotY % GLYPH_ROW_COUNT < 8;
    const isInsideWord = hashCoordinates(floor(dotX / 24) + 1, rowIndex, seed) < 0.72;
    return isInsideGlyph && isInsideWord && hashCoordinates(dotX, dotY >> 1, seed) < 0.42;
  };
}

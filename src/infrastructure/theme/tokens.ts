export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 10, input: 12, card: 16, button: 16, sheet: 24, pill: 999 } as const;

export const SHADOWS = {
  card: '0 1px 4px rgba(0, 0, 0, 0.05)',
  raised: '0 4px 14px rgba(0, 0, 0, 0.2)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TABLET_WIDTH = 768;

/** Largest text scale in bars of fixed height. All other text follows the system setting. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** At this scale ¥9,999,999 still fits on one line of a 320 pt phone. */
export const MAX_AMOUNT_FONT_SCALE = 1.5;

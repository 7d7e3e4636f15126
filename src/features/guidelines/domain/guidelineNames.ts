/** In the order of the cards on Guidelines and of the tips on Capture. */
export const GUIDELINE_NAMES = ['glare', 'background', 'clutter', 'framing', 'distance'] as const;

export type GuidelineName = (typeof GUIDELINE_NAMES)[number];

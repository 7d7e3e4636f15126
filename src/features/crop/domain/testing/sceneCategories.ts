import type { BackgroundName } from './backgrounds';
import { type Color, createRandom, type Random } from './noise';
import { renderScene, type Scene, type SceneOptions } from './renderScene';

const BACKGROUND_NAMES: BackgroundName[] = [
  'darkMat',
  'woodGrain',
  'paleDesk',
  'printedCloth',
  'checkedCloth',
];

const TICKET_COLORS: Color[] = [
  [245, 175, 105],
  [175, 222, 225],
  [218, 224, 125],
  [242, 190, 200],
];

const CATEGORY_OPTIONS = {
  darkMat: () => ({ background: 'darkMat' }),
  paleDesk: () => ({ background: 'paleDesk' }),
  woodGrain: () => ({ background: 'woodGrain' }),
  checkedCloth: () => ({ background: 'checkedCloth' }),
  printedCloth: () => ({ background: 'printedCloth' }),
  shadow: () => ({ hasShadow: true }),
  thumb: () => ({ hasThumb: true }),
  curl: (random) => ({ curl: random(-0.04, 0.04) }),
  fold: () => ({ hasFold: true }),
  tear: () => ({ hasTear: true }),
  coloredTicket: (random) => ({
    paperColor: TICKET_COLORS[Math.floor(random(0, TICKET_COLORS.length))],
    aspectRatio: 1.48,
  }),
  longReceipt: (random) => ({ aspectRatio: random(0.13, 0.25), frameCoverage: random(0.85, 0.96) }),
  anyRotation: (random) => ({ rotationDegrees: random(0, 360), tiltDegrees: random(0, 35) }),
} satisfies Record<string, (random: Random) => Partial<SceneOptions>>;

export type SceneCategory = keyof typeof CATEGORY_OPTIONS;

export const SCENE_CATEGORIES = Object.keys(CATEGORY_OPTIONS) as SceneCategory[];

function getBackgroundName(seed: number): BackgroundName {
  return BACKGROUND_NAMES[seed % BACKGROUND_NAMES.length];
}

/** Renders one scene of `category`; `seed` determines the pose, background and lighting. */
export function renderCategoryScene(category: SceneCategory, seed: number): Scene {
  const random = createRandom(seed, 5);
  return renderScene({
    seed,
    background: getBackgroundName(seed),
    aspectRatio: random(0.35, 0.8),
    rotationDegrees: random(-15, 15),
    tiltDegrees: random(0, 25),
    tiltDirectionDegrees: random(0, 360),
    frameCoverage: random(0.65, 0.94),
    ...CATEGORY_OPTIONS[category](random),
  });
}

export function renderEmptyScene(seed: number): Scene {
  return renderScene({
    seed,
    background: getBackgroundName(seed),
    hasPaper: false,
    hasShadow: seed % 2 === 0,
  });
}

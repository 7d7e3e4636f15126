import { type Color, createRandom, mixColors, type Random, sampleNoise, scaleColor } from './noise';

export type Shader = (x: number, y: number) => Color;

function createDarkMat(random: Random, seed: number): Shader {
  const color: Color = [random(25, 60), random(25, 70), random(25, 80)];
  return (x, y) => scaleColor(color, 1 + 0.12 * sampleNoise(x / 2, y / 2, seed));
}

function createPaleDesk(random: Random, seed: number): Shader {
  const level = random(205, 238);
  const color: Color = [level + random(-2, 5), level, level + random(-10, 3)];
  const mottling = random(0, 0.02);
  return (x, y) => scaleColor(color, 1 + mottling * sampleNoise(x / 60, y / 12, seed));
}

function createWoodGrain(random: Random, seed: number): Shader {
  const red = random(110, 230);
  const color: Color = [red, red * random(0.68, 0.88), red * random(0.4, 0.68)];
  const plankWidth = random(150, 500);
  const contrast = random(0.06, 0.22);
  return (x, y) => {
    const grainY = y + 14 * sampleNoise(x / 170, y / 80, seed);
    const grain =
      sampleNoise(x / 300, grainY / 9, seed) + sampleNoise(x / 50, grainY / 2, seed) / 2;
    return scaleColor(color, y % plankWidth < 3 ? 0.4 : 1 + contrast * grain);
  };
}

function createCheckedCloth(random: Random): Shader {
  const base = scaleColor([230, 226, 218], random(0.7, 1));
  const dye: Color = [random(30, 200), random(30, 160), random(30, 200)];
  const period = random(30, 150);
  const stripeWidth = period * random(0.2, 0.5);
  return (x, y) =>
    mixColors(base, dye, (Number(x % period < stripeWidth) + Number(y % period < stripeWidth)) / 2);
}

function createPrintedCloth(random: Random, seed: number): Shader {
  const base = scaleColor([228, 222, 216], random(0.75, 1));
  const firstDye: Color = [random(120, 230), random(30, 200), random(20, 90)];
  const secondDye: Color = [random(20, 90), random(60, 170), random(40, 200)];
  const size = random(30, 110);
  return (x, y) => {
    const motif = sampleNoise(x / size, y / size, seed) + sampleNoise(x / 23, y / 23, seed) / 6;
    const color = mixColors(base, motif > 0 ? firstDye : secondDye, (motif ** 2 - 0.2) * 40);
    return scaleColor(color, 1 + 0.06 * sampleNoise(x / 140, y / 18, seed));
  };
}

const SHADER_FACTORIES = {
  darkMat: createDarkMat,
  paleDesk: createPaleDesk,
  woodGrain: createWoodGrain,
  checkedCloth: createCheckedCloth,
  printedCloth: createPrintedCloth,
};

export type BackgroundName = keyof typeof SHADER_FACTORIES;

/** Keeps the rotated coordinates positive, so that `%` repeats evenly. */
const ORIGIN_OFFSET_PX = 5000;

export function createBackground(name: BackgroundName, seed: number): Shader {
  const random = createRandom(seed, 1);
  const shader = SHADER_FACTORIES[name](random, seed);
  const angle = random(0, Math.PI);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return (x, y) =>
    shader(ORIGIN_OFFSET_PX + x * cosine + y * sine, ORIGIN_OFFSET_PX + y * cosine - x * sine);
}

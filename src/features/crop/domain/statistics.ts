'worklet';

export function getSum<Item>(items: Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (let index = 0; index < items.length; index++) sum += getValue(items[index]);
  return sum;
}

export function getMean<Item>(items: Item[], getValue: (item: Item) => number): number {
  return getSum(items, getValue) / items.length;
}

/** `fraction` is at least 0 and less than 1. */
export function getQuantile(values: number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor(values.length * fraction)];
}

/** Maps 0–∞ to 0–1, so that no single large measurement outweighs the others. */
export function saturateValue(value: number, halfSaturationValue: number): number {
  return value / (value + halfSaturationValue);
}

/** Returns at most `count` items, in descending order of weight. */
export function selectTopWeighted<Item extends { weight: number }>(
  items: Item[],
  count: number,
): Item[] {
  return [...items].sort((first, second) => second.weight - first.weight).slice(0, count);
}

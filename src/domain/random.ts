import { getItemAt, sumBy } from './collections';

/** Returns a uniformly distributed integer from 0 to `exclusiveMax - 1`. */
export type GetRandomInteger = (exclusiveMax: number) => number;

const UINT32_VALUE_COUNT = 2 ** 32;

/** Maps 32-bit values to a smaller range by rejection sampling, which has no modulo bias. */
export function createRandomIntegerSource(getRandomUint32: () => number): GetRandomInteger {
  return (exclusiveMax) => {
    const rejectionThreshold = UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % exclusiveMax);
    let value = getRandomUint32();
    while (value >= rejectionThreshold) value = getRandomUint32();
    return value % exclusiveMax;
  };
}

export function shuffleItems<T>(items: readonly T[], getRandomInteger: GetRandomInteger): T[] {
  const shuffledItems = items.slice();
  for (let index = shuffledItems.length - 1; index > 0; index--) {
    const swapIndex = getRandomInteger(index + 1);
    const item = getItemAt(shuffledItems, index);
    shuffledItems[index] = getItemAt(shuffledItems, swapIndex);
    shuffledItems[swapIndex] = item;
  }
  return shuffledItems;
}

/** Picks each item with probability `weight / sum of weights`. */
export function pickWeightedItem<T extends { weight: number }>(
  items: readonly T[],
  getRandomInteger: GetRandomInteger,
): T {
  const totalWeight = sumBy(items, (item) => item.weight);
  const draw = getRandomInteger(totalWeight);
  let cumulativeWeight = 0;
  for (const item of items) {
    cumulativeWeight += item.weight;
    if (draw < cumulativeWeight) return item;
  }
  throw new RangeError(`draw ${draw} is not below totalWeight ${totalWeight}`);
}

import { createRandomIntegerSource, type GetRandomInteger } from '../src/domain/random';

/** A deterministic source: a Weyl sequence through the MurmurHash3 finalizer. */
export function createSeededRandom(seed: number): GetRandomInteger {
  let state = seed;
  return createRandomIntegerSource(() => {
    state = (state + 0x9e3779b9) | 0;
    let value = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
    return (value ^ (value >>> 16)) >>> 0;
  });
}

/** Ids with the length and shape of a UUID, unique within `series`. */
export function createIdGenerator(series = 0): () => string {
  let count = 0;
  return () =>
    `${series.toString(16).padStart(8, '0')}-0000-4000-8000-${(++count).toString(16).padStart(12, '0')}`;
}

import fc from 'fast-check';
import { createRange, sumBy } from './collections';
import { createRandomIntegerSource, pickWeightedItem } from './random';
import { getPropertyOptions } from '../../test/propertyOptions';
import { createSeededRandom } from '../../test/seededRandom';

test('W2: draws 0, 1 and 2 pick each of three equal activities once', () => {
  const items = ['A', 'B', 'C'].map((name) => ({ name, weight: 1 }));

  expect([0, 1, 2].map((draw) => pickWeightedItem(items, () => draw).name)).toEqual(['A', 'B', 'C']);
});

test('each of 1 to 100 items is picked by exactly as many draws as its weight', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 100, size: 'max' }),
      (weights) => {
        const items = weights.map((weight) => ({ weight, pickCount: 0 }));

        for (const draw of createRange(sumBy(items, (item) => item.weight)))
          pickWeightedItem(items, () => draw).pickCount++;

        expect(items.map((item) => item.pickCount)).toEqual(weights);
      },
    ),
    getPropertyOptions(200),
  );
});

test('sampled picks match the weights to within one percentage point', () => {
  const items = [1, 2, 5].map((weight) => ({ weight, pickCount: 0 }));
  const getRandomInteger = createSeededRandom(1);

  createRange(40_000).forEach(() => pickWeightedItem(items, getRandomInteger).pickCount++);

  for (const { weight, pickCount } of items)
    expect(Math.abs(pickCount / 40_000 - weight / 8)).toBeLessThan(0.01);
});

test('a value that would cause modulo bias is rejected', () => {
  const values = [2 ** 32 - 1, 7];

  expect(createRandomIntegerSource(() => values.shift())(3)).toBe(1);
});

import fc from 'fast-check';
import {
  createSegments,
  createVisibleSegments,
  getPointerAngle,
  getStopAngle,
  getTargetRotation,
} from './segments';
import { buildActivity, buildCategory, buildDocument, buildSpin } from '../../../test/factories';
import { getPropertyOptions } from '../../../test/propertyOptions';

function createWeightedSegments(weights) {
  return createSegments(
    weights.map((weight) => buildActivity({ weight })),
    buildDocument(),
  );
}

test.each([
  [[3], [360]],
  [
    [5, 1],
    [300, 60],
  ],
])('W3: weights %j give sweeps of %j degrees', (weights, expectedSweeps) => {
  expect(createWeightedSegments(weights).map(({ startAngle, endAngle }) => endAngle - startAngle)).toEqual(
    expectedSweeps,
  );
});

test('the pointer stops inside the picked segment, for 1 to 100 activities and any starting rotation', () => {
  const arbitraryWeights = fc.array(fc.integer({ min: 1, max: 5 }), {
    minLength: 1,
    maxLength: 100,
    size: 'max',
  });
  fc.assert(
    fc.property(
      arbitraryWeights,
      fc.nat(),
      fc.nat(1000),
      fc.double({ min: -20, max: 1e6, noNaN: true }),
      (weights, pick, stopStep, rotation) => {
        const segment = createWeightedSegments(weights)[pick % weights.length];

        const angle = getPointerAngle(getTargetRotation(rotation, getStopAngle(segment, stopStep / 1000), 4));

        expect(angle).toBeGreaterThan(segment.startAngle);
        expect(angle).toBeLessThan(segment.endAngle);
      },
    ),
    getPropertyOptions(500),
  );
});

test('category mode uses the category color, and the own color without a category', () => {
  const category = buildCategory({ color: '#111111' });
  const activities = [buildActivity({ categoryId: category.id }), buildActivity({ color: '#222222' })];

  const segments = createSegments(
    activities,
    buildDocument({ categories: [category], settings: { colorMode: 'category' } }),
  );

  expect(segments.map((segment) => segment.color)).toEqual(['#111111', '#222222']);
});

test('a pending result keeps its segment after it has become ineligible', () => {
  const activity = buildActivity({ onWheel: false });

  const segments = createVisibleSegments(
    buildDocument({ activities: [activity], spins: [buildSpin({ activityId: activity.id })] }),
    [],
  );

  expect(segments).toMatchObject([{ activity }]);
});

import { getLabelLayout, LABEL_GAP, LABEL_OUTER_RADIUS } from './labelLayout';
import { createRange } from '../../../domain/collections';

/** The angle that something `height` wide covers at `radius`. */
function getCoveredAngle(height, radius) {
  return (2 * Math.atan(height / 2 / radius) * 180) / Math.PI;
}

test('W4: the icon and the text stay inside a segment of any angle', () => {
  const overflowingAngles = createRange(720)
    .map((index) => (index + 1) / 2)
    .filter((sweepAngle) => {
      const layout = getLabelLayout(sweepAngle);
      if (!layout) return false;
      const iconRadius = LABEL_OUTER_RADIUS - layout.iconSize;
      const textAngle = layout.text
        ? getCoveredAngle(layout.text.lineHeight, iconRadius - LABEL_GAP - layout.text.width)
        : 0;
      return Math.max(getCoveredAngle(layout.iconSize, iconRadius), textAngle) > sweepAngle + 1e-9;
    });

  expect(overflowingAngles).toEqual([]);
});

test.each([
  [12, { text: expect.any(Object) }],
  [7, { text: null }],
])('a segment of %i degrees has the layout %j', (sweepAngle, expectedLayout) => {
  expect(getLabelLayout(sweepAngle)).toMatchObject(expectedLayout);
});

test('a segment of 2 degrees has no label', () => {
  expect(getLabelLayout(2)).toBeNull();
});

import { HEAT_COLORS, ILLUSTRATION_COLORS, THEME_COLORS, TILE_COLORS } from './colors';
import { PALETTE } from '../../domain/palette';

const MIN_CONTRAST = 4.5;

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TOKEN_PAIRS = [
  ...['text', 'textMuted', 'primary', 'dangerText'].flatMap((foreground) =>
    ['background', 'surface', 'backgroundRay'].map((background) => [foreground, background]),
  ),
  ['text', 'warningBackground'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onTabBar', 'tabBarBackground'],
];

describe.each(Object.entries(THEME_COLORS))('%s theme', (_scheme, colors) => {
  test.each(TOKEN_PAIRS)('%s is readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each([
  ...new Set([...PALETTE.map(({ color }) => color), ...Object.values(TILE_COLORS), ...HEAT_COLORS]),
])('black text is readable on %s', (color) => {
  expect(getContrast(ILLUSTRATION_COLORS.black, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

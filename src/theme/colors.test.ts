import { COURSE_TINTS, DARK_COLORS, LIGHT_COLORS, PICTURE_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'card', 'raised', 'sheet'];
const CONTAINERS = ['primaryContainer', 'warningContainer', 'dangerContainer'];
const ROLE_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'warning', 'danger'].flatMap((text) =>
    [...SURFACES, ...CONTAINERS].map((background) => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
];

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s scheme', (_scheme, colors) => {
  test.each(ROLE_PAIRS)('has readable %s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe.each([PICTURE_COLORS.background, PICTURE_COLORS.surface, ...Object.values(COURSE_TINTS)])(
  'the picture background %s',
  (background) => {
    test.each(['text', 'textSecondary'])('has readable %s', (text) => {
      expect(calculateContrast(PICTURE_COLORS[text], background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('has a visible favourite icon', () => {
      expect(calculateContrast(PICTURE_COLORS.favourite, background)).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
    });
  },
);

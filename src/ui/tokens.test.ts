import { SKY_PALETTES } from './sky/sky-palettes';
import { DARK_COLORS, LIGHT_COLORS, SKY_COLORS } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLOR_NAMES = ['text', 'textMuted', 'accent', 'danger'];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(textColors, backgroundColors) {
  return textColors
    .flatMap((textColor) => backgroundColors.map((backgroundColor) => [textColor, backgroundColor]))
    .filter((pair) => {
      const luminances = pair.map((color) => getLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO;
    });
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s text colour has enough contrast on every surface', (_, colors) => {
  const textColors = TEXT_COLOR_NAMES.map((name) => colors[name]);
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted, colors.accentMuted];

  expect(listLowContrastPairs(textColors, surfaces)).toEqual([]);
});

test.each(Object.entries(SKY_PALETTES))(
  'text has enough contrast on the upper sky and the nearest hill at %s',
  (_, { gradient, hills }) => {
    const textColors = [SKY_COLORS.text, SKY_COLORS.textMuted, SKY_COLORS.accent];

    expect(listLowContrastPairs(textColors, [gradient[0], gradient[1], hills[3]])).toEqual([]);
  },
);

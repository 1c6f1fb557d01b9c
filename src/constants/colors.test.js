import { DARK_COLORS, LIGHT_COLORS, MONOGRAM_COLORS, TONES } from './colors';

const MIN_CONTRAST = 4.5;

function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineNames(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TONE_LIST = Object.values(TONES);
const TOKEN_PAIRS = [
  ...combineNames(
    ['text', 'secondary', 'muted', 'accent', 'urgent', 'warning', 'success'],
    ['page', 'card'],
  ),
  ...combineNames(
    ['text', 'secondary'],
    TONE_LIST.map(({ background }) => background),
  ),
  ...TONE_LIST.map(({ foreground, background }) => [foreground, background]),
  ...combineNames(
    ['onBrand', 'onBrandMuted', 'onBrandPositive', 'onBrandWarning'],
    ['brand', 'gradientEnd', 'toast'],
  ),
  ...combineNames(['onBrand'], ['button', 'danger']),
  ['accent', 'selectedSegment'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_theme, themeColors) => {
  const colors = { ...themeColors, gradientEnd: themeColors.brandGradient[1] };

  test.each(TOKEN_PAIRS)('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

test.each(MONOGRAM_COLORS)('a monogram on %s reaches 4.5:1', (color) => {
  expect(computeContrast(LIGHT_COLORS.onBrand, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

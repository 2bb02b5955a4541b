import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND_PAIRS = [
  ['onSurface', 'surface'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['onSurfaceSubtle', 'surface'],
  ['onSurfaceSubtle', 'background'],
  ['onPrimary', 'primary'],
  ['primary', 'background'],
  ['error', 'background'],
  ['onError', 'error'],
  ['onAppBarVariant', 'appBar'],
  ['onAccent', 'accent'],
];

/** Relative luminance of a `#RRGGBB` color, as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (themeName, { colors, tones }) => {
  it.each(TEXT_ON_BACKGROUND_PAIRS)('has legible %s text on %s', (textColor, backgroundColor) => {
    expect(calculateContrast(colors[textColor], colors[backgroundColor])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(tones))('has a legible %s tone', (toneName, { text, fill }) => {
    expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

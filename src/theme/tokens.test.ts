import { COLORS_BY_SCHEME } from './tokens';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'textMuted', 'primary', 'dose', 'notice', 'heartRate', 'danger'];
const SURFACE_COLORS = [
  'background',
  'surface',
  'surfaceMuted',
  'primaryMuted',
  'doseMuted',
  'noticeMuted',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ['onPrimary', 'primary'],
  ['onDose', 'dose'],
  ['onDanger', 'danger'],
  ['onScrim', 'scrim'],
];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(COLORS_BY_SCHEME))(
  'has no %s text color below a contrast of 4.5',
  (_scheme, colors) => {
    const lowContrastPairs = COLOR_PAIRS.filter(
      (names) => computeContrast(names.map((name) => colors[name])) < MIN_CONTRAST,
    );

    expect(lowContrastPairs).toEqual([]);
  },
);

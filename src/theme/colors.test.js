import {DARK_COLORS, LIGHT_COLORS} from './colors';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(background => [
    ['text', background],
    ['textSecondary', background],
    ['danger', background],
  ]),
  ...['success', 'warning', 'info', 'danger'].flatMap(tone => [
    [tone, `${tone}Tint`],
    [tone, 'surface'],
  ]),
  ['text', 'surfaceRaised'],
  ['onHeaderSecondary', 'header'],
  ['onHeaderDanger', 'header'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDangerFill', 'dangerFill'],
  ['accent', 'toast'],
];

const calculateLuminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const calculateContrast = (first, second) => {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text color in the %s theme has a contrast of at least 4.5', (_scheme, colors) => {
  const lowPairs = TEXT_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );

  expect(lowPairs).toEqual([]);
});

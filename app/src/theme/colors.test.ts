import { ACCENT_NAMES } from '../domain/settings/types';
import { createColors, mixColors } from './colors';

const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'opponent', 'danger', 'gold'];
const SURFACES = ['background', 'surface', 'raisedSurface'];
const TINTED_COLORS = ['accent', 'opponent', 'danger', 'gold'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...TINTED_COLORS.flatMap((name) => [
    [name, `${name}Tint`],
    ['text', `${name}Tint`],
    ['secondaryText', `${name}Tint`],
    ['onAccent', name],
  ]),
];
const THEMES = ['light', 'dark'].flatMap((scheme) => ACCENT_NAMES.map((name) => [scheme, name]));

function getRelativeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(THEMES)('keeps text contrast at 4.5:1 in the %s theme with %s', (scheme, accentName) => {
  const colors = createColors(scheme, accentName);

  const failingPairs = COLOR_PAIRS.filter(
    ([text, background]) => !(getContrastRatio(colors[text], colors[background]) >= 4.5),
  );

  expect(failingPairs).toEqual([]);
});

test('mixes two colours channel by channel', () => {
  expect(mixColors('#FF0000', '#0000FF', 0.2)).toBe('#3300cc');
});

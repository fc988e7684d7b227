import { describe, expect, it } from 'vitest';

import { DARK_COLORS, LIGHT_COLORS, TONES } from './theme';

const TINTED_PAIRS = Object.values(TONES).flatMap(({ foreground, background }) =>
  [foreground, 'text', 'textSecondary', 'primary'].map((color) => [color, background]),
);
const PLAIN_PAIRS = ['background', 'surface'].flatMap((background) =>
  ['text', ...Object.values(TONES).map(({ foreground }) => foreground)].map((color) => [color, background]),
);

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexes) {
  const luminances = hexes.map((hex) => getLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it('gives all text the WCAG AA contrast of 4.5', () => {
    const failingPairs = [...TINTED_PAIRS, ...PLAIN_PAIRS, ['onPrimary', 'primary']].filter(
      ([foreground, background]) => getContrast(colors[foreground], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});

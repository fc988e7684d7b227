import { expect, it } from 'vitest';

import { createPattern, writeRectangle } from '../../packages/geometry/src/source/testing/builders';
import { renderImage } from './renderImage';

const QUALITY = { sizePx: 32, keyLightCount: 4, domeLightCount: 4 };

function getRedFraction(bytes) {
  return bytes.filter((red, index) => index % 3 === 0 && red > 1.6 * bytes[index + 1]).length / QUALITY.sizePx ** 2;
}

it('renders the same bytes each time', () => {
  expect(renderImage(createPattern(), QUALITY)).toEqual(renderImage(createPattern(), QUALITY));
});

it('fills about half of the image with a red ball', () => {
  expect(getRedFraction(renderImage(createPattern(), QUALITY))).toSatisfy(
    (fraction) => fraction > 0.4 && fraction < 0.65,
  );
});

it.each(['lying', 'draped', 'turnedBack', 'stacked', 'looped', 'wrapped', 'folded', 'rippled', 'rolled', 'worn'])(
  'keeps the fabric in view in the pose %s',
  (pose) => {
    const pattern = createPattern({ pieces: [{ name: 'Scarf', rows: writeRectangle(12, 50) }], view: { pose } });
    expect(getRedFraction(renderImage(pattern, QUALITY))).toBeGreaterThan(0.08);
  },
);

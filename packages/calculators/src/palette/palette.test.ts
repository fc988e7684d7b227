import { expect, it } from 'vitest';

import { convertHexToHsl, getShadeName, HARMONIES, parseHexCode } from './colors';
import { addColor, applyHarmony, moveColor } from './palette';

const createColors = (...hexes) => hexes.map((hex) => ({ hex, isLocked: false }));
const listHexes = (colors) => colors.map(({ hex }) => hex);

it('gives the second color the opposite hue in a complementary harmony', () => {
  const colors = applyHarmony(createColors('#bf4040', '#ffffff'), 'complementary');

  expect(colors.map(({ hex }) => convertHexToHsl(hex).h)).toEqual([0, 180]);
});

it('builds a harmony around the first locked color', () => {
  const colors = applyHarmony([...createColors('#ffffff'), { hex: '#4040bf', isLocked: true }], 'complementary');

  expect(colors.map(({ hex }) => convertHexToHsl(hex).h)).toEqual([60, 240]);
});

it('keeps every locked color', () => {
  const lockedColors = ['#112233', '#445566'].map((hex) => ({ hex, isLocked: true }));

  expect(applyHarmony([...lockedColors, ...createColors('#ffffff')], 'triadic').slice(0, 2)).toEqual(lockedColors);
});

it.each(HARMONIES)('gives eight distinct colors in the %s harmony', (harmony) => {
  const colors = applyHarmony(createColors(...Array(8).fill('#a84a32')), harmony);

  expect(new Set(listHexes(colors)).size).toBe(8);
});

it('adds a color that is not in the palette', () => {
  expect(new Set(listHexes(addColor(addColor(createColors('#ffffff', '#000000'))))).size).toBe(4);
});

it('moves a color to another index', () => {
  const colors = moveColor(createColors('#111111', '#222222', '#333333'), 0, 1);

  expect(listHexes(colors)).toEqual(['#222222', '#111111', '#333333']);
});

it.each([
  [' #AABBCC', '#aabbcc'],
  ['abc', '#aabbcc'],
  ['#abcd', undefined],
  ['red', undefined],
])('parses the hex code "%s" as %s', (text, expected) => {
  expect(parseHexCode(text)).toBe(expected);
});

it('names a color after the nearest yarn shade', () => {
  expect(getShadeName('#000000')).toBe('black');
});

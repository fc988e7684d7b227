import { expect, it } from 'vitest';

import { BALL, createPattern } from '../../packages/geometry/src/source/testing/builders';
import { getImageStamp } from './imageHash';

it.each([
  ['the description', { description: 'A sphere. It bounces.' }],
  ['the wording of a row', { pieces: [{ name: 'Body', rows: BALL.replace('inc x 6', '2 sc in each st around') }] }],
])('keeps the stamp when %s changes', (_, fields) => {
  expect(getImageStamp(createPattern(fields))).toBe(getImageStamp(createPattern()));
});

it.each([
  ['a color', { colors: { A: 'sky' } }],
  ['the view', { view: { azimuth: 20 } }],
  ['a stitch', { pieces: [{ name: 'Body', rows: BALL.replace('sc in each', 'hdc in each') }] }],
])('changes the stamp when %s changes', (_, fields) => {
  expect(getImageStamp(createPattern(fields))).not.toBe(getImageStamp(createPattern()));
});

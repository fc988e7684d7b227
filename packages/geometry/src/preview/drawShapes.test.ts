import fc from 'fast-check';
import { expect, it } from 'vitest';

import { FLAT_SAMPLES } from '../chart/testing/flatSamples';
import { createToyText, ROUND_SAMPLES } from '../chart/testing/roundSamples';
import { BALL, createToy, importText, LIMB, writeRectangle } from '../source/testing/builders';
import { drawShapes } from './drawShapes';
import { renderShapeSvg } from './renderShapeSvg';

const ARM = { name: 'Arm', rows: LIMB, attach: { to: 'Body', at: { round: 8, side: 'sides' } } };
const READABLE_SAMPLES = Object.entries({ ...FLAT_SAMPLES, ...ROUND_SAMPLES }).filter(
  ([name]) => name !== 'unreadableRow',
);
const INVALID_NUMBER = /NaN|Infinity/;

it('draws each piece of a pattern without assembly data', () => {
  expect(drawShapes(importText(`Toy\n\nBody\n${BALL}\n\nArm (make 2)\n${LIMB}`))).toMatchObject([
    { name: 'Body', copyCount: 1 },
    { name: 'Arm', copyCount: 2 },
  ]);
});

it('does not draw a border apart from its piece', () => {
  const border = 'Border\nRnd 1: Ch 1, work 80 sc evenly around the edge, join. (80)';
  expect(drawShapes(importText(`Toy\n\nBody\n${BALL}\n\n${border}`))).toMatchObject([{ name: 'Body' }]);
});

it('draws an assembled toy as one item', () => {
  expect(drawShapes(createToy(ARM))).toHaveLength(1);
});

it('draws the pieces apart once a section is renamed', () => {
  const toy = createToy(ARM);
  const sections = toy.sections.with(0, { ...toy.sections[0], name: 'Torso' });
  expect(drawShapes({ ...toy, sections })).toMatchObject([{ name: 'Torso' }, { name: 'Arm' }]);
});

it('gives no size when the number of rows is open', () => {
  expect(drawShapes(importText(`${writeRectangle(10, 3)}\nRepeat Row 3 until it is long enough.`))[0].size).toBeNull();
});

it('draws nothing for rows that cannot be read', () => {
  expect(drawShapes(importText('Row 1: work the zigzag wobble'))).toEqual([]);
});

it('keeps the path data of a blanket small', () => {
  expect(renderShapeSvg(importText(writeRectangle(150, 150))).length).toBeLessThan(100_000);
});

it.each(READABLE_SAMPLES)('draws %s with finite coordinates', (_, text) => {
  expect(renderShapeSvg(importText(text))).not.toMatch(INVALID_NUMBER);
});

it('draws any mix of increases and decreases with finite coordinates', () => {
  const cycle = fc.array(fc.constantFrom('sc', 'inc', 'dec'), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.array(cycle, { maxLength: 7 }), (rounds) => {
      expect(renderShapeSvg(importText(createToyText(rounds)))).not.toMatch(INVALID_NUMBER);
    }),
    { seed: 1, numRuns: 60 },
  );
});

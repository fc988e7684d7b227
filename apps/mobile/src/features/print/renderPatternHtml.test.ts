import { DEFAULT_SETTINGS } from '@crochet/contracts';
import { expect, it } from 'vitest';

import { createPattern } from '../tracker/testing/builders';
import { renderPatternHtml } from './renderPatternHtml';

const PATTERN = createPattern(`Mouse

Body
Rnd 1: 6 sc in magic ring (6)

Ears (make 2)
Rnd 1: 4 sc in magic ring (4)

Assembly
Sew the ears to the body.`);

it('draws a chart for each section that has rows', () => {
  expect(renderPatternHtml(PATTERN, DEFAULT_SETTINGS).match(/Chart: \w+(?=<\/h2><svg)/g)).toEqual([
    'Chart: Body',
    'Chart: Ears',
  ]);
});

it("writes the rows in the user's terms", () => {
  expect(renderPatternHtml(PATTERN, { ...DEFAULT_SETTINGS, termsStyle: 'UK' })).toContain('6 dc in magic ring (6)');
});

it("adds the user's units to a length in a note", () => {
  const pattern = { ...PATTERN, notes: ['Leave 10 cm.'] };

  expect(renderPatternHtml(pattern, { ...DEFAULT_SETTINGS, units: 'in' })).toContain('Leave 10 cm (4 in).');
});

it('prints a pattern whose open repeat exceeds the stitch limit', () => {
  const pattern = createPattern(
    'Rnd 1: 6 sc in magic ring\nRnd 2: 50 sc in each st around\nRepeat Rnd 2 until it is ruffled.',
  );

  expect(renderPatternHtml(pattern, DEFAULT_SETTINGS)).toContain('until it is ruffled');
});

it("escapes markup in the user's text", () => {
  const markup = '</title><img src=x>';
  const pattern = {
    ...PATTERN,
    title: markup,
    designerName: markup,
    notes: [markup],
    materials: [{ name: markup, qty: 1, unit: markup }],
    sections: [{ ...PATTERN.sections[0], name: markup, rows: [{ id: 'a', index: 1, label: markup, text: markup }] }],
  };

  expect(renderPatternHtml(pattern, DEFAULT_SETTINGS)).not.toContain('<img');
});

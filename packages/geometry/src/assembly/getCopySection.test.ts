import { randomUUID } from 'node:crypto';

import { formatSection, importPattern } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { getCopySection } from './getCopySection';

const TEXT = `Blanket
Colour A: teal
Colour B: cream
Colour C: rust

Square (make 4)
With A, ch 4, join with sl st to form a ring. A marker helps.
Rnd 1: 8 sc in ring (8)
Rnd 2: With B, inc in each st around (16)
Sew the squares together with A.`;

const motifs = { columns: 2, rows: 2, variants: [{}, { colors: ['B', 'C'] }] };
const BLANKET = {
  ...importPattern(TEXT, { createId: randomUUID }),
  assembly: { pieces: [{ name: 'Square', motifs }] },
};

function formatCopy(copyIndex) {
  return formatSection(getCopySection(BLANKET, BLANKET.sections[0], copyIndex));
}

it('assigns the variants to the copies in order', () => {
  expect(
    [0, 1, 2, 3].map((index) =>
      formatCopy(index)
        .match(/(?<=With )[A-C]/g)
        .join(''),
    ),
  ).toEqual(['AB', 'AB', 'BC', 'BC']);
});

it('does not replace the article "A"', () => {
  expect(formatCopy(3)).toContain('A marker helps.');
});

it('keeps the color of a closing step', () => {
  expect(formatCopy(3)).toContain('Sew the squares together with A.');
});

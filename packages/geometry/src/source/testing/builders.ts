import { importPattern } from '@crochet/pattern';

import { compilePatternSource } from '../compilePatternSource';
import { patternSourceSchema } from '../patternSource';

export const DISC = `Rnd 1: With A, 6 sc in a magic ring (6)
Rnd 2: inc x 6 (12)
Rnd 3: [sc, inc] x 6 (18)
Rnd 4: [sc 2, inc] x 6 (24)
Rnd 5: [sc 3, inc] x 6 (30)`;

export const CUP = `${DISC}
Rnds 6-10: sc in each st around (30)`;

export const BALL = `${CUP}
Rnd 11: [sc 3, dec] x 6 (24)
Rnd 12: [sc 2, dec] x 6 (18)
Rnd 13: [sc, dec] x 6 (12)
Rnd 14: dec x 6 (6)`;

/** A cup on an oval base whose chain is 8 stitches long. */
export const OVAL_CUP = `With A, ch 9.
Rnd 1: Sc in 2nd ch from hook, sc in next 6 ch, 3 sc in last ch, working along the other side of the chain, sc in next 6 ch, 2 sc in last ch (18)
Rnd 2: inc, sc 6, inc x 3, sc 6, inc x 2 (24)
Rnd 3: sc, inc, sc 6, [sc, inc] x 3, sc 6, [sc, inc] x 2 (30)
Rnd 4: sc 2, inc, sc 6, [sc 2, inc] x 3, sc 6, [sc 2, inc] x 2 (36)
Rnds 5-10: sc in each st around (36)`;

export const LIMB = `Rnd 1: With A, 6 sc in a magic ring (6)
Rnds 2-8: sc in each st around (6)`;

export function writeRectangle(stitchCount, rowCount) {
  return `With A, ch ${stitchCount + 1}.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (${stitchCount})
Rows 2-${rowCount}: Ch 1, sc in each st across, turn. (${stitchCount})`;
}

export function writeTube(stitchCount, roundCount) {
  return `With A, ch ${stitchCount}, join with sl st to form a ring.
Rnd 1: sc in each ch around (${stitchCount})
Rnds 2-${roundCount}: sc in each st around (${stitchCount})`;
}

/** A stitch is 5 mm wide and 5 mm tall. */
export function createSource(fields = {}) {
  return {
    title: 'Ball',
    description: 'A ball. It rolls.',
    difficulty: 'easy',
    access: 'free',
    published: '2026-10-05',
    yarn: { weight: 3, fiber: 'cotton' },
    hookMm: 3,
    gauge: { stitch: 'sc', stitches: 20, rows: 20 },
    colors: { A: 'red' },
    pieces: [{ name: 'Body', rows: BALL }],
    ...fields,
  };
}

export function createPattern({ category = 'amigurumi', ...fields } = {}) {
  return compilePatternSource(patternSourceSchema.parse(createSource(fields)), { slug: 'ball', category }).pattern;
}

export function createToy(...otherPieces) {
  return createPattern({ pieces: [{ name: 'Body', rows: BALL }, ...otherPieces] });
}

export function importText(text) {
  let idCount = 0;
  return importPattern(text, { createId: () => `id-${idCount++}`, termsStyle: 'US' });
}

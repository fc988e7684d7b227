import { checkPattern } from '@crochet/pattern';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listYarnSizes } from './listYarnSizes';
import { planResize, planResizeInSteps } from './planResize';
import { importLines, listLines, resizeByScale, resizeLines } from './testing/resizeText';

const FIRST_ROW = ['Ch 21.', 'Row 1: Sc in 2nd ch from hook and in each ch across, turn. (20)'];
const PLAIN_ROWS = [...FIRST_ROW, 'Rows 2-20: Ch 1, sc in each st across, turn. (20)'];
const GAUGE = 'Gauge: 10 sts and 10 rows = 10 cm';
const SHELL_ROWS = [
  'Ch 26.',
  'Row 1: Sc in 2nd ch from hook, *skip 2 ch, 5 dc in next ch, skip 2 ch, sc in next ch; rep from * across, turn. (4 shells)',
  'Row 2: Ch 3 (counts as dc), 2 dc in first sc, *sc in center dc of next shell, 5 dc in next sc; rep from * 2 more times, sc in center dc of last shell, 3 dc in last sc, turn.',
];
const CROWN_ROUNDS = [
  'Rnd 1: 6 sc in a magic ring (6)',
  'Rnd 2: inc x6 (12)',
  'Rnd 3: (sc, inc) x6 (18)',
  'Rnd 4: (2sc, inc) x6 (24)',
  'Rnd 5: (3sc, inc) x6 (30)',
];
const HAT = ['Tiny hat', ...CROWN_ROUNDS, 'Rnds 6-15: sc around (30)'];

it('can be interrupted between the rows that it plans', () => {
  const steps = [...planResizeInSteps(importLines(PLAIN_ROWS))];

  expect(steps.length).toBeGreaterThan(20);
});

describe('flat pieces', () => {
  it("rewrites the chain, runs and totals in the designer's notation", () => {
    const lines = [
      'Row 1: Ch 21, sc in 2nd ch from hook and in next 19 ch, turn - 20 sts',
      'Row 2: Ch 1, 20 sc, turn - 20 sts',
    ];

    expect(resizeLines(lines, 1.5)).toEqual([
      'Row 1: Ch 31, sc in 2nd ch from hook and in next 29 ch, turn - 30 sts',
      'Row 2: Ch 1, 30 sc, turn - 30 sts',
    ]);
  });

  it('derives the multiple from an open-ended repeat', () => {
    expect(resizeLines(SHELL_ROWS, 1.4)[0]).toBe('Ch 38.');
  });

  it('rewrites a counted repeat that is worked into lace', () => {
    expect(resizeLines(SHELL_ROWS, 1.4)[2]).toContain('rep from * 4 more times');
  });

  it('writes a count of one in the singular', () => {
    expect(resizeLines(SHELL_ROWS, 0.7)[2]).toContain('rep from * 1 more time,');
  });

  it('adds rows in pairs, so that later rows stay on their side', () => {
    expect(resizeLines(PLAIN_ROWS, 1, 1.28)[2]).toMatch(/^Rows 2-26:/);
  });

  it('renumbers the rows that a later row repeats', () => {
    const lines = [
      ...PLAIN_ROWS,
      'Row 21: Ch 1, hdc 20, turn. (20)',
      'Row 22: Ch 1, sc 20, turn. (20)',
      'Rows 23-40: Repeat Rows 21-22. (20)',
    ];

    expect(resizeLines(lines, 1, 1.5).at(-1)).toBe('Rows 33-60: Repeat Rows 31-32. (20)');
  });

  it('keeps the height of a motif', () => {
    const lines = [
      ...PLAIN_ROWS,
      'Row 21: Ch 1, [sc 3, bobble] 5 times, turn. (20)',
      'Rows 22-25: Ch 1, [sc, bobble] 10 times, turn. (20)',
    ];

    expect(resizeLines(lines, 1, 2.04).at(-1)).toMatch(/^Rows 48-51:/);
  });

  it.each([
    ['Repeat Row 2 until it measures 60" (150 cm).', 'Repeat Row 2 until it measures 90" (225 cm).'],
    ['Repeat Row 2 20 more times.', 'Repeat Row 2 40 more times.'],
  ])('lengthens "%s"', (step, expected) => {
    expect(resizeLines([...PLAIN_ROWS, step], 1, 1.5).at(-1)).toBe(expected);
  });

  it("keeps the size at the user's own gauge", () => {
    const { content } = resizeByScale(importLines(['Mat', GAUGE, ...PLAIN_ROWS]), 1, 1, { stitches: 12, rows: 13 });

    expect(listLines(content).at(-1)).toBe('Rows 2-26: Ch 1, sc in each st across, turn. (24)');
    expect(content.finishedSize).toEqual({ widthCm: 20, lengthCm: 20 });
  });

  it('resizes a back with its front', () => {
    const lines = resizeLines(['Cushion', '', 'Front', ...PLAIN_ROWS, '', 'Back', ...PLAIN_ROWS], 1.5);

    expect(lines.filter((line) => line.startsWith('Ch'))).toEqual(['Ch 31.', 'Ch 31.']);
  });

  it('keeps whole repeats and verified rows for any repeat and scale', () => {
    const property = fc.property(
      fc.integer({ min: 2, max: 9 }),
      fc.integer({ min: 4, max: 20 }),
      fc.integer({ min: 50, max: 300 }),
      (runLength, passCount, percentage) => {
        const width = (runLength + 1) * passCount + 2;
        const lines = [
          `Ch ${width + 1}.`,
          `Row 1: Sc in 2nd ch from hook and in each ch across, turn. (${width})`,
          `Row 2: Ch 1, sc, [dc ${runLength}, bobble] ${passCount} times, sc, turn. (${width})`,
        ];

        const { rows, summary } = checkPattern(resizeByScale(importLines(lines), percentage / 100).content);

        expect(summary.verifiedCount).toBe(2);
        expect(Math.abs(rows[1].producedCount - (width * percentage) / 100)).toBeLessThanOrEqual((runLength + 1) / 2);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('pieces of a fixed width', () => {
  const POINTED_SCARF = [...PLAIN_ROWS, 'Rows 21-26: Ch 1, dec, sc in each st across, turn. (14)'];

  it('offers only the length', () => {
    expect(planResize(importLines(POINTED_SCARF))).toMatchObject({ canSetWidth: false, canSetLength: true });
  });

  it('lengthens the straight rows and keeps the shaped end', () => {
    expect(resizeLines(POINTED_SCARF, 1, 2).slice(2)).toEqual([
      'Rows 2-46: Ch 1, sc in each st across, turn. (20)',
      'Rows 47-52: Ch 1, dec, sc in each st across, turn. (14)',
    ]);
  });
});

describe('hats', () => {
  it.each([
    [1.2, '(8sc, inc) x4 (40)'],
    [1.4, '(9sc, inc) x4, 2sc (46)'],
  ])('spaces the increases of a round with leftover stitches again at scale %d', (scale, expected) => {
    expect(resizeLines([...HAT, 'Rnd 16: (6sc, inc) x4, 2sc (34)'], scale, scale).at(-1)).toContain(expected);
  });

  it('warns about small parts when an adult hat shrinks to fit a toddler', () => {
    const adultHat = { ...importLines(HAT), gauge: { stitches: 6, rows: 6, sizeCm: 10 } };

    expect(resizeByScale(adultHat, 0.8).content.notes).toEqual([expect.stringContaining('leave off pompoms')]);
  });

  it('adds crown rounds, with a partial last one, and deepens the body', () => {
    expect(resizeLines(HAT, 4 / 3, 4 / 3)).toEqual([
      ...CROWN_ROUNDS,
      'Rnd 6: (4sc, inc) x6 (36)',
      'Rnd 7: (8sc, inc) x4 (40)',
      'Rnds 8-20: sc around (40)',
    ]);
  });

  it('continues a staggered crown in its unstaggered notation', () => {
    const lines = ['Tiny hat', ...CROWN_ROUNDS, 'Rnd 6: (2sc, inc, 2sc) x6 (36)', 'Rnds 7-15: sc around (36)'];

    expect(resizeLines(lines, 1.1, 1.1)[6]).toBe('Rnd 7: (8sc, inc) x4 (40)');
  });

  it('removes crown rounds', () => {
    expect(resizeLines(HAT, 0.8, 0.8)).toEqual([...CROWN_ROUNDS.slice(0, 4), 'Rnds 5-12: sc around (24)']);
  });

  it('keeps a color change of a removed crown round', () => {
    const lines = HAT.map((line) => line.replace('Rnd 5: ', 'Rnd 5: With B, '));

    expect(resizeLines(lines, 0.8, 0.8)[4]).toBe('Rnd 5: With B, sc around (24)');
  });

  it('adds decrease rounds to a hat that is worked from the brim', () => {
    const lines = [
      'Brim-up hat',
      'Ch 30, join with sl st to form a ring.',
      'Rnd 1: sc in each ch around (30)',
      'Rnds 2-9: sc around (30)',
      'Rnd 10: [sc 3, dec] x 6 (24)',
      'Rnd 11: [sc 2, dec] x 6 (18)',
      'Rnd 12: [sc, dec] x 6 (12)',
      'Rnd 13: dec x 6 (6)',
    ];

    expect(resizeLines(lines, 1.2, 1.2).slice(2, 5)).toEqual([
      'Rnds 2-11: sc around (36)',
      'Rnd 12: [sc 4, dec] x 6 (30)',
      'Rnd 13: [sc 3, dec] x 6 (24)',
    ]);
  });

  it('continues into a section that works on the same fabric', () => {
    const lines = [...HAT, '', 'Brim', 'Rnd 16: (4sc, inc) x6 (36)'];

    expect(resizeLines(lines, 1.2, 1.2).at(-1)).toBe('Rnd 19: (5sc, inc) x6 (42)');
  });
});

describe('text outside the rows', () => {
  const resizeContent = (overrides) => resizeByScale({ ...importLines(PLAIN_ROWS), ...overrides }, 2, 1).content;

  it('scales a length of yarn', () => {
    expect(resizeContent({ materials: [{ name: 'Yarn', qty: 100, unit: 'm' }] }).materials[0].qty).toBe(200);
  });

  it('marks an amount that it cannot scale', () => {
    const { materials } = resizeContent({ materials: [{ name: 'About 400 yds of DK', qty: 1, unit: '' }] });

    expect(materials[0].name).toBe('About 400 yds of DK (Figures are for the original size.)');
  });

  it('removes the sentences of the description that give a size', () => {
    expect(resizeContent({ description: 'A quick gift. It is 20 cm square.' }).description).toBe('A quick gift.');
  });

  it('removes the stated size from the notes', () => {
    expect(resizeContent({ notes: ['Finished size: 20 x 20 cm', 'Leave a 15 cm tail.'] }).notes).toEqual([
      'Leave a 15 cm tail.',
    ]);
  });

  it('marks the measurements of a blocking step', () => {
    expect(resizeLines([...PLAIN_ROWS, 'Block to 20 x 20 cm.'], 2).at(-1)).toBe(
      'Block to 20 x 20 cm. (Figures are for the original size.)',
    );
  });
});

it.each([
  ['a toy', [...HAT.slice(1), 'Stuff firmly.'], 'shaped'],
  ['a flat circle', CROWN_ROUNDS, 'shaped'],
  ['a trapezoid', [...FIRST_ROW, 'Rows 2-9: Ch 1, 2 sc in first st, sc in each st across, turn. (28)'], 'shaped'],
  [
    'a row that increases each time it is repeated',
    [...PLAIN_ROWS, 'Row 21: Ch 1, inc, sc in each st across, turn.', 'Repeat Row 21 until it measures 50 cm.'],
    'shaped',
  ],
  ['a motif', [...FIRST_ROW, 'Row 2: Ch 1, sc 8, bobble, sc 2, bobble, sc 8. (20)'], 'fixedDesign'],
  ['a motif on the front and the back', [...HAT, 'Rnd 16: [sc 7, bobble, sc 7] twice (30)'], 'fixedDesign'],
  ['a step that counts stitches', [...PLAIN_ROWS, 'Place a marker in stitch 10.'], 'fixedDesign'],
  ['a counted border', [...PLAIN_ROWS, 'Row 21: Ch 1, work 80 sc evenly around the edge. (80)'], 'dependentPiece'],
  ['a second piece', ['Bag', '', 'Front', ...PLAIN_ROWS, '', 'Flap', ...FIRST_ROW], 'dependentPiece'],
  ['a wrong total', [...PLAIN_ROWS, 'Row 21: Ch 1, sc in each st across. (25)'], 'unverified'],
  [
    'several sizes',
    ['Ch 21 (25, 29).', 'Row 1: Sc in 2nd ch from hook and in each ch across. 20 (24, 28) sts'],
    'hasSizes',
  ],
])('rejects %s', (_, lines, expected) => {
  expect(planResize(importLines(lines)).code).toBe(expected);
});

it('gives a toy a tight hook and a larger size in a thicker yarn', () => {
  const sizes = listYarnSizes({ yarnWeight: 3, hookMm: 3, finishedSize: { heightCm: 10 } });

  expect(sizes[6]).toMatchObject({ hookMm: 6.5, finishedSize: { heightCm: 22 } });
});

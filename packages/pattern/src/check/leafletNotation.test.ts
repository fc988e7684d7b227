import { describe, expect, it } from 'vitest';

import { parsePattern } from '../document/parsePattern';
import { checkPatternText } from '../fixes/checkPattern';
import { checkLines, checkRoundAfter, checkRowAfter } from './testing/checkLines';

const FLAT_START = ['Ch 12.', 'Row 1: Sc in 2nd ch from hook and in each ch, turn.'];
const ROUND_START = ['Rnd 1: 12 sc in magic ring.'];

function getLastCount(lines) {
  return checkLines(lines).rows.at(-1).producedCount;
}

it.each([
  ['Ch 1. 1 sc in first sc. *Ch 1. Skip next sc. 1 sc in next sc. Rep from * across.', 11, 11],
  ['Ch 1, sc in first sc, *ch 1, skip next sc, sc in next sc; repeat from * across.', 11, 6],
  ['Ch 1. 1 hdc in first st. *Ch 2. Skip next 2 sts. 1 hdc in next st. Rep from * across.', 10, 10],
  ['Ch 1. (Hdc2tog) 3 times over first 6 sts. 1 hdc in each st across.', 10, 7],
  ['Ch 1. 1 sc in horizontal bar made behind the top loops in each st across.', 10, 10],
  ['Ch 1. 2 cross sc in first sc. 1 cross sc in each sc across. T urn.', 10, 11],
  ['Ch 1, working in front loops only of cuff, sc in each st across', 10, 10],
])('counts "%s" after a row of %i stitches', (text, previousCount, producedCount) => {
  expect(checkRowAfter(previousCount, text)).toMatchObject({ producedCount, issue: null });
});

it.each([
  ['[Ch 4, skip next 2 sc, sc in next sc] 3 times, ch 4, skip last 2 sc, join', 12, 3],
  ['2 dc, ch 1 in each st around, join', 8, 16],
  ['3ch (counts as dc), dc in each st, ss into 3rd ch at start of round', 8, 8],
  ['Ch 1, 2 hdc in each st, sl st to join (hdc 16)', 8, 16],
  ['Ch 3, dc in each dc to beginning ch-3; join in top of beginning ch-3', 8, 8],
  ['1 sc, (3 same, 1 sc) x3, 3 same', 8, 16],
  ['[Dec] 4 (5, 6) times', 8, 4],
])('counts "%s" after a round of %i stitches', (text, previousCount, producedCount) => {
  expect(checkRoundAfter(previousCount, text)).toMatchObject({ producedCount, issue: null });
});

it('parses the size list of a chain that is joined into a ring', () => {
  expect(getLastCount(['Ch 40 (44, 48); join with slip st in first ch.', 'Round 1: Ch 1, sc in each ch; join.'])).toBe(
    40,
  );
});

it('reports a wrong total of an edging whose parts all have counts', () => {
  expect(
    checkRowAfter(10, 'Work 8 sc evenly up the side, 3 sc in corner, 8 sc evenly along the top. 21 sc.').issue,
  ).toMatchObject({ expected: 19 });
});

it('reports a wrong total in the first row under a shaping heading', () => {
  const { issues } = checkLines([...FLAT_START, 'Shape Tip', 'Row 1: Ch 1, sc2tog, sc across, turn - 8 sc.']);
  expect(issues).toMatchObject([{ expected: 10, found: 8 }]);
});

describe('an undefined stitch', () => {
  it('passes the count on when it takes one stitch at a time', () => {
    const row = 'Row 2: Ch 1, sc in first st, *knob in next st, sc in next st; rep from * across, turn.';
    expect(getLastCount([...FLAT_START, row, 'Row 3: Ch 1, sc across.'])).toBe(11);
  });

  it('leaves the count unknown when its row skips stitches', () => {
    const row = 'Row 2: Ch 1, sc in first st, *skip next st, knob in next st; rep from * across, turn.';
    expect(getLastCount([...FLAT_START, row, 'Row 3: Ch 1, sc across.'])).toBeNull();
  });
});

describe('"All sizes"', () => {
  const lastRound = 'All sizes: Next rnd: Sc in each st around.';

  it('continues from before the passages of larger sizes', () => {
    expect(getLastCount([...ROUND_START, 'Sizes M and L only: Rnd 2: 2 sc in each st around.', lastRound])).toBe(12);
  });

  it('continues from the first of two alternative passages', () => {
    const passages = [
      'Size 1-2 yrs only: Rnd 2: (Sc, inc) around.',
      'Sizes 3-4, 5-6 and 7-8 yrs only: Rnd 2: Inc around.',
    ];
    expect(getLastCount([...ROUND_START, ...passages, lastRound])).toBe(18);
  });
});

describe('references', () => {
  const rows = [...FLAT_START, 'Row 2: Ch 1, sc across, turn.', 'Row 3: Ch 1, sc2tog, sc across, turn.'];

  it('works a pair of rows in the written order', () => {
    expect(getLastCount([...rows, 'Rows 4-7: Repeat Rows 3 and 2 twice.'])).toBe(8);
  });

  it('parses a label with a size list after each number', () => {
    expect(getLastCount([...rows, 'Rows 4 (6) and 5 (7): Repeat Row 3.'])).toBe(8);
  });

  it.each([
    ['Rep', 'last 2 rows 3 times more.'],
    ['Rep last 2', 'rows 3 times more.'],
  ])('parses a row repeat that wraps after "%s"', (opening, rest) => {
    expect(getLastCount([...rows, `Row 4: Ch 1. Sc across. Turn. ${opening}`, rest, 'Next row: Sc across.'])).toBe(7);
  });

  it('applies a candidate fix to the rows that refer to the corrected row', () => {
    const lines = [
      ...FLAT_START,
      'Row 2: Ch 1, 3 sc in first sc, sc across, turn - 12 sc.',
      'Row 3: Repeat Row 2 - 13 sc.',
    ];
    expect(checkPatternText(lines.join('\n')).issues[0].fixes[0].text).toBe(
      'Ch 1, 2 sc in first sc, sc across, turn - 12 sc.',
    );
  });
});

it('suggests the missing increase at one end of a row', () => {
  const lines = [...FLAT_START, 'Row 2: 1 sc in first sc. 1 sc in each sc to last sc. 2 sc in last sc. 13 sc.'];
  expect(checkPatternText(lines.join('\n')).issues[0].fixes[0].text).toMatch(/^2 sc in first sc/);
});

it('starts a section at a heading with an ordinal', () => {
  const { sections } = parsePattern([...FLAT_START, '2nd Strap', 'Row 1: Ch 1, sc in first 3 sts, turn.'].join('\n'));
  expect(sections.at(-1).name).toBe('2nd Strap');
});

it('checks the first size of a row that lists only some of the sizes', () => {
  const lines = ['Rnd 1: 6 (6, 8) sc in magic ring.', 'Rnd 2: 2 sc in each of next 6 (6) sts - 13 (12) sts.'];
  expect(checkLines(lines).issues).toMatchObject([{ expected: 12, found: 13 }]);
});

it('accepts a total that includes the chains of mesh but not those of its corner', () => {
  const row = checkRowAfter(
    9,
    'Ch 3 (counts as dc). (Ch 1. Skip next dc. 1 dc in next dc) twice. Ch 3. (1 dc in next dc. Ch 1. Skip next dc) once. 1 dc in each of last 2 dc. 9 sts.',
  );
  expect(row.status).toBe('verified');
});

it('counts a row that continues a stripe pattern', () => {
  expect(checkRowAfter(12, 'Cont in Stripe Pat, 1 hdc in each st to end of row. Turn.').producedCount).toBe(12);
});

it('counts the stitches of "evenly space 40 sc"', () => {
  expect(checkRowAfter(12, 'Ch 1, evenly space 40 sc along the side edge, turn.').producedCount).toBe(40);
});

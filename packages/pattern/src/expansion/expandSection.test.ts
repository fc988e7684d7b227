import { describe, expect, it } from 'vitest';

import { expandLines } from './testing/expandLines';

const FLAT_START = ['Ch 7.', 'Row 1: Sc in 2nd ch from hook and in each ch across, turn.'];

/** Lists the targets of the last row's counted stitches, numbering the previous row's stitches and chains from 0. */
function listTargets(lines) {
  const { workedRows, expandRow } = expandLines(lines);
  const offset = expandRow(workedRows.length - 2).stitches.findIndex(({ isCounted }) => isCounted);
  return expandRow(workedRows.length - 1)
    .stitches.filter(({ isCounted }) => isCounted)
    .map(({ target }) => target.indexes.map((index) => index - offset).join('+'))
    .join(' ');
}

describe('targets', () => {
  it('gives an increase one target and a decrease two', () => {
    expect(listTargets(['Rnd 1: 6 sc in MR', 'Rnd 2: inc, dec, sc 3'])).toBe('0 0 1+2 3 4 5');
  });

  it('works a turned row from the end of the previous one', () => {
    expect(listTargets([...FLAT_START, 'Row 2: Ch 1, sc across.'])).toBe('5 4 3 2 1 0');
  });

  it('stands a counting chain in the first stitch', () => {
    expect(listTargets([...FLAT_START, 'Row 2: Ch 3 (counts as dc), dc in same st, dc across.'])).toBe('5 5 4 3 2 1 0');
  });

  it('leaves the rest of a partial row unworked', () => {
    expect(listTargets([...FLAT_START, 'Row 2: Ch 1, sc in first 3 sts, turn.'])).toBe('5 4 3');
  });

  it('gives no target to a stitch past the end of a flat row', () => {
    expect(listTargets([...FLAT_START, 'Row 2: Ch 1, sc 7.'])).toBe('5 4 3 2 1 0 ');
  });

  it('passes over the skipped stitches of a chevron', () => {
    expect(listTargets([...FLAT_START, 'Row 2: Ch 1, inc, sc, skip 2, sc, inc.'])).toBe('5 5 4 1 0 0');
  });

  it('works into the chains of a thumb hole', () => {
    const lines = ['Rnd 1: 6 sc in MR', 'Rnd 2: sc 2, ch 2, skip 3, sc 1', 'Rnd 3: sc in each st and ch around'];

    expect(listTargets(lines)).toBe('0 1 2 3 4');
  });

  it('finds the center of a shell', () => {
    const lines = [
      'Ch 8.',
      'Row 1: Sc in 2nd ch from hook, skip 2 ch, 5 dc in next ch, skip 2 ch, sc in last ch, turn.',
      'Row 2: Ch 1, sc in first sc, ch 2, sc in center dc of next shell, ch 2, sc in last sc.',
    ];

    expect(listTargets(lines)).toBe('6 3 0');
  });

  it('works into each corner space of a granny square', () => {
    const lines = [
      'Rnd 1: Ch 3, 2 dc in magic ring, ch 2, [3 dc in ring, ch 2] 3 times, join.',
      'Rnd 2: Sl st to next ch-2 sp, ch 3, dc in same sp, *2 dc in next ch-2 sp; rep from * around, join.',
    ];

    expect(listTargets(lines)).toBe('3+4 3+4 8+9 8+9 13+14 13+14 18+19 18+19');
  });

  it('uses the chains of an oval twice', () => {
    const lines = ['Ch 4.', 'Rnd 1: Sc in 2nd ch from hook, sc, 3 sc in last ch, on the other side: sc, inc.'];

    const stitches = expandLines(lines)
      .expandRow(0)
      .stitches.filter(({ isCounted }) => isCounted);

    expect(stitches.map(({ target }) => target.indexes[0])).toEqual([2, 1, 0, 0, 0, 1, 2, 2]);
  });
});

it('starts the first row with the foundation chain of the step before it', () => {
  const roles = expandLines(['Ch 3.', 'Row 1: Sc in 2nd ch from hook, sc, turn.'])
    .expandRow(0)
    .stitches.map(({ role }) => role);

  expect(roles).toEqual(['foundation', 'foundation', 'turningChain', 'fabric', 'fabric']);
});

it('gives a stitch its run and its repeat pass', () => {
  const { stitches } = expandLines(['Rnd 1: 6 sc in MR', 'Rnd 2: (sc 2, inc) x 2']).expandRow(1);

  expect(stitches[5]).toMatchObject({
    run: { span: { start: 1, end: 5 }, firstStitchIndex: 4, stitchCount: 2 },
    repeats: [{ index: 1, count: 2 }],
  });
});

it('makes inc and dec of the stitch of the previous round', () => {
  const { stitches } = expandLines(['Rnd 1: 3 hdc in MR', 'Rnd 2: inc, dec']).expandRow(1);

  expect(stitches.map(({ stitch }) => stitch.id)).toEqual(['hdc', 'hdc', 'hdc2tog']);
});

it('carries a color into the following rows', () => {
  const { stitches } = expandLines(['Rnd 1: With B, 4 sc in MR', 'Rnd 2: sc 2, change to C, sc 2']).expandRow(1);

  expect(stitches.map(({ colorKey }) => colorKey)).toEqual(['B', 'B', 'C', 'C']);
});

it('attaches yarn with a slip stitch in the new color', () => {
  const { stitches } = expandLines(['Rnd 1: With B, 4 sc in MR', 'Rnd 2: Join C in any st, ch 1, sc around']).expandRow(
    1,
  );

  expect(stitches[0]).toMatchObject({ role: 'join', colorKey: 'C' });
});

it('makes no slip stitch for "Join B" at the end of a row', () => {
  const { stitches } = expandLines([...FLAT_START, 'Row 2: Sc across. Join B. Turn.']).expandRow(1);

  expect(stitches).toHaveLength(6);
});

it('keeps the colors of references that a later reference repeats', () => {
  const { expandRow } = expandLines([
    ...FLAT_START,
    'Row 2: Ch 1, sc across, turn.',
    'Row 3: With B, repeat Row 2.',
    'Row 4: With A, repeat Row 2.',
    'Rows 5-8: Repeat Rows 3-4.',
  ]);

  expect([4, 5, 6, 7].map((index) => expandRow(index).stitches[0].colorKey)).toEqual(['B', 'A', 'B', 'A']);
});

it('applies a loop to its own run only', () => {
  const { stitches } = expandLines(['Rnd 1: 3 sc in MR', 'Rnd 2: sc, sc in BLO, sc']).expandRow(1);

  expect(stitches.map(({ loop }) => loop)).toEqual(['both', 'back', 'both']);
});

it('fills an unreadable row with the stitches of its total', () => {
  const row = expandLines(['Rnd 1: 6 sc in MR', 'Rnd 2: zorp around (9)']).expandRow(1);

  expect(row).toMatchObject({ isReadable: false, producedCount: null, stitches: { length: 9 } });
});

it('refers the spans of a reference to the text of its target', () => {
  expect(expandLines([...FLAT_START, 'Row 2: Sc across.', 'Row 3: Rep Row 2.']).expandRow(2).sourceText).toBe(
    'Sc across.',
  );
});

describe('row repeats', () => {
  it('works each repetition on the result of the last', () => {
    const { expandRow } = expandLines([...FLAT_START, 'Row 2: Ch 1, inc, sc across, turn.', 'Rep Row 2 3 more times.']);

    expect(expandRow(4)).toMatchObject({ repeatIndex: 3, producedCount: 10 });
  });

  it('shares the stitches of equal rows', () => {
    const { expandRow } = expandLines([...FLAT_START, 'Row 2: Ch 1, sc across, turn.', 'Rep Row 2 198 more times.']);

    expect(expandRow(190).stitches).toBe(expandRow(100).stitches);
  });

  it('works an open-ended repeat once by default', () => {
    const lines = [...FLAT_START, 'Row 2: Ch 1, sc across, turn.', 'Rep Row 2 until it is long enough.'];

    expect(expandLines(lines).workedRows.map(({ row }) => row.index)).toEqual([1, 2, 2]);
  });
});

it('rejects an index past the last row', () => {
  expect(() => expandLines(FLAT_START).expandRow(1)).toThrow(RangeError);
});

it('gives a lace row that recurs the color of each stripe', () => {
  const mesh = 'ch 1, sc in first st, [ch 1, sc in next ch-1 sp] 2 times, sc in last st, turn (4 sc)';

  const { expandRow } = expandLines([
    'With red, ch 7.',
    'Row 1: sc in 2nd ch from hook, [ch 1, skip 1 ch, sc in next ch] 2 times, sc in last ch, turn (4 sc)',
    `Rows 2-4: ${mesh}`,
    'Change to blue.',
    `Row 5: ${mesh}`,
  ]);

  expect([3, 4].map((index) => expandRow(index).stitches.at(-1).colorKey)).toEqual(['red', 'blue']);
});

import { describe, expect, it } from 'vitest';
import { checkLines, checkRoundAfter, checkRowAfter } from './testing/checkLines';

describe('a closing slip stitch in a numbered chain', () => {
  it('joins a first round', () => {
    const { rows } = checkLines(['Rnd 1: Ch 3 (counts as dc), 9 dc in ring, slip stitch into the third chain']);
    expect(rows[0].producedCount).toBe(10);
  });

  it('ignores a stitch name in brackets that describes the chain', () => {
    const { rows } = checkLines(['Rnd 1: Ch 3 (counts as dc), 9 dc in ring, sl st in 3rd ch (first dc)']);
    expect(rows[0].producedCount).toBe(10);
  });

  it.each(['third chain', '3rd ch'])('consumes no stitch for "%s"', (target) => {
    const row = checkRoundAfter(10, `Ch 3, dc in same st, 2 dc in each remaining st, sl st into ${target}`);
    expect(row).toMatchObject({ consumedCount: 10, producedCount: 20 });
  });
});

describe('"around" after steps without brackets', () => {
  it.each([
    [10, '2 sc in next st, sc in next st around', 15],
    [15, '2 sc in next st, sc in next 2 sts around', 20],
    [20, 'sc2tog, sc in next 2 sts around', 15],
    [30, 'Ch 3 (counts as dc), dc in same st, dc in next 2 sts, 2 dc in next st, dc in next 2 sts around, join', 40],
  ])('repeats both steps over %i stitches in "%s"', (previousCount, text, expected) => {
    expect(checkRoundAfter(previousCount, text).producedCount).toBe(expected);
  });

  it('repeats only the last step when it names each stitch', () => {
    expect(checkRoundAfter(10, '2 sc in next st, sc in each st around').producedCount).toBe(11);
  });

  it('repeats only the last step when the total requires it', () => {
    expect(checkRoundAfter(10, '2 sc in next st, sc in next st around (11)').producedCount).toBe(11);
  });
});

it('counts a round that joins a single strand', () => {
  expect(checkRoundAfter(9, 'Join 1 strand of C, 2 hdc in each st around').producedCount).toBe(18);
});

it.each(['sc, ch-1 and ch-2 sp', 'sc, ch-1, and ch-2 sp', 'sc, ch-1 sp and ch-2 sp'])(
  'works into every item of "each %s"',
  (targets) => {
    const { rows } = checkLines([
      'Rnd 1: 8 sc in magic ring (8)',
      'Rnd 2: *Sc in next st, ch 1, sc in next st, ch 2; rep from * around, join (8 sc)',
      `Rnd 3: Ch 1, hdc in each ${targets} around, join`,
    ]);
    expect(rows.at(-1).producedCount).toBe(16);
  },
);

it('does not count a slip stitch that attaches a heel row', () => {
  const row = checkRowAfter(6, 'Ch 1, hdc across, hdc in unworked st of row below, sl st in side of that row, turn');
  expect(row.producedCount).toBe(7);
});

it('consumes no stitch when it skips an uncounted slip stitch', () => {
  const { rows } = checkLines([
    'Row 1: sc in each st across, turn (6)',
    'Row 2: Ch 1, hdc across, hdc in unworked st of row below, sl st in side of that row, turn (7)',
    'Row 3: Skip sl st, hdc across, turn',
  ]);
  expect(rows.at(-1).producedCount).toBe(7);
});

describe('a repeat in plain words', () => {
  it.each([
    'Continue in this way around',
    'Continue in this manner around',
    'Continue alternating to the end',
    'Continue alternating this way until the end',
  ])('repeats the steps before "%s"', (sentence) => {
    const { rows } = checkLines(['Ch 12, join with sl st.', `Rnd 1: Sc in first ch, 2 sc in next ch. ${sentence}.`]);
    expect(rows[0].producedCount).toBe(18);
  });

  it('keeps the total before a sentence about later rounds', () => {
    const row = checkRoundAfter(12, '(sc, inc) x 6 (18). Continue in this way until the base is wide enough.');
    expect(row).toMatchObject({ producedCount: 18, statedCount: 18 });
  });
});

describe('"across" before a number of stitches', () => {
  it('works that many stitches', () => {
    expect(checkRowAfter(20, 'Ch 1, hdc across 8 sts, turn').producedCount).toBe(8);
  });

  it('travels over that many stitches with slip stitches', () => {
    expect(checkRowAfter(20, 'Sl st across 3 sts, ch 1, sc to end, turn').producedCount).toBe(17);
  });

  it.each(['21 sts', '21 sts.'])('states the total in a final "%s"', (ending) => {
    expect(checkRowAfter(20, `2 sc in first st, sc across ${ending}`).statedCount).toBe(21);
  });

  it('ends before a next step that lacks its comma', () => {
    expect(checkRowAfter(20, 'Ch 1, sc across 2 sc in last st, turn').producedCount).toBe(21);
  });
});

it('leaves the last stitches unworked when the row names no work for them', () => {
  expect(checkRoundAfter(24, 'Ch 1, sc in each st until last 3 sts, ch 4, join (21)').status).toBe('verified');
});

it('continues from a ring that a paragraph works into one chain', () => {
  const { rows } = checkLines(['Ch 2, 7 sc in 2nd ch from hook.', 'Rnd 1: 2 sc in each st']);
  expect(rows.at(-1).producedCount).toBe(14);
});

it('reads "Rounds 2+" as an open range', () => {
  const { rows } = checkLines(['Round 1: 8 sc in magic ring (8)', 'Rounds 2+ sc in each st around']);
  expect(rows.at(-1)).toMatchObject({ producedCount: 8, source: { isOpenEnded: true } });
});

it('reads a bare row number before a loop', () => {
  const { rows } = checkLines(['1. 8 sc in magic ring (8)', '2 BLO, *sc, inc* x 4']);
  expect(rows.map(({ rowIndex }) => rowIndex)).toEqual([1, 2]);
});

it('starts a section at a heading with "(4x)"', () => {
  const { rows } = checkLines(['Rnd 1: 8 sc in magic ring.', 'Paw (4x)', 'Rnd 1: 5 sc in magic ring.']);
  expect(rows.map(({ status, source }) => [status, source.text])).toEqual([
    ['verified', '8 sc in magic ring.'],
    ['verified', '5 sc in magic ring.'],
  ]);
});

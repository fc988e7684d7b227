import { describe, expect, it } from 'vitest';

import { parsePattern } from '../document/parsePattern';
import { checkLines, checkRoundAfter, checkRowAfter } from './testing/checkLines';

function listProducedCounts(lines) {
  return checkLines(lines).rows.map(({ producedCount }) => producedCount);
}

it.each([
  ['sc inc x7', 14, 21],
  ['3 sc dec x4', 20, 16],
  ['Repeat the following 4 times: 2 sc, inc', 12, 16],
  ['Work the following around: sc in next st, 2 sc in next st. Join.', 10, 15],
  ['2 hdc in first st, hdc in next st, then repeat (2 hdc in next st, hdc in next st) to the end', 10, 15],
  ['Sc in next st, *2 sc in next st, sc in next 2 sts; rep from * 3 times more, ending with sc in last st', 12, 16],
  ['Sc in first st, [2 sc in next st*, sc in next st] around, ending last repeat at *', 10, 15],
  ['Ch 2, dc in next st (beginning dc2tog made), *dc2tog; rep from * around, join', 16, 8],
  ['Ch 2, *hdc between next 2 hdc; rep from * around, join', 18, 18],
  ['*sc, inc* repeat around all sts', 10, 15],
  ['Ch 1, hdc in scs', 10, 10],
  ['(inc) repeat 7 times', 7, 14],
  ['(Sl stbl) twice in each st around', 7, 14],

  ['Sl st in next st', 7, 1],
  ['2 sc in every 5th st', 20, 24],
  ['crochet every 4th and 5th st together', 20, 16],
  ['sc 4, dc4tog, sc 7', 12, 12],
  ['sc 3, attach the wing with 4 sc, sc 5', 12, 12],
  ['Sc in next 6 sts nearest the nose, 2 sc in each of next 4 sts', 10, 14],
])('counts "%s" after a round of %i stitches', (text, previousCount, producedCount) => {
  expect(checkRoundAfter(previousCount, text)).toMatchObject({ producedCount, issue: null });
});

it.each([
  ['Ch 1, 2 hdc/f_l in /f_irst st, hdc to end', 12, 13],
  ['Ch 1, sc across. Turn. Both rows of the Moss Pat stand now.', 12, 12],
  ['Ch 1, 2 sc in first st, sc to last st, 2 sc in last st. Turn. 2 sc increased.', 12, 14],
  ['Eyelets: Ch 1, sc across, turn', 12, 12],
  ['Ch 1, hdc across, leaving last 3 sts unworked, turn', 12, 9],
  ['Ch 1, sc in all but the last 2 sts, turn', 12, 10],
  ['Ch 1, sl st in first 3 sts, work across in pattern, turn', 12, 9],
  ["Ch 1. Sc2tog. 1 sc in each sc to end of row - 1 st dec'd. Turn.", 12, 11],
  ['Ch 1, sc to center 3 sts, sc3tog, sc to end, turn', 13, 11],
  ['Chain (ch) 1, single crochet (sc) in each remaining (rem) stitch (st)', 12, 12],
])('counts "%s" after a row of %i stitches', (text, previousCount, producedCount) => {
  expect(checkRowAfter(previousCount, text)).toMatchObject({ producedCount, issue: null });
});

it('counts decreases among the stitches of a lone total', () => {
  const { issue } = checkRowAfter(9, 'Ch 1, sc2tog, sc in next 5 sts, sc2tog, turn - 5 sc.');

  expect(issue).toMatchObject({ rule: 'totalMatches', expected: 7, found: 5 });
});

describe('the previous row', () => {
  it('takes the interpretation that a later total requires', () => {
    const lines = ['Ch 16.', 'Row 1: Dc in 4th ch from hook and in each ch, turn.', 'Row 2: Ch 1, sc across. (13)'];

    expect(listProducedCounts(lines)).toEqual([13, 13]);
  });

  it('is the end of the passage that a later piece repeats', () => {
    const back = ['Back', '**Row 1: Sc in next 20 sts, turn.**', 'Row 2: Ch 1, sc2tog, sc across. Fasten off.'];
    const front = ['Front', 'Work from ** to ** as for Back.', 'Next row: Ch 1, 2 sc in first st, sc across.'];

    expect(listProducedCounts([...back, ...front])).toEqual([20, 19, 21]);
  });

  it('is unknown after shaping that is only described', () => {
    const lines = [
      'Row 1: Sc in next 20 sts, turn.',
      'Dec 1 st at neck edge on next 4 rows.',
      'Next row: Ch 1, sc across.',
    ];

    expect(listProducedCounts(lines)).toEqual([20, null]);
  });

  it('has no space where two turning chains meet', () => {
    const lines = [
      'Row 1: Sc in next 9 sts, ch 1, turn.',
      'Row 2: Ch 1, sc across, turn.',
      'Row 3: Ch 1, sc in each st.',
    ];

    expect(listProducedCounts(lines)).toEqual([9, 9, 9]);
  });

  it('offers its stitches as "each sp" when it has no spaces', () => {
    expect(listProducedCounts(['Rnd 1: 7 hdc in ring', 'Rnd 2: Ch 1, 2 hdc in each sp to end'])).toEqual([7, 14]);
  });

  it('keeps its count through a colour chart', () => {
    const lines = ['Rnd 1: 16 sc in ring', 'Rnd 2: Ch 1, follow the chart, join.', 'Rnd 3: [2 sc, dec] around'];

    expect(listProducedCounts(lines)).toEqual([16, null, 12]);
  });

  it('is the same for the versions of a row in two sizes', () => {
    const lines = [
      'Rnd 1: 12 sc in ring',
      'Size 2 only:',
      'Rnd 2: [5 sc, inc] around',
      'Size 4 only:',
      'Rnd 2: [2 sc, inc] around',
    ];

    expect(listProducedCounts(lines)).toEqual([12, 14, 16]);
  });

  it('is unknown in a passage for the larger sizes', () => {
    const lines = [
      'Row 1: Sc in next 20 (24, 28) sts, turn.',
      'Sizes M and L only:',
      'Row 2: Ch 1, sc2tog, sc across.',
    ];

    expect(listProducedCounts(lines)).toEqual([20, null]);
  });

  it('is taken for a square when only its total is known and the next round has corners', () => {
    const lines = [
      'Rnd 4: Twirl around. (44)',
      'Rnd 5: Join B in any corner ch-2 sp, ch 1, *3 sc in corner ch-2 sp, sc in each st along the side; rep from * around, join.',
    ];

    expect(listProducedCounts(lines)).toEqual([null, 56]);
  });
});

describe('a foundation chain', () => {
  it('is a ring when the text closes it into one', () => {
    expect(
      listProducedCounts([
        'Ch 5 and make a ring.',
        'Rnd 1: Ch 3, 9 dc in ring, join.',
        'Rnd 2: Ch 1, 2 sc in each st.',
      ]),
    ).toEqual([10, 20]);
  });

  it('is found at the end of a paragraph of notes', () => {
    const lines = [
      'Notes: Ch 1 does not count as a st. Beg at hem, with A, ch 31. 1st row: Sc in 2nd ch from hook and in each ch.',
    ];

    expect(listProducedCounts(lines)).toEqual([30]);
  });

  it('takes several stitches in its first chain as in the others', () => {
    const { issues } = checkLines(['Ch 11.', 'Row 1: 3 hdc in 2nd ch from hook and in each ch across. (24)']);

    expect(issues).toMatchObject([{ rule: 'totalMatches', expected: 30 }]);
  });

  it('is too short for a flat row that runs past its end', () => {
    const { issues } = checkLines(['Ch 9.', 'Row 1: sc in 2nd ch from hook, sc 6, inc, sc 2, turn (11)']);

    expect(issues).toMatchObject([{ rule: 'previousRowFits', expected: 8, found: 10 }]);
  });
});

describe('sections', () => {
  it('starts one at a name before a colour and a chain', () => {
    const { sections } = parsePattern(
      'Row 1: Sc across (9). Fasten off. Apron With C, ch 8.\nRow 1: Sc in 2nd ch from hook and in each ch.',
    );

    expect(sections.map(({ name }) => name)).toEqual(['', 'Apron']);
  });

  it('keeps numbered set-up rounds in the section of round 1', () => {
    const { rows } = checkLines(['Set-up Rnd 1: 5 sc in ring', 'Set-up Rnd 2: inc around', 'Rnd 1: sc around']);

    expect(rows.map(({ sectionIndex, rowIndex }) => [sectionIndex, rowIndex])).toEqual([
      [0, 0],
      [0, 0],
      [0, 1],
    ]);
  });
});

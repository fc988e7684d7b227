import { describe, expect, it } from 'vitest';
import { checkLines, checkRoundAfter, checkRowAfter } from './testing/checkLines';

const GRANNY_ROUND = 'Rnd 1: In magic ring, ch 3 (counts as dc), 2 dc, ch 2, [3 dc, ch 2] 3 times, join (12 dc)';

it.each([
  ['(scx3, incx1)x5', 20, 25],
  ['sc in first 2 sts, sc2tog, 6 times', 14, 8],
  ['sc in next 5 sts, sc2tog, 2 times', 14, 12],
  ['“sc, 2 sc in next st” repeat from “ to ” 4 more times', 10, 15],
  ['# 2 sc, inc #, rep from # to # around', 12, 16],
  ['2 sc in one st around', 6, 12],
  ['sc in 1 st, 2 sc in 1 st around', 12, 18],
  ['sc x3, inc (x5)', 20, 25],
  ['sc 3, inc 1 x 5', 20, 25],
  ['*sc in next 3 sts, 2 sc in the same st; rep from * around', 20, 25],
  ['Ch 1, sc around, invisible join', 20, 20],
  ['5x (3 sc, 1 inc)', 20, 25],
  ['Now decrease: (3 sc, dec) x 4', 20, 16],
  ['(dc2inc, 1dc) 5 times', 10, 15],
  ['(dc2dec, 2dc) 5 times', 20, 15],
  ['st2tog, 6 sc, st2tog', 10, 8],
  ['hdc clockwise in each st around', 10, 10],
  ['(3 sc, dec) repeat between parentheses to end', 20, 16],
  ['*3 sc, dec* do that 4 times', 20, 16],
  ['Ch 1, hdc around, slip stitch closed', 20, 20],
  ['Chainless starting dc in first st, dc in each remaining st, join', 20, 20],
  ['Ch 2, alternate fpdc and bpdc around, join', 20, 20],
  ['9 sc, W, 10 sc', 20, 22],
  ['9 sc, triple inc, 10 sc', 20, 22],
  ['sc 9, sc and hdc in next st, sc 10', 20, 21],
  ['2 sc in each st of round 1', 7, 14],
  ['2 hdc per st', 7, 14],
  ['Ch 3 (counts as dc), dc in same st, 2 dc around, join', 7, 14],
  ['Ch 1, *sc in same st, 2 sc in next st; rep from * around, join', 14, 21],
  ['Ch 1, 2 hdc in the space between each sc, join', 7, 14],
  ['sc 4, inc, sc the rest of the way around', 20, 21],
  ['20 sc x 4 rounds', 20, 20],
  ['sc, 2 sc in next st. Continue in this pattern around.', 10, 15],
  ['(sc, inc) around the hat', 10, 15],
  ['2 sc in each sc in a circle', 10, 20],
  ['1 s c in each st, F.O.', 10, 10],
  ['1 hdc, [2 hdc]. 5 times', 10, 15],
  ['*Sc next 4 sts, (sc, ch 2, sc) next st; rep from * around', 10, 12],
  ['hdc in each st, increasing in every 3rd st', 12, 16],
  ['*sc, inc; rep from * around. Repeat for the other foot.', 10, 15],
  ['*sc, inc; rep from * around. For a doll, stop increasing and skip to Round 9.', 10, 15],
  ['crochet without changes', 20, 20],
  ['1 round with 20 hdc', 20, 20],
  ['(1 hdc each in next 4 sts, 2 hdc in next st) x 4', 20, 24],
  ['Ch 3, dc in each st, sl st in 3rd ch from the beginning', 20, 20],
  ['*sc, tr; rep from * around, pushing tr to the front', 20, 20],
  ['sc 8 in white, 3 in red, 9 in white', 20, 20],
  ['*hdc in next 4 sts, hdc between last st and next st; rep from * around', 20, 25],
  ['*sc2tog over 3 sts, sc in next 2 sts; rep from * around', 20, 12],
  ['sc 9, do not finish the round', 20, 9],
  ['Pinch the top shut and sc 10 across', 20, 10],
])('counts "%s" after a round of %i stitches', (text, previousCount, producedCount) => {
  expect(checkRoundAfter(previousCount, text)).toMatchObject({ producedCount, issue: null });
});

it.each([
  ['Ch 1, alternate sc and dc across', 15, 15],
  ['Skip the turning chain, sc in each st across', 15, 15],
  ['Ch 1, sc until 2 sts are left, sc2tog', 15, 14],
  ['Ch 1, sc to 2 sts from the end, sc2tog', 15, 14],
  ['Ch 1, sc to within 2 sts of the end, sc2tog', 15, 14],
  ['Ch 1, hdc in first st, and in all remaining sts', 15, 15],
  ['Ch 1. Sc2tog. 1 sc in each of next 12 sts. 1 sc.', 15, 14],
  ['Ch 1, *skip 3 sts, 2 dc in sp between last skipped st and next st; rep from * to last 3 sts, sc 3', 15, 11],
  ['Ch 1, *sc, skip 1, 4 dc in next st; rep from * across, turn—5 sc, 5 4-dc waves', 15, 25],
  ['Ch 1, (puff, ch 1, puff) in first st (fan made), sc 13, fan in last st', 15, 17],
  ['Ch 1, sc across, do not work the last st', 15, 14],
  ['Ch 1, dec at the beginning and end of the row', 15, 13],
  ['Ch 1, sc in first st, ch 13, sc in last st', 15, 2],
  ['Ch 1, sc to the second to last st, sc2tog', 15, 14],
  ['Ch 1, sc across, leaving the last st unworked', 15, 14],
  ['Ch 1, herringbone hdc in each st across', 15, 15],
  ['Ch 1, yarn over slip stitch in each st across', 15, 15],
  ['Ch 1, sc across. At the end of row 9, fasten off', 15, 15],
  ['Ch 1, sc in frist st and in each sttich acorss', 15, 15],
])('counts "%s" after a row of %i stitches', (text, previousCount, producedCount) => {
  expect(checkRowAfter(previousCount, text)).toMatchObject({ producedCount, issue: null });
});

it.each([
  ['Ch 3, *dc in each st to corner, in corner sp work 2 dc, ch 2, 2 dc; rep from * around, join', 28],
  ['Ch 1, sc in each st around (3 sc in corners), join', 24],
  ['Ch 1, sc, 3 dc, sc in each ch-2 sp around, join', 20],
  ['Ch 1, 4 sc in 2nd ch of each ch-2 sp, join', 16],
  ['Ch 1, sc around, putting 3 sc in each of the 4 corners, join', 24],
])('counts "%s" on a granny square', (text, producedCount) => {
  expect(checkLines([GRANNY_ROUND, `Rnd 2: ${text}`]).rows[1]).toMatchObject({ producedCount, issue: null });
});

it.each([
  '. That gives you 15 stitches.',
  '. By the end of this round you will have 15 sc.',
  ', making 15 sc',
  ' ~ 15 sts',
  ' (15 sc in all.)',
  ' - Note: move the marker up (15)',
  ' (3 sc). Join. (15 sc)',
])('finds the total in "(sc, inc) x 5%s"', (ending) => {
  expect(checkRoundAfter(10, `(sc, inc) x 5${ending}`)).toMatchObject({ statedCount: 15, status: 'verified' });
});

it.each([[['Ch 16 plus 1 to turn']], [['Ch 17 very loosely']], [['Ch 17', 'Tip: for a longer cuff, add 6 chains.']]])(
  'finds the foundation chain in %j',
  (steps) => {
    const { rows } = checkLines([...steps, 'Row 1: sc in 2nd ch from hook and in each ch across']);
    expect(rows[0].producedCount).toBe(16);
  },
);

it.each([
  ['Ch 17. Working in the back bumps of the starting chain, sc in 2nd ch from hook and across', 16],
  ['Ch 17, sc in 2nd ch from hook. Continue to sc in each ch', 16],
  ['Ch 2, in the first ch sc 7 times', 7],
])('counts the first row "%s"', (text, producedCount) => {
  expect(checkLines([`Row 1: ${text}`]).rows[0]).toMatchObject({ producedCount, issue: null });
});

it.each([
  ['Turning chains are not included in the totals.', 16],
  ['The ch 3 that starts a row does not count.', 16],
  ['Do not count the beginning ch as a stitch.', 16],
  ['The ch 3 is considered a stitch.', 17],
])('follows the note "%s"', (note, producedCount) => {
  const { rows } = checkLines([`Notes: ${note}`, 'Ch 19', 'Row 1: dc in 4th ch from hook and across']);
  expect(rows[0].producedCount).toBe(producedCount);
});

it.each([
  ['Ch (17, 21, 25)', 'and in next (15, 19, 23) sts (16, 20, 24)'],
  ['Ch 17/21/25', 'and across (16/20/24)'],
  ['Ch 17-21-25', 'and across = 16-20-24 sc'],
])('checks every size of "%s"', (foundation, ending) => {
  const { rows } = checkLines([foundation, `Row 1: sc in 2nd ch from hook ${ending}`], { sizeIndex: 2 });
  expect(rows[0]).toMatchObject({ producedCount: 24, statedCount: 24, status: 'verified' });
});

it('reads a list after a range as one total a row', () => {
  const { issues } = checkLines(['Rnd 1: 6 sc in magic ring (6)', 'Rnds 2-4: inc, sc in each st around (7, 8, 9)']);
  expect(issues).toEqual([]);
});

describe('the second side of an oval', () => {
  const countOval = (firstSide) =>
    checkLines([`Rnd 1: Ch 9, sc in 2nd ch from hook, ${firstSide}; along the other side, sc in each ch`]).rows[0]
      .producedCount;

  it('starts in the end chain when that holds one stitch', () => {
    expect(countOval('sc in each ch')).toBe(16);
  });

  it('starts after the end chain when that holds several stitches', () => {
    expect(countOval('sc in next 6 ch, 3 sc in last ch')).toBe(17);
  });
});

describe('a dc3tog without a placement', () => {
  it('is a decrease among plain stitches', () => {
    const { issue } = checkRowAfter(15, 'Ch 2 (not a st), dc 7, dc3tog, dc 7 (15)');
    expect(issue).toMatchObject({ expected: 15, found: 17 });
  });

  it('can be a cluster before a chain space', () => {
    expect(checkRoundAfter(8, '(dc3tog, ch 2) x 8, join')).toMatchObject({ producedCount: 8, issue: null });
  });
});

it('does not count a run whose length is an unknown word', () => {
  expect(checkRoundAfter(12, 'sc in the next few sts, inc')).toMatchObject({
    producedCount: null,
    status: 'unchecked',
  });
});

it.each([
  ['a gauge', '5 sc and ch-1 = 2 inches'],
  ['the labels within a remark', 'R = round (R1: the first, R2: the second)'],
])('does not take %s for a row', (_, line) => {
  expect(checkLines([line, 'R1: 7 sc in magic ring (7)']).rows).toHaveLength(1);
});

it('reads a range whose label refers to a footnote', () => {
  const { rows } = checkLines(['R1: 7 sc in magic ring', 'R2-4*: 7 sc']);
  expect(rows.map(({ rowIndex }) => rowIndex)).toEqual([1, 2, 3, 4]);
});

it('does not take the end of a range of rows for a total', () => {
  expect(checkRowAfter(15, 'Work Wave pattern Rows 2-5, then turn').statedCount).toBeNull();
});

it('splits a line at labels with an abbreviation point', () => {
  const { rows } = checkLines(['Rnd. 1: 7 sc in magic ring; 7 sts Rnd. 2: inc around; 14 sts']);
  expect(rows.map(({ producedCount }) => producedCount)).toEqual([7, 14]);
});

it.each(['Fold in half and sc through both layers (6)', 'Flatten the opening, sc across (6)'])(
  'does not give %s the count of the round that it closes',
  (text) => {
    expect(checkRoundAfter(12, text)).toMatchObject({ producedCount: null, status: 'unchecked' });
  },
);

it('counts a round that is folded after it has been worked', () => {
  expect(checkRoundAfter(12, 'sc in each st around. Fold the ear in half.').producedCount).toBe(12);
});

it.each([
  'sc, inc, 6 times (18)',
  'sc, inc, 6x (18 sts)',
  'sc, inc - 6 times [18 sc]',
  'Repeat 6 times: sc, inc - 18 sts',
  '(sc, inc) around, sl st to beginning. 18 sts',
])('reads the total of %s', (text) => {
  expect(checkRoundAfter(12, text)).toMatchObject({ producedCount: 18, statedCount: 18, status: 'verified' });
});

it.each([
  'Ch 1, sl st in first 4 sts, hdc in next 12 sts, sl st in last 4 sts',
  'Ch 1, sl st BLO in first 4 sts, hdc BLO across',
])('counts the slip stitches of the ribbing %s', (text) => {
  expect(checkRowAfter(20, `${text}, turn`).producedCount).toBe(20);
});

it.each(['MR 7 (7)', 'MC 7 (7)'])('reads the total after the bare count of the ring %s', (text) => {
  expect(checkLines([`Rnd 1: ${text}`]).rows[0]).toMatchObject({ producedCount: 7, statedCount: 7 });
});

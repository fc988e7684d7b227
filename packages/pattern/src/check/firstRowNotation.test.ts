import { describe, expect, it } from 'vitest';

import { checkLines } from './testing/checkLines';

describe.each([
  {
    precedingLines: ['Ch 20, sl st in first ch to form a ring.'],
    rows: [
      ['Rnd 1: Ch 4 (counts as dc and ch 1), [skip next ch, dc in next ch, ch 1] to last ch, skip last ch, join', 10],
    ],
  },
  { precedingLines: ['Head'], rows: [['Rnd 1: Ch 2, 7 sc in 2nd ch from hook or 7 sc in a magic ring (7)', 7]] },
  {
    precedingLines: ['Ch 21.'],
    rows: [
      ['Row 1: sc in second chain from hook and each chain across', 20],
      ['Row 1: Starting in the 2nd chain from hook, sc 20', 20],
      ['Row 1: 20 sc, starting from 2nd ch from hook', 20],
      ['Row 1: Starting from the second chain: sc across', 20],
      ['Row 1: sc in 2nd ch from hook and across', 20],
      ['Row 1: sc in 2nd ch from hook, sc to end', 20],
      ['Row 1: sc in 2nd ch from the hook and in the next 19 chs', 20],
      ['Row 1: Skip 1 ch, sc in each ch to end', 20],
      ['Row 1: Skip first 3 ch (count as dc), dc in each ch across', 19],
      ['Row 1: Skip 2 ch (does not count as a st), hdc in each ch to end, turn', 19],
      ['Row 1: Dc in 4th ch from hook (beginning ch counts as first dc) and in each ch across, turn', 19],
      ['Row 1: Dc in 4th ch from hook (3 skipped ch count as first dc), dc in each ch across', 19],
      ['Row 1: Working in back bumps of ch, sc in 2nd ch from hook and in each remaining ch', 20],
      ['Row 1: sc in back bump of 2nd ch from hook and each ch across', 20],
      ['Row 1: 2 sc in 2nd ch from hook, sc in each ch to last ch, 2 sc in last ch', 22],
      ['Row 1: Sc2tog over 2nd and 3rd ch from hook, sc in each ch across', 19],
    ],
  },
  {
    precedingLines: ['Make a chain of 21 stitches.'],
    rows: [['Row 1: sc in 2nd ch from hook and each ch across', 20]],
  },
  {
    precedingLines: ['Using A and 4mm hook, make 21ch.'],
    rows: [['Row 1: sc in 2nd ch from hook and each ch across', 20]],
  },
  { precedingLines: ['Start by chaining 21'], rows: [['Row 1: sc in 2nd ch from hook and each ch across', 20]] },
  {
    precedingLines: ['With larger hook and 2 strands of A held together, ch 21.'],
    rows: [['Row 1: sc in 2nd ch from hook and each ch across', 20]],
  },
  {
    precedingLines: ['Leaving a long tail chain 21'],
    rows: [['Row 1: sc in 2nd ch from hook and each ch across', 20]],
  },
  { precedingLines: ['Foundation chain: 21'], rows: [['Row 1: sc in 2nd ch from hook and each ch across', 20]] },
  { precedingLines: ['Chain 20 + 1'], rows: [['Row 1: sc in 2nd ch from hook and each ch across', 20]] },
  {
    precedingLines: ['Hat'],
    rows: [
      ['Row 1: Ch 21, turn, sc in 2nd ch from hook and each ch across', 20],
      ['Row 1: Fsc 30', 30],
      ['Row 1: Work 30 foundation single crochet, turn', 30],
      ['Rnd 1: ch 10, from 2nd ch: 8 sc, 3 sc in the last ch, on the other side: 7 sc, inc', 20],
      ['Rnd 1: Ch 4, 11 dc in 4th ch from hook, join', 12],
      ['Rnd 1: Ch 4, 11 dc in first ch, join to top of ch', 12],
      ['Rnd 1: Ch 3, 10 hdc in 3rd ch from hook, join to first hdc', 10],
      ['Rnd 1: Magic ring, ch 2, 12 dc in ring, join', 12],
      ['Rnd 1: MR 6', 6],
      ['Rnd 1: MR 6 sc', 6],
      ['Rnd 1: MC, 6 sc', 6],
      ['Rnd 1: 6 sc in a MC', 6],
      ['Rnd 1: 6sc magic ring', 6],
      ['Rnd 1: start 6 sc in a magic ring', 6],
      ['Rnd 1: In a magic circle, work 6 sc', 6],
      ['Rnd 1: Make a magic ring and work 6 sc into it', 6],
      ['Rnd 1: 6 sc into the center of the ring, pull tail to close ring', 6],
      ['Rnd 1: sc 6 in magic loop', 6],
      ['Rnd 1: 6 sc in loop', 6],
      ['Rnd 1: magic circle with 6 stitches', 6],
      ['Rnd 1: Ch 2, sc 6 in 2nd ch from hook', 6],
      ['Rnd 1: Using white yarn, ch 2, 6 sc in first ch', 6],
      ['Rnd 1: ch 7, sc in 2nd ch from hook, 4 sc, 3 sc in last, rotate, 4 sc, inc', 14],
    ],
  },
  {
    precedingLines: ['Ch 40, join with sl st to first ch, being careful not to twist.'],
    rows: [['Rnd 1: Ch 1, sc in each ch around, join', 40]],
  },
  {
    precedingLines: ['Ch 40; taking care not to twist ch, join with slip st in first ch to form a ring.'],
    rows: [['Rnd 1: Ch 3 (counts as dc), dc in next ch and in each ch around, join', 40]],
  },
  {
    precedingLines: ['Ch 40. Join in ring with sl st to first ch.'],
    rows: [['Rnd 1: Ch 1. 1 sc in same sp as sl st. 1 sc in each ch around. Join.', 40]],
  },
  {
    precedingLines: ['Ch 10'],
    rows: [
      [
        'Rnd 1: inc in 2nd ch from hook, sc 7, 4 sc in last ch. Continue on the other side of the foundation chain, sc 7, inc',
        22,
      ],
      [
        'Rnd 1: Start in second ch from hook, sc in next 8 st, 3 sc in next st. Continue on the other side of the foundation chain, sc in next 7 st, inc in next st',
        20,
      ],
    ],
  },
  {
    precedingLines: ['Ch 5.'],
    rows: [['1st rnd: (1 dc. Ch 1) 7 times in 5th ch from hook. Join with sl st to 4th ch of ch 5.', 8]],
  },
  {
    precedingLines: ['Ch 6.'],
    rows: [['1st row: (RS). 1 dc in 4th ch from hook. 1 dc in each of next 2 ch – beg block made. Turn.', 4]],
  },
  { precedingLines: ['Ch 2.'], rows: [['Row 1: 3 sc in 2nd ch from hook, turn', 3]] },
  {
    precedingLines: ['Ch 9'],
    rows: [
      [
        'Rnd 1: 2 sc in 2nd ch from hook, 1 sc in each of the next 6 ch, 4 sc in the last ch, continue along the other side of the chain, 1 sc in each of the next 6 ch, 2 sc in the last ch',
        20,
      ],
      [
        'Rnd 1: Sc in 2nd ch from hook and in each ch to last ch, 3 sc in last ch; working across opposite side of foundation ch, sc in each ch across to last ch, 2 sc in last ch; join',
        18,
      ],
      [
        'Rnd 1: Sc in 2nd ch from hook, sc in next 6 ch, 3 sc in last ch; rotate to work in opposite side of ch, sc in next 6 ch, 2 sc in same ch as first sc',
        18,
      ],
      [
        '1st rnd: 2 dc in 4th ch from hook. 1 dc in each of next 4 ch. 6 dc in last ch. Working into opposite side of ch, 1 dc in each of next 4 ch. 3 dc in last ch. Join.',
        20,
      ],
    ],
  },
])('after $precedingLines.0', ({ precedingLines, rows }) => {
  it.each(rows)('counts "%s"', (line, producedCount) => {
    const result = checkLines([...precedingLines, line]);

    expect(result.rows.at(-1).producedCount).toBe(producedCount);
    expect(result.issues).toEqual([]);
  });
});

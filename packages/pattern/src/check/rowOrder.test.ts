import { describe, expect, it } from 'vitest';
import { checkLines } from './testing/checkLines';

const OPENING = ['Rnd 1: 5 sc in magic ring (5)', 'Rnd 2: inc x 5 (10)'];

function listCounts(lines) {
  return checkLines([...OPENING, ...lines])
    .rows.slice(2)
    .map((row) => [row.rowIndex, row.producedCount]);
}

describe('a list of rounds', () => {
  it('alternates with the rounds that are written after it', () => {
    const lines = ['Rnds 3, 5 and 7: sc around', 'Rnd 4: (sc, inc) around', 'Rnd 6: (2 sc, inc) around'];
    expect(listCounts(lines)).toEqual([
      [3, 10],
      [4, 15],
      [5, 15],
      [6, 20],
      [7, 20],
    ]);
  });

  it('stays whole when the rounds between are not written', () => {
    expect(listCounts(['Rnds 3 and 5: sc around'])).toEqual([
      [3, 10],
      [5, 10],
    ]);
  });
});

it.each([
  [['Rnd 3 (left): sc 2, inc, sc 7 (11)', 'Rnd 3 (right): sc 7, inc, sc 2 (11)']],
  [['Rnd 3a: sc 2, inc, sc 7 (11)', 'Rnd 3b: sc 7, inc, sc 2 (11)']],
  [['Rnd 3: sc around for 4 rounds', 'Rnd 7: dec x 5 (5)']],
  [['Keep increasing like this for 2 more rounds.', 'Next rnd: sc around (20)']],
  [['Rnds 3-6: sc around (40 sts)']],
  [['3 Comments', 'Ann', 'Round 2: I get inc x 4 (10), what am I doing wrong?']],
  [['Do 4 more rounds without increasing.', 'Rnd 7: dec x 5 (5)']],
  [['Rnd 3: (sc, inc) around', 'Round 3', 'Rnd 4: sc around (15)']],
  [['Fasten off, and make a second leg.', 'Rnd 3: sc 20 (20)']],
  [['Rnd 3: (sc, inc) around - 15 sc', 'Slip stitch in the next st and fasten off.']],
])('reports no issue for %j', (lines) => {
  expect(checkLines([...OPENING, ...lines]).issues).toEqual([]);
});

it('works a round that goes back in the numbering into the round before its number', () => {
  const lines = ['Rnd 3: dec around (5)', 'For a larger ball, continue here:', 'Rnd 3: (sc, inc) around'];
  expect(listCounts(lines).at(-1)).toEqual([3, 15]);
});

it('does not count a round that is worked into each stitch of an earlier round', () => {
  expect(listCounts(['Rnd 3: 2 sc in each st of round 1'])).toEqual([[3, null]]);
});

it('reads a wordy first item of a numbered list of rounds as a round', () => {
  const { rows } = checkLines(['1) Grab your favourite shade, make a magic ring. 7 sc in ring', '2) inc around']);
  expect(rows.map((row) => row.producedCount)).toEqual([7, 14]);
});

describe('a total that differs after prose which may have changed the count', () => {
  const lines = [...OPENING, 'Continue with the other colour.', 'Rnd 3: (sc, inc) around (16)'];

  it('is not reported on its own', () => {
    expect(checkLines(lines).rows[2]).toMatchObject({ status: 'unchecked', producedCount: null });
  });

  it('is reported when the next round confirms the computed count', () => {
    const { issues } = checkLines([...lines, 'Rnd 4: (2 sc, inc) around (20)']);
    expect(issues).toMatchObject([{ rowIndex: 3, expected: 15, found: 16 }]);
  });
});

describe('a round with words that are not understood among its stitches', () => {
  it('is unchecked when its total differs', () => {
    const { rows } = checkLines([...OPENING, 'Rnd 3: 10 sc (hop over to the twin) 10 sc (22)']);
    expect(rows[2]).toMatchObject({ status: 'unchecked', producedCount: null });
  });

  it('has no count when it runs past the previous round', () => {
    expect(listCounts(['Rnd 3: 10 sc (hop over to the twin) 10 sc'])).toEqual([[3, null]]);
  });
});

it('reads rows that were copied from a terminal with their colour codes', () => {
  const { rows } = checkLines(['\u001b[1;32mRnd 1:\u001b[0m 5 sc in magic ring \u001b[2m(5)\u001b[0m']);
  expect(rows).toMatchObject([{ producedCount: 5, statedCount: 5 }]);
});

it.each([
  ['Rnd l:', 1],
  ['Row I:', 1],
  ['Rnd 1O:', 10],
])('reads the label "%s" from text recognition as number %i', (label, rowIndex) => {
  expect(checkLines([`${label} 5 sc`]).rows).toMatchObject([{ rowIndex }]);
});

describe('rounds that fall far short one after another', () => {
  const lines = [...OPENING, 'Rnd 3: (sc, inc) x 2 (15)', 'Rnd 4: (2 sc, inc) x 2 (20)'];

  it('are each reported while there are two', () => {
    expect(checkLines(lines).issues).toHaveLength(2);
  });

  it('are reported once from the third on', () => {
    const { rows } = checkLines([...lines, 'Rnd 5: (3 sc, inc) x 2 (25)']);
    expect(rows.slice(2).map((row) => row.status)).toEqual(['issue', 'unchecked', 'unchecked']);
  });
});

it.each([
  [['Embroider a smile over 4 sts.', 'Rnd 3: sc around']],
  [['Rnd 3: sc around', 'You should have 10 stitches.']],
  [['Rnd 3: sc around', 'Rnd 4: Same as above']],
])('keeps the count of round 2 through %j', (lines) => {
  expect(listCounts(lines).at(-1)[1]).toBe(10);
});

import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { importPattern } from '../document/importPattern';
import { expandSection } from '../expansion/expandSection';
import { describeStitches } from './describeStitches';

function describeLastRun(text, termsStyle = 'US') {
  const { workedRows, expandRow } = expandSection(importPattern(text, { createId: randomUUID }), 0);
  const row = expandRow(workedRows.length - 1);
  return describeStitches(row, row.runs.at(-1).firstStitchIndex, row.stitches.length, termsStyle);
}

it.each([
  ['inc', '2 single crochet in the next stitch'],
  ['sc 8', '1 single crochet in each of the next 8 stitches'],
  ['dec 3', 'Single crochet the next 2 stitches together, 3 times'],
  ['skip 2, 5 dc in next st', 'Skip 2, then 5 double crochet in the next stitch'],
  ['hdc in same st', '1 half double crochet in the same stitch'],
  ['V-st in next st', '1 double crochet, 1 chain, 1 double crochet in the next stitch'],
  ['FPdc around next st', '1 front post double crochet around the next stitch'],
  ['sc 2 BLO', '1 single crochet in each of the next 2 stitches, in the back loop only'],
])('describes %s', (instruction, expectedText) => {
  expect(describeLastRun(`Rnd 1: 12 sc in mr\nRnd 2: sc, ${instruction}`).instruction).toBe(expectedText);
});

it('describes a skip at the start of a row', () => {
  const { instruction } = describeLastRun('Row 1: sc 12, turn\nRow 2: ch 1, skip first 2 sts, sc in next st');

  expect(instruction).toBe('Skip 2, then 1 single crochet in the next stitch');
});

it.each([
  ['Join B in any ch-2 sp, ch 3, 3 dc in each ch-2 sp around', '1 slip stitch in any 2-chain space'],
  ['Sl st to next ch-2 sp, ch 3, 3 dc in each ch-2 sp around', 'Slip stitch along to the next 2-chain space'],
  ['sc in each dc and ch-sp around', '1 single crochet in each of the next 16 stitches and chain spaces'],
  ['40 sc evenly along the edge', '40 single crochet evenly along the edge'],
])('says where the first run of "%s" is worked', (instruction, expectedText) => {
  const text = `Rnd 1: [3 dc in magic ring, ch 2] 4 times, join\nRnd 2: ${instruction}`;
  const row = expandSection(importPattern(text, { createId: randomUUID, termsStyle: 'US' }), 0).expandRow(1);

  expect(describeStitches(row, 0, row.runs[0].stitchCount, 'US').instruction).toBe(expectedText);
});

it('describes stitches in a ring', () => {
  expect(describeLastRun('Rnd 1: 6 sc in mr').instruction).toBe('6 single crochet in the ring');
});

it('counts a foundation chain from the hook', () => {
  const { instruction } = describeLastRun('Ch 10.\nRow 1: sc in 2nd ch from hook');

  expect(instruction).toBe('1 single crochet in the 2nd chain from the hook');
});

it('uses UK terms', () => {
  expect(describeLastRun('Rnd 1: 6 sc in mr\nRnd 2: sc, inc', 'UK')).toEqual({
    title: 'Increase',
    instruction: '2 double crochet in the next stitch',
  });
});

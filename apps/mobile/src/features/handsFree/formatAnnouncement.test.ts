import { expect, it } from 'vitest';

import { getFocus } from '../tracker/position/focus';
import { getPrompt } from '../tracker/prompts';
import { advanceTimes, createCursorAtRow } from '../tracker/testing/builders';
import { BALL } from '../tracker/testing/patternTexts';
import { formatAnnouncement } from './formatAnnouncement';

function getAnnouncement(cursor) {
  return formatAnnouncement(cursor, getPrompt(cursor, getFocus(cursor, 'stitch')), ['Move the marker']);
}

it('says the row and its notes at the start of a row', () => {
  expect(getAnnouncement(createCursorAtRow(BALL, 2))).toBe(
    'Round 2. Move the marker. 2 single crochet in the next stitch',
  );
});

it('says only the instruction within a row', () => {
  expect(getAnnouncement(advanceTimes(createCursorAtRow(BALL, 2), 1))).toBe('2 single crochet in the next stitch');
});

it('says the color only where it changes', () => {
  const cursor = createCursorAtRow(
    'Rnd 1: With red, 6 sc in magic ring (6)\nRnd 2: sc 3, change to white, sc 3 (6)',
    2,
  );

  expect([3, 4].map((tapCount) => getAnnouncement(advanceTimes(cursor, tapCount)))).toEqual([
    'With white. 1 single crochet in the next stitch',
    '1 single crochet in the next stitch',
  ]);
});

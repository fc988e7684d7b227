import { checkPatternText } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { describeIssue } from './describeIssue';

it.each([
  ['Rnd 2: sc 12 (13)', 'This makes 12 stitches, not 13.'],
  ['Rnd 2: sc 14 (12)', 'This makes 14 stitches, not 12. It also needs 14 stitches, and the round before has 12.'],
  ['Rnd 2: sc 6 (6)', 'This uses only 6 of the 12 stitches in the round before.'],
  ['Rnd 2: [sc 4, inc] around', 'To finish on a whole repeat, this needs 10 stitches, and the round before has 12.'],
  ['Rnd 3: sc 12 (12)', 'The numbers jump to 3. Either round 2 is missing, or this one is misnumbered.'],
  ['Rnd 5: sc 12 (12)', 'The numbers jump to 5. Either rounds 2 to 4 are missing, or this one is misnumbered.'],
  ['Rnd 2: sc 6, zigzag 6 (12)', 'The app cannot tell what “zigzag” means here.'],
])('describes the issue of %s', (row, expectedText) => {
  const { issues } = checkPatternText(`Rnd 1: 12 sc in magic ring (12)\n${row}`);

  expect(describeIssue(issues[0], 'round')).toBe(expectedText);
});

it('compares the first row with the foundation', () => {
  const { issues } = checkPatternText('Ch 11.\nRow 1: sc in 2nd ch from hook, sc 12 (13)');

  expect(describeIssue(issues[0], 'row')).toBe('This needs 13 stitches, and the foundation has 10.');
});

import { explainRow } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { describeRowCounts } from './describeRowCounts';

it.each([
  ['sc, inc (18)', 12, 'It adds up'],
  ['sc, inc (18)', undefined, 'It may be meant to repeat'],
  ['sc 5, inc (12)', undefined, 'The count is off'],
  ['zigzag 6', 6, 'Not checked'],
])('gives %s after %s stitches the title "%s"', (text, previousCount, expectedTitle) => {
  expect(describeRowCounts(explainRow(text, { previousCount })).title).toBe(expectedTitle);
});

it('does not ask for a count when the text has no stitches', () => {
  expect(describeRowCounts(explainRow('Stuff the head firmly.')).message).toBe('This text names no stitches to count.');
});

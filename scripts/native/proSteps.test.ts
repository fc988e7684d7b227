import { expect, it } from 'vitest';

import { findBundledStepErrors } from './proSteps';

const FREE_ROW = 'Ch 1, sc in each st across, turn. (10)';
const PRO_ROW = '[Sc 3, inc, sc 2] 6 times (42)';

function createPattern(title, isPro, rowTexts) {
  return {
    title,
    isPro,
    publishedAt: '2027-01-01T00:00:00.000Z',
    sections: [{ rows: rowTexts.map((text) => ({ text })) }],
  };
}

const PATTERNS = [createPattern('Mat', false, [FREE_ROW]), createPattern('Bear', true, [FREE_ROW, PRO_ROW])];

it('accepts a row that a Pro pattern shares with a free one', () => {
  expect(findBundledStepErrors(Buffer.from(FREE_ROW), PATTERNS)).toEqual([]);
});

it('reports a row that only a Pro pattern has', () => {
  expect(findBundledStepErrors(Buffer.from(FREE_ROW + PRO_ROW), PATTERNS)).toEqual([
    'The release bundle contains steps of the Pro or scheduled pattern "Bear"',
  ]);
});

it('reports a free pattern that is missing', () => {
  expect(findBundledStepErrors(Buffer.from(''), PATTERNS)).toEqual([
    'The release bundle lacks the steps of the free pattern "Mat"',
  ]);
});

import { parseFibers, rankYarns } from '@crochet/calculators';
import { expect, it } from 'vitest';

import { describeSuggestion, summarizeYarn } from './describeYarn';

const COTTON = { weight: 3, fibers: parseFibers('cotton'), skeinGrams: 50, skeinMeters: 100, knitGauge: 22 };

it('says what matches and what differs', () => {
  const [suggestion] = rankYarns(COTTON, [{ ...COTTON, fibers: parseFibers('bamboo'), skeinMeters: 125 }]);

  expect(describeSuggestion(suggestion)).toEqual({
    reason: 'It has the same weight and a matching knit gauge.',
    differences:
      'Its fibre differs, so it will feel and wash differently. It has 25% more length per 100 g, so the fabric is lighter. It is likely to drape more.',
  });
});

it('marks model-labelled fibers', () => {
  expect(summarizeYarn({ ...COTTON, modelLabelledFields: ['fibers'] }, 'cm')).toContain('100% cotton*');
});

it('states no percentage that the source does not give', () => {
  const yarn = { weight: 3, fibers: parseFibers('cotton-bamboo'), hasAssumedShares: true };

  expect(summarizeYarn(yarn, 'cm')).toBe('DK · cotton, bamboo');
});

it('predicts no change in size from the weight label alone', () => {
  const [suggestion] = rankYarns(COTTON, [{ ...COTTON, weight: 4 }]);

  expect(describeSuggestion(suggestion).differences).toBe('It is labelled one weight thicker, so swatch first.');
});

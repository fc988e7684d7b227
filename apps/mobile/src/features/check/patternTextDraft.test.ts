import { expect, it } from 'vitest';

import { addAssumedTerms, appendDraftText, checkDraft } from './patternTextDraft';

it.each([
  ['ambiguous text', { text: 'Row 1: 10 dc (10)' }, 'UK'],
  ['text with a US stitch', { text: 'Row 1: 10 sc (10)' }, 'US'],
  ['text whose terms the user has chosen', { text: 'Row 1: 10 dc (10)', termsStyle: 'US' }, 'US'],
])('resolves the terms of %s for a user of UK terms', (_name, draft, expectedStyle) => {
  expect(checkDraft(addAssumedTerms(draft, 'UK')).termsStyle).toBe(expectedStyle);
});

it('drops the assumed terms when appended text has a US stitch', () => {
  const draft = addAssumedTerms({ text: 'Row 1: 10 dc (10)' }, 'UK');

  expect(checkDraft(appendDraftText(draft, 'Row 2: sc in each st (10)')).termsStyle).toBe('US');
});

import { expect, it } from 'vitest';

import { explainDraft } from './explainDraft';

it('ignores the row label', () => {
  const { explanation } = explainDraft({ text: 'Rnd 3: sc 6', previousCountText: '' }, 'US');

  expect(explanation.chips.map(({ text }) => text)).toEqual(['sc 6']);
});

it("reads an ambiguous row in the user's terms", () => {
  const { explanation, assumedTermsStyle } = explainDraft({ text: 'dc 6', previousCountText: '' }, 'UK');

  expect(assumedTermsStyle).toBe('UK');
  expect(explanation.chips[0].explanation.stitch.id).toBe('sc');
});

it.each(['0', '1.5', 'twelve', '10001'])('rejects the previous count %s', (previousCountText) => {
  expect(explainDraft({ text: 'sc 6', previousCountText }, 'US').previousCountError).toMatch(/whole number/);
});

it('rejects text that is too long for one row', () => {
  expect(explainDraft({ text: 'sc, '.repeat(600), previousCountText: '' }, 'US').textError).toMatch(/use Check/);
});

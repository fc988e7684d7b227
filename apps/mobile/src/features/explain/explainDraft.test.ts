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

it.each([
  ['0', 'Enter a number above 0.'],
  ['1.5', 'Enter a whole number.'],
  ['twelve', 'Enter a number, such as 12.'],
  ['10001', 'Enter 1 to 10000.'],
])('rejects the previous count %s', (previousCountText, expectedMessage) => {
  expect(explainDraft({ text: 'sc 6', previousCountText }, 'US').previousCountError).toBe(expectedMessage);
});

it('rejects text that is too long for one row', () => {
  expect(explainDraft({ text: 'sc, '.repeat(600), previousCountText: '' }, 'US').textError).toMatch(/use Check/);
});

it("explains a US row in the user's UK terms", () => {
  const { explanation } = explainDraft({ text: '2 sc in next dc', previousCountText: '' }, 'UK');

  expect(explanation.steps[0].text).toBe('Work 2 double crochet in the next treble.');
});

it('explains the first of several rows', () => {
  const text = 'Head\nRnd 2: inc x 6\n(12)\nRnd 3: [sc, inc] x 6 (18)';

  expect(explainDraft({ text, previousCountText: '' }, 'US')).toMatchObject({
    instruction: 'inc x 6 (12)',
    hasOmittedLines: true,
  });
});

it.each(['Head', 'sc 6 (6)'])('omits the line "%s" above the only numbered row', (line) => {
  expect(explainDraft({ text: `${line}\nRnd 2: inc x 6 (12)`, previousCountText: '' }, 'US')).toMatchObject({
    instruction: 'inc x 6 (12)',
    hasOmittedLines: true,
  });
});

it('does not count a final line break as an omitted line', () => {
  expect(explainDraft({ text: 'Rnd 2: inc x 6 (12)\n', previousCountText: '' }, 'US').hasOmittedLines).toBe(false);
});

it('does not compare one row of a range with the total of its last row', () => {
  const draft = { text: 'Rnds 2-3: 2 sc in each st (24)', previousCountText: '6' };

  expect(explainDraft(draft, 'US').explanation.finding).toBeNull();
});

import { expect, it } from 'vitest';

import { toFormValues, toPatternInput, validateYamlFields } from './formValues';

const NOW = new Date('2027-01-08T12:00:00Z');
const INPUT = {
  source: {
    title: 'Ball',
    yarn: { weight: 0, fiber: 'cotton' },
    colors: { A: { name: 'red', hex: '#aa0000' } },
    notes: ['Stuff it: firmly.'],
    pieces: [{ name: 'Tail', rows: 'Rnd 1: 6 sc in a magic ring (6)', attach: { to: 'Body' } }],
  },
  category: 'amigurumi',
  imageKey: null,
  imageSource: 'photo',
  publishedAt: '2026-10-05T00:00:00.000Z',
};

it('converts an unedited form back to the same input', () => {
  expect(toPatternInput(toFormValues(INPUT, NOW), NOW)).toEqual(INPUT);
});

it('dates a scheduled pattern now when it is published early', () => {
  const values = toFormValues({ ...INPUT, publishedAt: '2027-02-01T00:00:00.000Z' }, NOW);

  expect(toPatternInput({ ...values, status: 'published' }, NOW).publishedAt).toBe('2027-01-08T12:00:00.000Z');
});

it.each([null, '', '# A comment', 'pair: true\r\nfit: hand woman'])('accepts the YAML %j', (yamlText) => {
  expect(validateYamlFields(yamlText)).toBeUndefined();
});

it.each([
  ['just words', 'name: value'],
  ['pair: true\nnotes: [open', 'line 2'],
])('explains the error in the YAML %j', (yamlText, expectedText) => {
  expect(validateYamlFields(yamlText)).toContain(expectedText);
});

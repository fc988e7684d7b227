import { expect, it } from 'vitest';

import { checkLines } from './testing/checkLines';
import caseLines from './testing/labeledCases.jsonl?raw';

// Model-labelled. `produced` and `consumed` describe the last row, in the first size.
const cases = caseLines
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

it.each(cases)('counts and checks $id', ({ text, terms, expected }) => {
  const { rows, issues } = checkLines([text], { termsStyle: terms });

  expect({
    produced: rows.at(-1).producedCount,
    consumed: rows.at(-1).consumedCount,
    issues: issues.map(({ rowIndex, kind }) => ({ rowIndex, kind })),
  }).toEqual(expected);
});

it.each(cases.filter(({ correctedText }) => correctedText))(
  'accepts the correction of $id',
  ({ correctedText, terms }) => {
    expect(checkLines([correctedText], { termsStyle: terms }).issues).toEqual([]);
  },
);

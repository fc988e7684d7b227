import { expect, it } from 'vitest';

import { listPatternFacts } from './listPatternFacts';

it.each([
  [5, 'in', 'Hook H-8'],
  [4.5, 'in', 'Hook #7'],
  [5, 'cm', 'Hook'],
  [5.1, 'in', 'Hook'],
])('labels a hook of %d mm for a user of %s as "%s"', (hookMm, units, expectedLabel) => {
  expect(listPatternFacts({ hookMm }, units)).toEqual([{ label: expectedLabel, value: `${hookMm} mm` }]);
});

import catalog from '@crochet/calculators/yarns.json';
import { expect, it } from 'vitest';

import { createYarnSearch } from './createYarnSearch';

it.each([
  ['redheart supersaver', 'Super Saver'],
  ['sugar and cream', "Sugar'n Cream"],
  ['woolease thick and quick yarn', 'Wool-Ease Thick & Quick'],
])('finds "%s"', (query, expectedLine) => {
  expect(createYarnSearch(catalog)(query)[0].line).toBe(expectedLine);
});

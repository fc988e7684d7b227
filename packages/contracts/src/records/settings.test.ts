import { expect, it } from 'vitest';

import { getRegionalSettings } from './settings';

it.each([
  ['US', 'US', 'in'],
  ['GB', 'UK', 'cm'],
  ['AU', 'UK', 'cm'],
  ['DE', 'US', 'cm'],
  [null, 'US', 'cm'],
])('starts region %s with %s terms and %s', (regionCode, termsStyle, units) => {
  expect(getRegionalSettings(regionCode)).toMatchObject({ termsStyle, units });
});

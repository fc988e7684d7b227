import { expect, it } from 'vitest';

import { parseRangeHeader } from './parseRangeHeader';

it.each([
  ['bytes=0-1', { start: 0, end: 1 }],
  ['bytes=90-', { start: 90, end: 99 }],
  ['bytes=90-500', { start: 90, end: 99 }],
  ['bytes=-10', { start: 90, end: 99 }],
  ['bytes=-500', { start: 0, end: 99 }],
  ['bytes=100-', 'unsatisfiable'],
  ['bytes=-0', 'unsatisfiable'],
  ['bytes=0-1,5-6', undefined],
  ['bytes=-', undefined],
  [undefined, undefined],
])('parses %s of 100 bytes as %j', (header, expectedRange) => {
  expect(parseRangeHeader(header, 100)).toEqual(expectedRange);
});

import { expect, it } from 'vitest';

import { stripMarkdown } from './stripMarkdown';

it('removes heading, bold and code marks', () => {
  expect(stripMarkdown('### Why it curls\n1. **Count** from **Rnd 2**.\n2. Work `[sc, inc] x 6`.')).toBe(
    'Why it curls\n1. Count from Rnd 2.\n2. Work [sc, inc] x 6.',
  );
});

it.each(['*sc, inc* 6 times', '**sc, ch 1**, dc; rep from ** to **', '(sc, inc) * 6, then (sc, dec) * 6'])(
  'keeps the asterisks of %s',
  (text) => {
    expect(stripMarkdown(text)).toBe(text);
  },
);

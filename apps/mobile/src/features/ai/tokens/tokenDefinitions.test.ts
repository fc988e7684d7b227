import { checkPattern, expandSection, importPattern } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { addTokenDefinitions, containsToken } from './tokenDefinitions';

const TWIG = { token: 'twig st', meaning: 'Work 3 sc in the next stitch.', consumedCount: 1, producedCount: 3 };

function createContent(secondRound) {
  return importPattern(`Rnd 1: 6 sc in MR (6)\nRnd 2: ${secondRound}`, { createId: () => crypto.randomUUID() });
}

it('lets the tracker count a defined stitch', () => {
  const content = addTokenDefinitions(createContent('[sc, twig st] x 3'), [TWIG]);

  expect(expandSection(content, 0).expandRow(1).stitches).toHaveLength(12);
});

it('words a definition in the terms of the pattern', () => {
  const definition = { ...TWIG, meaning: 'Work 3 dc in the next stitch.', termsStyle: 'UK' };

  const { specialStitches } = addTokenDefinitions(createContent('[sc, twig st] x 3'), [definition]);

  expect(specialStitches[0].definition).toMatch(/^Work 3 sc in the next stitch/);
});

it('adds no definition that the rows do not need', () => {
  expect(addTokenDefinitions(createContent('[sc, fern st] x 3'), [TWIG]).specialStitches).toEqual([]);
});

it('adds no definition that takes a row past the stitch limit', () => {
  const content = addTokenDefinitions(createContent('[twig st] x 5000'), [TWIG]);

  expect(checkPattern(content).summary.uncheckedCount).toBe(1);
});

it.each([
  ['sc 2, 3BO, sc', true],
  ['sc 2, bobble, sc', false],
])('matches a token in "%s" only as a whole word', (text, isExpected) => {
  expect(containsToken(text, { token: 'bo' })).toBe(isExpected);
});

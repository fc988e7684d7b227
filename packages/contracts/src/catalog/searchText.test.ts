import { expect, it } from 'vitest';

import { createSearchMatcher, foldSearchText } from './searchText';

it.each([
  ['HONEY', 'Honey Bear'],
  ['creme brulee', 'Crème Brûlée Cowl'],
  ['bérét', 'Simple Beret'],
  ['  bear   honey ', 'Honey Bear'],
  ["baby's", 'Baby’s First Blanket'],
  ['babys', 'Baby’s First Blanket'],
  ['no sew', 'No-Sew Whale'],
  ['tromso', 'Tromsø Mittens'],
  ['(bear', 'Honey Bear'],
  ['bears', 'Honey Bear'],
  ['scarves', 'Moss Scarf'],
  ['bunnies', 'Jumbo Bunny'],
  ['foxes', 'Rowan the Fox'],
  ['', 'Honey Bear'],
])('matches the query "%s" to the title "%s"', (query, title) => {
  expect(createSearchMatcher(query)(foldSearchText(title))).toBe(true);
});

it.each(['honey bee', '🐻', '熊'])('does not match the query "%s" to "Honey Bear"', (query) => {
  expect(createSearchMatcher(query)(foldSearchText('Honey Bear'))).toBe(false);
});

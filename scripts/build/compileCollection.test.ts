import { expect, it } from 'vitest';

import { compileCollection } from './compileCollection';

const HEADER = 'title: Gifts\ndescription: Small things.\norder: 1\ntint: sage\nbanner: bear\n';
const CANDIDATES = [
  { id: 'bear', slug: 'bear', category: 'amigurumi', difficulty: 'easy', yarnWeight: 4, workingMinutes: 300 },
  { id: 'beanie', slug: 'beanie', category: 'hats', difficulty: 'beginner', yarnWeight: 5, workingMinutes: 120 },
  { id: 'beret', slug: 'beret', category: 'hats', difficulty: 'easy', yarnWeight: 3, workingMinutes: 121 },
];

it.each([
  ['patterns: [beret, bear]', ['beret', 'bear']],
  ['include: { categories: [hats], difficulties: [easy] }', ['beret']],
  ['include: { maxHours: 2 }', ['beanie']],
  ['patterns: [beanie]\ninclude: { yarnWeights: [4, 5] }', ['beanie', 'bear']],
])('selects the members of %j', (fields, expectedIds) => {
  expect(compileCollection('gifts.yaml', HEADER + fields, CANDIDATES).patternIds).toEqual(expectedIds);
});

it('names the file and an unknown slug', () => {
  expect(() => compileCollection('gifts.yaml', `${HEADER}patterns: [baer]`, CANDIDATES)).toThrow(/gifts\.yaml.*"baer"/);
});

import { getSum } from '@crochet/geometry/math';

import { parseNumber } from '../numbers/parseNumber';
import type { Fiber } from './yarn';

export const FIBER_FAMILIES = ['cotton', 'wool', 'acrylic', 'polyester', 'hair', 'silky'] as const;
export type FiberFamily = (typeof FIBER_FAMILIES)[number];

interface FiberProperties {
  family: FiberFamily;
  /** Model-labelled: 0 holds its shape and 1 flows. */
  drape: number;
}

export const FIBERS = new Map<string, FiberProperties>([
  ['cotton', { family: 'cotton', drape: 0.3 }],
  ['linen', { family: 'cotton', drape: 0.6 }],
  ['hemp', { family: 'cotton', drape: 0.3 }],
  ['jute', { family: 'cotton', drape: 0.1 }],
  ['raffia', { family: 'cotton', drape: 0.1 }],
  ['wool', { family: 'wool', drape: 0.42 }],
  ['merino', { family: 'wool', drape: 0.55 }],
  ['acrylic', { family: 'acrylic', drape: 0.45 }],
  ['microfiber', { family: 'acrylic', drape: 0.65 }],
  ['nylon', { family: 'polyester', drape: 0.5 }],
  ['polyester', { family: 'polyester', drape: 0.5 }],
  ['metallic', { family: 'polyester', drape: 0.3 }],
  ['alpaca', { family: 'hair', drape: 0.85 }],
  ['mohair', { family: 'hair', drape: 0.65 }],
  ['cashmere', { family: 'hair', drape: 0.75 }],
  ['angora', { family: 'hair', drape: 0.65 }],
  ['llama', { family: 'hair', drape: 0.8 }],
  ['yak', { family: 'hair', drape: 0.65 }],
  ['silk', { family: 'silky', drape: 0.95 }],
  ['bamboo', { family: 'silky', drape: 0.95 }],
  ['viscose', { family: 'silky', drape: 0.95 }],
  ['lyocell', { family: 'silky', drape: 0.9 }],
]);

const SYNONYMS = new Map([
  ['polyamide', 'nylon'],
  ['rayon', 'viscose'],
  ['modal', 'viscose'],
  ['tencel', 'lyocell'],
  ['microfibre', 'microfiber'],
  ['lambswool', 'wool'],
  ['polyacrylic', 'acrylic'],
  ['flax', 'linen'],
]);
/** "Merino wool" and "rayon from bamboo" each name one fiber. */
const COMPOUND_NAME = /\b(merino|alpaca|bamboo) (?:wool|viscose|rayon)\b|\b(?:viscose|rayon) from (?=bamboo)/g;
const WORD = /[a-z]+/g;
const PERCENTAGE = /\d{1,3}(?:[.,]\d(?!\d))?(?= ?%)/g;
const WHOLE_NUMBER = /\d+/g;
/** The similarity of two different fibers of one family. */
const FAMILY_WEIGHT = 0.75;

/** Finds the fibers in text such as "80% acrylic, 20% wool" or "75/25 wool nylon". Unstated shares are equal. */
export function parseFibers(text: string): Fiber[] {
  const words = text.toLowerCase().replace(COMPOUND_NAME, '$1').match(WORD) ?? [];
  const names = [...new Set(words.map((word) => SYNONYMS.get(word) ?? word))].filter((name) => FIBERS.has(name));
  const percentages = (text.match(PERCENTAGE) ?? text.match(WHOLE_NUMBER) ?? []).map(
    (digits) => parseNumber(digits) ?? 0,
  );
  const hasShares = percentages.length === names.length && Math.round(getSum(percentages)) === 100;
  return names.map((name, index) => ({ name, percentage: hasShares ? (percentages[index] ?? 0) : 100 / names.length }));
}

/** Returns the fraction of `fibers` that belongs to `family`. */
export function getFamilyShare(fibers: readonly Fiber[], family: FiberFamily): number {
  return getSum(fibers.map(({ name, percentage }) => (FIBERS.get(name)?.family === family ? percentage : 0))) / 100;
}

export function getAnimalShare(fibers: readonly Fiber[]): number {
  return getFamilyShare(fibers, 'wool') + getFamilyShare(fibers, 'hair');
}

/** Returns 1 for equal blends and 0 for unrelated ones. Related fibers, such as wool and merino, count for most. */
export function getFiberSimilarity(first: readonly Fiber[], second: readonly Fiber[]): number {
  const familyOverlap = getSum(
    FIBER_FAMILIES.map((family) => Math.min(getFamilyShare(first, family), getFamilyShare(second, family))),
  );
  const exactOverlap = getSum(
    first.map(
      ({ name, percentage }) =>
        Math.min(percentage, second.find((fiber) => fiber.name === name)?.percentage ?? 0) / 100,
    ),
  );
  return FAMILY_WEIGHT * familyOverlap + (1 - FAMILY_WEIGHT) * exactOverlap;
}

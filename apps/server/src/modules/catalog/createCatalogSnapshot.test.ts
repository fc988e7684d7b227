import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createCatalogSnapshot, selectCatalogUpdate } from './createCatalogSnapshot';

function createSummaries(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    publishedAt: new Date(index).toISOString(),
  }));
}

it('orders the chunks and their patterns newest first', () => {
  const { index, chunks } = createCatalogSnapshot(createSummaries(250), []);

  expect(index.chunkKeys.flatMap((key) => chunks[key])).toEqual(createSummaries(250).reverse());
});

it('gives the same key to the same patterns in any order', () => {
  const summaries = createSummaries(3).map(({ id }) => ({ id, publishedAt: '2027-01-01T00:00:00.000Z' }));

  expect(createCatalogSnapshot(summaries.toReversed(), []).index.key).toBe(
    createCatalogSnapshot(summaries, []).index.key,
  );
});

it('sends only the newest chunk when a pattern is added', () => {
  const { index } = createCatalogSnapshot(createSummaries(4010), []);

  const { chunks } = selectCatalogUpdate(createCatalogSnapshot(createSummaries(4011), []), [
    index.key,
    ...index.chunkKeys,
  ]);

  expect(Object.values(chunks).map((chunk) => chunk.length)).toEqual([11]);
});

it('lists only free patterns of low difficulty as starters', () => {
  const variants = [{ difficulty: 'beginner' }, { difficulty: 'advanced' }, { difficulty: 'easy', isPro: true }];
  const summaries = createSummaries(3).map((summary, index) => ({ ...summary, ...variants[index] }));

  expect(createCatalogSnapshot(summaries, []).index.starterPatterns).toEqual([summaries[0]]);
});

it('lists the published patterns of the first sequence in its order', () => {
  const sequence = {
    id: randomUUID(),
    title: 'First steps',
    description: 'Make these in order.',
    tint: 'sage',
    bannerImageKey: 'a'.repeat(20),
    isSequence: true,
    patternIds: [randomUUID(), randomUUID(), randomUUID()],
    order: 1,
  };
  const [firstId, , thirdId] = sequence.patternIds;
  const summaries = [thirdId, firstId].map((id) => ({ id, publishedAt: '2027-01-01T00:00:00.000Z' }));

  expect(createCatalogSnapshot(summaries, [sequence]).index.sequencePatterns).toEqual(summaries.toReversed());
});

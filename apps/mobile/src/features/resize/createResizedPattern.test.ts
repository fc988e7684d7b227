import { importPattern } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { createResizedPattern } from './createResizedPattern';

function resizeOriginal(overrides) {
  const original = { ...importPattern('Mat\nRow 1: 20 fsc (20)', { createId: () => 'id' }), ...overrides };
  return createResizedPattern(original, { content: original, yarnScale: 1.5 }, 'new-id', '30 cm');
}

it('needs the entitlement of the original', () => {
  expect(resizeOriginal({ isPro: true }).isPro).toBe(true);
});

it('drops the image of the original size', () => {
  expect(resizeOriginal({ imageKey: 'mat.webp' }).imageKey).toBeUndefined();
});

it('replaces the size in the title of a pattern that is resized again', () => {
  expect(resizeOriginal({ title: 'Mat (20 cm)' }).title).toBe('Mat (30\u00a0cm)');
});

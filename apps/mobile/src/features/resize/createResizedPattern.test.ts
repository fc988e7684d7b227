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

it.each(['Mat (20 cm)', 'Mat (7¾ in)'])('replaces the size in the title "%s"', (title) => {
  expect(resizeOriginal({ title }).title).toBe('Mat (30\u00a0cm)');
});

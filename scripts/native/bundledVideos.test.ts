import { expect, it } from 'vitest';

import { findBundledVideoErrors } from './bundledVideos';

const FREE_PATHS = ['chain', 'magic-ring', 'single-crochet'].map((id) => `/content/videos/${id}.mp4`);

it('reports a bundled Pro video', () => {
  expect(findBundledVideoErrors([...FREE_PATHS, '/content/videos/shell.mp4'])).toEqual([
    'The release bundle contains shell.mp4',
  ]);
});

it('reports a missing free video', () => {
  expect(findBundledVideoErrors(FREE_PATHS.slice(1))).toEqual(['The release bundle lacks chain.mp4']);
});

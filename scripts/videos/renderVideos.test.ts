import { expect, it } from 'vitest';

import { listStaleVideos } from './renderVideos';

it('has a committed video that matches the motions of every entry', () => {
  expect(listStaleVideos()).toEqual([]);
});

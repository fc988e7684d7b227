import { expect, it } from 'vitest';

import { findBundleSizeErrors, findDevelopmentSources } from './bundles';

it.each(['/dev/fakes/FakeClock.ts', '/apps/mobile/src/storage/testing/createStore.ts'])('reports %s', (path) => {
  expect(findDevelopmentSources([path])).toEqual([`The release bundle contains ${path}`]);
});

it.each(['/apps/mobile/src/app/App.tsx', '/node_modules/xstate/dev/index.js'])('accepts %s', (path) => {
  expect(findDevelopmentSources([path])).toEqual([]);
});

it('reports only a bundle that exceeds 10 MB', () => {
  expect(findBundleSizeErrors([10_000_000, 10_000_001])).toEqual([
    'A release bundle has 10000001 bytes; the limit is 10000000',
  ]);
});

import { expect, it } from 'vitest';

import { findDevelopmentSources } from './bundles';

it.each(['/dev/fakes/FakeClock.ts', '/apps/mobile/src/storage/testing/createStore.ts'])('reports %s', (path) => {
  expect(findDevelopmentSources([path])).toEqual([`The release bundle contains ${path}`]);
});

it.each(['/apps/mobile/src/app/App.tsx', '/node_modules/xstate/dev/index.js'])('accepts %s', (path) => {
  expect(findDevelopmentSources([path])).toEqual([]);
});

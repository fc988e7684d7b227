import { randomUUID } from 'node:crypto';

import { AdjustableClock } from '@crochet/dev-server/fakes/AdjustableClock';
import { reviewPatternSource } from '@crochet/geometry/content';
import { beforeEach, expect, it, vi } from 'vitest';

import { addDays } from '../../time';
import { createCatalogSnapshot } from './createCatalogSnapshot';
import { hashContent } from './hashContent';
import { seedCatalog } from './seedCatalog';
import { summarizePattern } from './summarizePattern';
import { createCatalogServer, PAST_DATE } from './testing/catalogRequests';
import { createSource } from './testing/createSource';

const IMAGE = Buffer.from('image');
const PATTERN = {
  ...reviewPatternSource(createSource(), 'home').pattern,
  imageKey: hashContent(IMAGE),
  publishedAt: PAST_DATE,
};
const COLLECTION = {
  id: randomUUID(),
  title: 'Gifts',
  description: 'Small things.',
  tint: 'sage',
  order: 1,
  isSequence: false,
  bannerImageKey: PATTERN.imageKey,
  patternIds: [PATTERN.id],
};

let clock;
let catalog;

beforeEach(async () => {
  clock = new AdjustableClock();
  catalog = await createCatalogServer({ clock });
});

function createSeed({ scheduledWeek = null, ...overrides } = {}) {
  const compiled = { source: createSource(), pattern: { ...PATTERN, ...overrides }, scheduledWeek };
  const { id, imageKey } = PATTERN;
  const entry = {
    id,
    imageKey,
    hash: hashContent(compiled),
    readPattern: vi.fn(async () => compiled),
    readImage: async () => IMAGE,
  };
  return { patterns: [entry], collections: [COLLECTION] };
}

function runSeeding(seed = createSeed()) {
  return seedCatalog(catalog.server.context, seed);
}

function getSeededPattern() {
  return catalog.sendAsEditor('GET', `patterns/${PATTERN.id}`);
}

it('leaves nothing to download for an app that was built from the same content', async () => {
  const bundle = createCatalogSnapshot([{ ...summarizePattern(PATTERN), publishedAt: PAST_DATE }], [COLLECTION]);

  await runSeeding();

  expect((await catalog.getCatalog([bundle.index.key])).index).toBeNull();
});

it('does not read an unchanged pattern again', async () => {
  const seed = createSeed();
  await runSeeding();

  await runSeeding(seed);

  expect(seed.patterns[0].readPattern).not.toHaveBeenCalled();
});

it('stores each pattern once when several instances start together', async () => {
  await Promise.all([runSeeding(), runSeeding(), runSeeding()]);

  expect(await catalog.listTitles()).toEqual(['Mug Mat']);
});

it('applies a changed file', async () => {
  await runSeeding();

  await runSeeding(createSeed({ title: 'Cup Mat' }));

  expect(await catalog.listTitles()).toEqual(['Cup Mat']);
});

it('removes a pattern whose file is gone', async () => {
  await runSeeding();

  await runSeeding({ patterns: [], collections: [] });

  expect(await catalog.listTitles()).toEqual([]);
});

it('keeps a pattern that an editor created', async () => {
  await catalog.createPattern();

  await runSeeding({ patterns: [], collections: [] });

  expect(await catalog.listTitles()).toEqual(['Mug Mat']);
});

it.each([
  ['edit', { source: createSource({ title: 'Edited Mat' }) }, ['Edited Mat']],
  ['withdrawal', { publishedAt: null }, []],
])("keeps an editor's %s when the file changes", async (_description, changes, expectedTitles) => {
  await runSeeding();
  await catalog.updatePattern(await getSeededPattern(), changes);

  await runSeeding(createSeed({ title: 'Cup Mat' }));

  expect(await catalog.listTitles()).toEqual(expectedTitles);
});

it('does not restore a collection that an editor deleted', async () => {
  await runSeeding();
  await catalog.sendAsEditor('DELETE', `collections/${COLLECTION.id}`);

  await runSeeding();

  expect(await catalog.listBannerTitles()).toEqual([]);
});

it('dates a scheduled pattern from the first seeding', async () => {
  clock.setTime(new Date('2020-03-02T12:00:00Z'));
  await runSeeding({ patterns: [], collections: [] });
  clock.setTime(new Date('2020-03-10T12:00:00Z'));

  await runSeeding(createSeed({ publishedAt: null, scheduledWeek: 2 }));

  expect((await getSeededPattern()).publishedAt).toMatch(/^2020-03-16T12/);
});

it("publishes a dated pattern even if the server's clock is earlier", async () => {
  await runSeeding(createSeed({ publishedAt: addDays(new Date(), 1).toISOString() }));

  expect(await catalog.listTitles()).toEqual(['Mug Mat']);
});

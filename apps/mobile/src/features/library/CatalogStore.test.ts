import { FakeStorageFactory } from '@crochet/fakes/FakeStorageFactory';
import { beforeEach, expect, it, vi } from 'vitest';

import { CatalogStore } from './CatalogStore';

const UPDATE = { index: { key: 'second', chunkKeys: ['hats', 'toys'] }, chunks: { hats: ['Beanie'] } };

let storage;

beforeEach(() => {
  storage = new FakeStorageFactory().openStorage('catalog');
});

function createBundle(key = 'first', chunks = { toys: ['Bear'] }) {
  return { index: { key, chunkKeys: Object.keys(chunks) }, findChunk: vi.fn((chunkKey) => chunks[chunkKey]) };
}

function openStore(bundle = createBundle()) {
  return new CatalogStore(bundle, storage);
}

it('reads no chunk for the index or a refresh', () => {
  const bundle = createBundle();
  const store = openStore(bundle);

  store.listKnownKeys();
  store.applyUpdate(UPDATE);

  expect(bundle.findChunk).not.toHaveBeenCalled();
});

it('combines downloaded and bundled chunks after a restart', () => {
  openStore().applyUpdate(UPDATE);

  expect(openStore().listPatterns()).toEqual(['Beanie', 'Bear']);
});

it('ignores downloads that were made for another bundle', () => {
  openStore().applyUpdate(UPDATE);

  expect(openStore(createBundle('third', { bags: ['Tote'] })).listPatterns()).toEqual(['Tote']);
});

it('deletes a chunk that the index no longer lists', () => {
  openStore().applyUpdate(UPDATE);

  openStore().applyUpdate({ index: { key: 'third', chunkKeys: ['toys'] }, chunks: {} });

  expect(storage.getAllKeys()).toEqual(['index/first']);
});

it('shows an update that could not be stored', () => {
  const store = openStore();
  storage.set = () => {
    throw new Error('Storage is full');
  };

  expect(() => store.applyUpdate(UPDATE)).toThrow('Storage is full');

  expect(store.listPatterns()).toEqual(['Beanie', 'Bear']);
});

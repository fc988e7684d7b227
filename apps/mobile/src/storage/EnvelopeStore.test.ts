import { FakeStorageFactory } from '@crochet/fakes/FakeStorageFactory';
import { expect, it, vi } from 'vitest';

import { EnvelopeStore } from './EnvelopeStore';
import { createStoredEnvelope, PROJECT_ID } from './testing/builders';

function createDevice() {
  const storageFactory = new FakeStorageFactory();
  const storage = storageFactory.openStorage('account');
  return { storageFactory, storage, openStore: () => new EnvelopeStore(storage, () => undefined) };
}

it('finds the queue without reading acknowledged records', () => {
  const { storage, openStore } = createDevice();
  const unsent = createStoredEnvelope({ localRevision: 1 });
  openStore().writeEnvelopes([createStoredEnvelope(), unsent, createStoredEnvelope()]);
  const getString = vi.spyOn(storage, 'getString');

  expect([...openStore().iterateUnsent()]).toEqual([unsent]);
  expect(getString).toHaveBeenCalledTimes(1);
});

it('discards the marker of an interrupted write', () => {
  const { storage, openStore } = createDevice();
  storage.set(`unsent/rowNote/${crypto.randomUUID()}`, '1');

  expect([...openStore().iterateUnsent()]).toEqual([]);
  expect(openStore().countUnsent()).toBe(0);
});

it('retries a failed write with the next write', () => {
  const { storageFactory, openStore } = createDevice();
  const [store, first, second] = [openStore(), createStoredEnvelope(), createStoredEnvelope()];
  storageFactory.isFull = true;
  store.writeEnvelopes([first]);
  storageFactory.isFull = false;

  store.writeEnvelopes([second]);

  expect(openStore().listAllEnvelopes()).toEqual([first, second]);
});

it('lists a child under its parent after an earlier release stored it as an unknown kind', () => {
  const { storage, openStore } = createDevice();
  const note = createStoredEnvelope();
  storage.set(`record/rowNote/${note.id}/`, JSON.stringify(note));

  expect(openStore().listEnvelopes('rowNote', PROJECT_ID)).toEqual([note]);
  expect(storage.getAllKeys()).toEqual([`record/rowNote/${note.id}/${PROJECT_ID}`]);
});

it('lists a child once after an interrupted move to its parent', () => {
  const { storage, openStore } = createDevice();
  const note = createStoredEnvelope();
  storage.set(`record/rowNote/${note.id}/`, JSON.stringify(note));
  storage.set(`record/rowNote/${note.id}/${PROJECT_ID}`, JSON.stringify(note));

  expect(openStore().listEnvelopes('rowNote', PROJECT_ID)).toEqual([note]);
});

import { FakeClock } from '@crochet/fakes/FakeClock';
import { FakeStorageFactory } from '@crochet/fakes/FakeStorageFactory';
import { describe, expect, it } from 'vitest';

import { createPosition, createProject } from '../testing/builders';
import { EnvelopeStore } from './EnvelopeStore';
import { RecordStore } from './RecordStore';

function createDevice() {
  const storageFactory = new FakeStorageFactory();
  const storage = storageFactory.openStorage('account');
  const clock = new FakeClock(Date.parse('2027-01-08T10:00:00.000Z'));
  const errorCodes = [];
  const openStore = () =>
    new RecordStore({
      envelopeStore: new EnvelopeStore(storage, (error) => errorCodes.push(error.code)),
      clock,
      createId: () => crypto.randomUUID(),
      deviceId: 'phone',
    });
  return { store: openStore(), openStore, storage, storageFactory, clock, errorCodes };
}

describe('writing', () => {
  it('persists a record before it notifies listeners', () => {
    const { store, openStore } = createDevice();
    const persistedNames = [];
    store.subscribe(() => persistedNames.push(openStore().listRecords('project')[0].data.name));

    store.createRecord('project', createProject({ name: 'Hat' }));

    expect(persistedNames).toEqual(['Hat']);
  });

  it('notifies listeners once when several records are deleted', () => {
    const { store } = createDevice();
    const ids = ['Hat', 'Scarf'].map((name) => store.createRecord('project', createProject({ name })).id);
    const projectCounts = [];
    store.subscribe(() => projectCounts.push(store.listRecords('project').length));

    store.deleteRecords('project', ids);

    expect(projectCounts).toEqual([0]);
  });

  it('increments localRevision and leaves acknowledgedRevision', () => {
    const { store } = createDevice();
    const { id } = store.createRecord('project', createProject());

    store.updateRecord('project', id, { name: 'Hat' });

    expect(store.getRecord('project', id)).toMatchObject({ localRevision: 2, acknowledgedRevision: 0 });
  });

  it('increases updatedAt when the clock moves back', () => {
    const { store, clock } = createDevice();
    const { id } = store.createRecord('project', createProject());
    clock.advanceTime(-60_000);

    store.updateRecord('project', id, { name: 'Hat' });

    expect(store.getRecord('project', id).updatedAt).toBe('2027-01-08T10:00:00.001Z');
  });

  it('rejects invalid data without writing', () => {
    const { store, storage } = createDevice();

    expect(() => store.createRecord('project', createProject({ name: '' }))).toThrow(/"name"/);
    expect(storage.getAllKeys()).toEqual([]);
  });

  it('reports a failed write and keeps the record in memory', () => {
    const { store, storageFactory, errorCodes } = createDevice();
    storageFactory.isFull = true;

    const { id } = store.createRecord('project', createProject({ name: 'Hat' }));

    expect(errorCodes).toEqual(['write_failed']);
    expect(store.getRecord('project', id).data.name).toBe('Hat');
  });
});

describe('listing', () => {
  const [firstProjectId, secondProjectId] = [crypto.randomUUID(), crypto.randomUUID()];

  it('returns only the children of parentId after a restart', () => {
    const { store, openStore } = createDevice();
    store.createRecord('projectPosition', createPosition({ projectId: firstProjectId, rowNumber: 12 }));
    store.createRecord('projectPosition', createPosition({ projectId: secondProjectId, rowNumber: 80 }));

    const positions = openStore().listRecords('projectPosition', secondProjectId);

    expect(positions.map(({ data }) => data.rowNumber)).toEqual([80]);
  });

  it("returns the same array after a write to another parent's child", () => {
    const { store } = createDevice();
    const positions = store.listRecords('projectPosition', firstProjectId);

    store.createRecord('projectPosition', createPosition({ projectId: secondProjectId }));

    expect(store.listRecords('projectPosition', firstProjectId)).toBe(positions);
  });
});

describe('deleting', () => {
  it('omits a deleted record from lists', () => {
    const { store } = createDevice();
    const { id } = store.createRecord('project', createProject());

    store.deleteRecord('project', id);

    expect(store.listRecords('project')).toEqual([]);
  });

  it('restores a deleted record after a restart', () => {
    const { store, openStore } = createDevice();
    const { id } = store.createRecord('project', createProject({ name: 'Hat' }));
    store.deleteRecord('project', id);

    openStore().restoreRecord('project', id);

    expect(openStore().getRecord('project', id).data.name).toBe('Hat');
  });
});

describe('an invalid stored value', () => {
  const invalidId = crypto.randomUUID();
  const invalidKey = `record/project/${invalidId}/`;

  it('is reported and does not hide other records', () => {
    const { store, openStore, storage, errorCodes } = createDevice();
    store.createRecord('project', createProject({ name: 'Hat' }));
    storage.set(invalidKey, '{"truncated');

    const projects = openStore().listRecords('project');

    expect(projects.map(({ data }) => data.name)).toEqual(['Hat']);
    expect(errorCodes).toEqual(['invalid_value']);
  });

  it('is kept when a new record takes its id', () => {
    const { openStore, storage } = createDevice();
    storage.set(invalidKey, '{"truncated');

    openStore().saveRecord('project', invalidId, createProject());

    expect(storage.getString(`invalid/${invalidKey}`)).toBe('{"truncated');
  });
});

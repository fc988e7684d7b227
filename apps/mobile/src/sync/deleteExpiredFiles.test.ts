import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { describe, expect, it } from 'vitest';

import { CHAT_DRAFT } from '../features/chat/chatThread';
import { addProgressPhoto, PROJECT_ID } from '../storage/testing/builders';
import { createProject } from '../testing/builders';
import { openTestStores } from '../testing/openTestStores';
import { deleteExpiredFiles } from './deleteExpiredFiles';

it.each([
  [30, 1],
  [31, 0],
])('keeps the photo of a deleted project only while it can be restored (day %i)', async (dayCount, expectedCount) => {
  const services = createFakeServices();
  const stores = openTestStores(services);
  const { id } = stores.recordStore.createRecord('project', createProject());
  addProgressPhoto(services, stores, id);
  stores.recordStore.deleteRecord('project', id);
  services.clock.advanceTime(dayCount * 86_400_000);

  await deleteExpiredFiles(services, stores);

  expect(stores.recordStore.listDeletedRecords('project')).toHaveLength(expectedCount);
  expect(stores.photoStore.listKeys()).toHaveLength(expectedCount);
});

it("keeps a deleted photo when only the device's clock is past the restore period", async () => {
  const services = createFakeServices();
  const stores = openTestStores(services);
  const remote = { time: services.clock.getTime(), deletePhoto: () => Promise.resolve() };
  stores.recordStore.deleteRecord('progressPhoto', addProgressPhoto(services, stores).id);
  services.clock.advanceTime(365 * 86_400_000);

  await deleteExpiredFiles(services, stores, remote);

  expect(stores.photoStore.listKeys()).toHaveLength(1);
});

describe('the photo of a draft', () => {
  function addDraftPhoto() {
    const services = createFakeServices();
    const stores = openTestStores(services);
    const storageKey = services.createId();
    stores.photoStore.addPhoto(storageKey, services.files.createTemporaryFile(Uint8Array.of(1)), 'draft');
    return { services, stores, storageKey };
  }

  it('stays on the device, unsent, while the draft refers to it', async () => {
    const { services, stores, storageKey } = addDraftPhoto();
    stores.accountValueStore.setValue(CHAT_DRAFT, { text: '', imageKey: storageKey });

    await deleteExpiredFiles(services, stores);

    expect(stores.photoStore.listKeys()).toEqual([storageKey]);
    expect(stores.photoStore.listUnsentKeys()).toEqual([]);
  });

  it('is deleted once the draft is discarded', async () => {
    const { services, stores } = addDraftPhoto();

    await deleteExpiredFiles(services, stores);

    expect(stores.photoStore.listKeys()).toEqual([]);
  });

  it('is queued for upload when a record refers to it', () => {
    const { stores, storageKey } = addDraftPhoto();

    stores.recordStore.createRecord('progressPhoto', {
      projectId: PROJECT_ID,
      storageKey,
      takenAt: '2027-01-01T00:00:00.000Z',
    });

    expect(stores.photoStore.listUnsentKeys()).toEqual([storageKey]);
  });
});

import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { expect, it } from 'vitest';

import { addProgressPhoto } from '../storage/testing/builders';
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

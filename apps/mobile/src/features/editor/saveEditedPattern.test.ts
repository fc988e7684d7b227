import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { beforeEach, expect, it } from 'vitest';

import { openTestStores } from '../../testing/openTestStores';
import { createPattern } from '../tracker/testing/builders';
import { saveEditedPattern } from './saveEditedPattern';

const PATTERN = createPattern('Scarf\n\nRow 1: sc 10 (10)');

let recordStore;
let baseUpdatedAt;

beforeEach(() => {
  ({ recordStore } = openTestStores(createFakeServices()));
  baseUpdatedAt = recordStore.saveRecord('pattern', PATTERN.id, PATTERN).updatedAt;
});

function listTitles() {
  return recordStore
    .listRecords('pattern')
    .map(({ data }) => data.title)
    .sort();
}

it('replaces the version from which editing started', () => {
  saveEditedPattern(recordStore, { ...PATTERN, title: 'Cowl' }, baseUpdatedAt);

  expect(listTitles()).toEqual(['Cowl']);
});

it('keeps a version that was stored after editing started', () => {
  recordStore.saveRecord('pattern', PATTERN.id, { ...PATTERN, title: 'Wrap' });

  saveEditedPattern(recordStore, { ...PATTERN, title: 'Cowl' }, baseUpdatedAt);

  expect(listTitles()).toEqual(['Cowl', 'Wrap (other version)']);
});

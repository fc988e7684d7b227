import { DEFAULT_SETTINGS, deriveRecordId } from '@crochet/contracts';

import { openTestStores } from './openTestStores';

/** Stores the user's settings before a launch. */
export function storeSettings(services, overrides) {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  openTestStores(services).recordStore.saveRecord('settings', deriveRecordId('settings'), settings);
}

// Release 1.0.0 wrote the files in testing/release-1.0.0. Never edit them: a change of format needs a migration.
import { readFileSync } from 'node:fs';

import { getParentId } from '@crochet/contracts';
import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { describe, expect, it } from 'vitest';

import { REMOTE_CONFIG } from '../api/remoteConfig';
import { HAS_SKIPPED_SIGN_IN } from '../features/account/signInValues';
import { HAS_AI_CONSENT } from '../features/ai/aiConsent';
import { DRAFT_HISTORY_KEYS } from '../features/ai/drafts/draftHistory';
import { TOKEN_DEFINITIONS } from '../features/ai/tokens/tokenDefinitions';
import { CHAT_DRAFT } from '../features/chat/chatThread';
import { CHECK_DRAFT } from '../features/check/patternTextDraft';
import { editorValuesSchema } from '../features/editor/editorForm';
import { EXPLAIN_DRAFT } from '../features/explain/explainDraft';
import { GENERATE_INPUT, REFINE_INSTRUCTION } from '../features/generate/generateValues';
import { IMPORT_DRAFT } from '../features/import/importDraft';
import { IS_ANALYTICS_ENABLED, IS_CRASH_REPORTING_ENABLED } from '../features/monitoring/monitoringPreferences';
import { PALETTE_DRAFT } from '../features/palettes/paletteDraft';
import { IS_PAUSE_NOTICE_VISIBLE, PAUSED_PROJECT_IDS } from '../features/subscription/projectLimit';
import { LAST_ORIGINAL_YARN, YARN_FILTERS } from '../features/substitution/originalYarn';
import { readBackup } from '../sync/backup/readBackup';
import { restoreBackup } from '../sync/backup/restoreBackup';
import { openTestAccountManager, openTestStores } from '../testing/openTestStores';
import { getPatternPdfPath } from './openStores';
import device from './testing/release-1.0.0/device.json';

const ARCHIVE = readFileSync(new URL('testing/release-1.0.0/backup.tar', import.meta.url));
const RECORDS = Object.entries(device.storage['account-local'])
  .filter(([key]) => key.startsWith('record/'))
  .map(([, json]) => JSON.parse(json));

function createReleasedDevice() {
  const services = createFakeServices();
  const writeEntries = (storage, entries) => Object.entries(entries).forEach(([key, value]) => storage.set(key, value));
  writeEntries(services.secureStorage, device.secureStorage);
  Object.entries(device.storage).forEach(([id, entries]) => writeEntries(services.storage.openStorage(id), entries));
  Object.entries(device.files).forEach(([path, text]) => services.files.appendBytes(path, Buffer.from(text)));
  return services;
}

async function restoreReleasedArchive() {
  const services = createFakeServices();
  const backup = await readBackup(services.files, services.files.createTemporaryFile(ARCHIVE));
  await restoreBackup(services, openTestStores(services), backup);
  return services;
}

describe.each([
  ['storage', createReleasedDevice],
  ['export file', restoreReleasedArchive],
])('the released %s', (_name, createServices) => {
  it.each(RECORDS)('opens its $kind record', async (record) => {
    const { recordStore } = openTestStores(await createServices());

    expect(recordStore.listRecords(record.kind, getParentId(record))).toMatchObject([
      { id: record.id, data: record.data },
    ]);
  });

  it('opens its photo and its PDF', async () => {
    const services = await createServices();
    const stores = openTestStores(services);
    const [photo] = stores.recordStore.listRecords('progressPhoto');
    const [pattern] = stores.recordStore.listRecords('pattern');
    const readText = (path) => new TextDecoder().decode(services.files.readFile(path));

    expect(readText(stores.photoStore.getPath(photo.data.storageKey))).toBe('Progress photo');
    expect(readText(getPatternPdfPath(stores, pattern.id))).toBe('Pattern PDF');
  });
});

it('opens the released session', () => {
  const { authSession } = openTestAccountManager(createReleasedDevice());

  expect(authSession.getState()).toMatchObject({ status: 'signedIn', user: { email: 'ada@example.com', tier: 'pro' } });
  expect(authSession.getAccessToken()).toBe('token-of-ada');
});

it('opens the released sync queue', () => {
  expect([...openTestStores(createReleasedDevice()).envelopeStore.iterateUnsent()]).toHaveLength(12);
});

it.each([
  CHAT_DRAFT,
  CHECK_DRAFT,
  DRAFT_HISTORY_KEYS.generate,
  EXPLAIN_DRAFT,
  GENERATE_INPUT,
  HAS_AI_CONSENT,
  HAS_SKIPPED_SIGN_IN,
  IMPORT_DRAFT,
  IS_PAUSE_NOTICE_VISIBLE,
  LAST_ORIGINAL_YARN,
  PALETTE_DRAFT,
  PAUSED_PROJECT_IDS,
  REFINE_INSTRUCTION,
  TOKEN_DEFINITIONS,
  YARN_FILTERS,
  { name: 'editorDraft/new', schema: editorValuesSchema },
])('opens the released account value $name', (key) => {
  const value = openTestStores(createReleasedDevice()).accountValueStore.getValue(key);

  expect({ value }).toMatchObject({ value: JSON.parse(device.storage['account-local'][`value/${key.name}`]) });
});

it.each([IS_ANALYTICS_ENABLED, IS_CRASH_REPORTING_ENABLED, REMOTE_CONFIG])(
  'opens the released device value $name',
  (key) => {
    const value = openTestStores(createReleasedDevice()).deviceValueStore.getValue(key);

    expect({ value }).toMatchObject({ value: JSON.parse(device.storage.device[`value/${key.name}`]) });
  },
);

export const PROJECT_ID = '0d5f3a1e-7c42-4b6a-8e19-52c7a90b3f64';

export function createNote(text, overrides = {}) {
  return {
    projectId: PROJECT_ID,
    sectionId: null,
    copyIndex: 0,
    rowId: null,
    repeatIndex: 0,
    rowNumber: 1,
    createdAt: '2027-01-01T00:00:00.000Z',
    text,
    ...overrides,
  };
}

export function createEnvelope(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    kind: 'rowNote',
    schemaVersion: 1,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deviceId: 'phone',
    deletedAt: null,
    data: createNote('Note'),
    ...overrides,
  };
}

/** The record is acknowledged unless `overrides` raises `localRevision`. */
export function createStoredEnvelope(overrides = {}) {
  return createEnvelope({ localRevision: 0, acknowledgedRevision: 0, serverVersion: null, ...overrides });
}

export function listNoteTexts({ recordStore }) {
  return recordStore
    .listRecords('rowNote')
    .map(({ data }) => data.text)
    .sort();
}

/** Stores the fake picker's photo with a progressPhoto record. */
export function addProgressPhoto({ files, photoPicker }, { photoStore, recordStore }, projectId = PROJECT_ID) {
  const storageKey = crypto.randomUUID();
  photoStore.addPhoto(storageKey, files.createTemporaryFile(photoPicker.photos[0]));
  const { id } = recordStore.createRecord('progressPhoto', {
    projectId,
    storageKey,
    takenAt: '2027-01-01T00:00:00.000Z',
  });
  return { id, storageKey };
}

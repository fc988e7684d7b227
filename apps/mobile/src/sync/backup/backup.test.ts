import { createFakeServices } from '@crochet/fakes/createFakeServices';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPatternPdfPath } from '../../storage/openStores';
import { addProgressPhoto, createEnvelope, createNote, listNoteTexts } from '../../storage/testing/builders';
import { createPosition, createProject } from '../../testing/builders';
import { openTestAccountManager } from '../../testing/openTestStores';
import { BACKUP_FORMAT, MANIFEST_ENTRY_NAME } from './backupFormat';
import { exportBackup } from './exportBackup';
import { readBackup } from './readBackup';
import { listRevertedProjects, restoreBackup } from './restoreBackup';
import { TarWriter } from './tarArchive';

const MANIFEST = { format: BACKUP_FORMAT, version: 1, createdAt: '2027-01-01T00:00:00.000Z' };

function createDevice() {
  const services = createFakeServices();
  const { files, clock } = services;
  const syncClient = openTestAccountManager(services).getSyncClient();
  const { stores } = syncClient;
  return {
    ...stores,
    services,
    syncClient,
    files,
    clock,
    exportArchive: async () => files.readFile((await exportBackup(services, syncClient)).path),
    restoreArchive: async (archive) =>
      restoreBackup(services, stores, await readBackup(files, files.createTemporaryFile(archive))),
  };
}

function createArchive(valuesByName) {
  const { files } = createFakeServices();
  const writer = new TarWriter(files, 'archive.tar', 0);
  Object.entries(valuesByName).forEach(([name, value]) => writer.addJson(name, value));
  writer.finishArchive();
  return files.readFile('archive.tar');
}

async function exportNote(text) {
  const phone = createDevice();
  const { id } = phone.recordStore.createRecord('rowNote', createNote(text));
  return { phone, id, archive: await phone.exportArchive() };
}

describe('on a new device', () => {
  it('restores any text and any PDF exactly', async () => {
    const contentArbitrary = fc.uint8Array({ minLength: 1, maxLength: 1100, size: 'max' });
    const property = fc.asyncProperty(
      fc.string({ unit: 'binary', minLength: 1 }),
      contentArbitrary,
      async (text, content) => {
        const [phone, tablet] = [createDevice(), createDevice()];
        phone.recordStore.createRecord('rowNote', createNote(text));
        phone.files.appendBytes(getPatternPdfPath(phone, 'hat'), content);

        await tablet.restoreArchive(await phone.exportArchive());

        expect(listNoteTexts(tablet)).toEqual([text]);
        expect(tablet.files.readFile(getPatternPdfPath(tablet, 'hat'))).toEqual(content);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 20, examples: [['One block', new Uint8Array(512)]] });
  });

  it('restores a photo and queues its upload', async () => {
    const [phone, tablet] = [createDevice(), createDevice()];
    const { storageKey } = addProgressPhoto(phone.services, phone);

    await tablet.restoreArchive(await phone.exportArchive());

    expect(tablet.files.readFile(tablet.photoStore.getPath(storageKey))).toEqual(phone.services.photoPicker.photos[0]);
    expect(tablet.photoStore.listUnsentKeys()).toEqual([storageKey]);
  });

  it('restores many records of a kind that this release does not know', async () => {
    const [phone, tablet] = [createDevice(), createDevice()];
    phone.recordStore.writeContents(Array.from({ length: 1001 }, () => createEnvelope({ kind: 'sketch' })));

    await tablet.restoreArchive(await phone.exportArchive());

    expect(tablet.envelopeStore.listEnvelopes('sketch')).toHaveLength(1001);
  });
});

describe('on the same device', () => {
  it('restores a deleted record with a new updatedAt', async () => {
    const { phone, id, archive } = await exportNote('Note');
    phone.recordStore.deleteRecord('rowNote', id);
    phone.clock.advanceTime(60_000);

    await phone.restoreArchive(archive);

    expect(Date.parse(phone.recordStore.getRecord('rowNote', id).updatedAt)).toBe(phone.clock.getTime());
  });

  it('keeps a later edit as one copy, however often the file is restored', async () => {
    const { phone, id, archive } = await exportNote('Exported');
    phone.recordStore.updateRecord('rowNote', id, { text: 'Later edit' });

    await phone.restoreArchive(archive);
    await phone.restoreArchive(archive);

    expect(listNoteTexts(phone)).toEqual(['Exported', 'Later edit']);
  });

  it('lists only the projects whose later progress a restore would replace', async () => {
    const phone = createDevice();
    const [scarfPosition] = ['Scarf', 'Hat'].map((name) => {
      const projectId = phone.recordStore.createRecord('project', createProject({ name })).id;
      return phone.recordStore.createRecord('projectPosition', createPosition({ projectId }));
    });
    const backup = await readBackup(phone.files, phone.files.createTemporaryFile(await phone.exportArchive()));

    phone.recordStore.updateRecord('projectPosition', scarfPosition.id, { rowNumber: 120 });

    expect(listRevertedProjects(phone, backup)).toMatchObject([{ data: { name: 'Scarf' } }]);
  });

  it('deletes the partial archive of an export that fills the disk', async () => {
    const phone = createDevice();
    const { appendBytes } = phone.files;
    phone.files.appendBytes = (path, bytes) => {
      appendBytes(path, bytes);
      throw new Error('No space left on device');
    };

    await expect(phone.exportArchive()).rejects.toThrow('No space left');
    expect(phone.files.contentsByPath.size).toBe(0);
  });

  it('keeps the PDF of a later import draft', async () => {
    const phone = createDevice();
    const path = getPatternPdfPath(phone, 'draft');
    phone.files.appendBytes(path, Uint8Array.of(1));
    const archive = await phone.exportArchive();
    phone.files.moveFile(phone.files.createTemporaryFile(Uint8Array.of(2)), path);

    await phone.restoreArchive(archive);

    expect(phone.files.readFile(path)).toEqual(Uint8Array.of(2));
  });

  it('deletes nothing for a tombstone in the file', async () => {
    const { phone, id } = await exportNote('Note');
    phone.recordStore.deleteRecord('rowNote', id);
    const archive = await phone.exportArchive();
    phone.recordStore.restoreRecord('rowNote', id);

    await phone.restoreArchive(archive);

    expect(listNoteTexts(phone)).toEqual(['Note']);
  });

  it('exports offline, and counts the photos that it cannot download', async () => {
    const phone = createDevice();
    phone.photoStore.deletePhoto(addProgressPhoto(phone.services, phone).storageKey);

    expect(await exportBackup(phone.services, phone.syncClient)).toMatchObject({ missingPhotoCount: 1 });
  });
});

describe('a bad file', () => {
  it.each([
    ['an empty file', 'invalid_backup', new Uint8Array()],
    ['a PDF', 'invalid_backup', new TextEncoder().encode('%PDF-1.7 '.repeat(200))],
    ['another archive', 'invalid_backup', createArchive({ 'notes.json': [] })],
    ['invalid records', 'invalid_backup', createArchive({ [MANIFEST_ENTRY_NAME]: MANIFEST, 'records/0.json': [{}] })],
    ['a truncated archive', 'truncated_backup', createArchive({ [MANIFEST_ENTRY_NAME]: MANIFEST }).slice(0, 1024)],
    [
      'a later format',
      'unsupported_backup_version',
      createArchive({ [MANIFEST_ENTRY_NAME]: { ...MANIFEST, version: 2 } }),
    ],
  ])('rejects %s with %s', async (_description, code, archive) => {
    await expect(createDevice().restoreArchive(archive)).rejects.toMatchObject({ code });
  });

  it('ignores an entry whose name leaves its directory', async () => {
    const phone = createDevice();

    await phone.restoreArchive(
      createArchive({ [MANIFEST_ENTRY_NAME]: MANIFEST, 'documents/../../hat.pdf': 'content' }),
    );

    expect(phone.files.listFiles(phone.instanceId)).toEqual([]);
  });
});

import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { beforeEach, expect, it } from 'vitest';

import { getPatternPdfPath } from '../../storage/openStores';
import { getAlternatesKey } from '../../storage/ValueStore';
import { openTestStores } from '../../testing/openTestStores';
import { deleteUnusedDraftPdfs, IMPORT_DRAFT, saveImportDraft } from './importDraft';

const CREDIT = { title: 'Scarf', designerName: '', sourceUrl: '' };

let services;
let stores;

beforeEach(() => {
  services = createFakeServices();
  stores = openTestStores(services);
});

function createDraft(documentId) {
  const pdf = { name: 'scarf.pdf', documentId, pageNumbersWithoutText: [] };
  return IMPORT_DRAFT.schema.parse({ text: 'Row 1: sc 10 (10)', pdf });
}

function storeDocuments(...documentIds) {
  documentIds.forEach((id) => services.files.appendBytes(getPatternPdfPath(stores, id), Uint8Array.of(1)));
}

it('attaches the PDF of a draft that was stored without a document id', () => {
  storeDocuments('draft');

  const patternId = saveImportDraft(services, stores, createDraft(undefined), CREDIT);

  expect(services.files.listFiles(stores.documentDirectory)).toEqual([`${patternId}.pdf`]);
});

it('deletes only the draft PDFs that no draft refers to', () => {
  storeDocuments('draft-current', 'draft-alternate', 'draft-unused', 'pattern');
  stores.accountValueStore.setValue(IMPORT_DRAFT, createDraft('draft-current'));
  stores.accountValueStore.setValue(getAlternatesKey(IMPORT_DRAFT), [createDraft('draft-alternate')]);

  deleteUnusedDraftPdfs(services.files, stores);

  expect(services.files.listFiles(stores.documentDirectory)).toEqual([
    'draft-current.pdf',
    'draft-alternate.pdf',
    'pattern.pdf',
  ]);
});

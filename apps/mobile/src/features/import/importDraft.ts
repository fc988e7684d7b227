import { importPattern, type PatternContent } from '@crochet/pattern';
import { z } from 'zod';

import type { FileSystem } from '../../services/FileSystem';
import type { Services } from '../../services/Services';
import { getPatternPdfPath, type Stores } from '../../storage/openStores';
import { getAlternatesKey, type ValueKey } from '../../storage/ValueStore';
import { addTokenDefinitions, TOKEN_DEFINITIONS } from '../ai/tokens/tokenDefinitions';
import { patternTextDraftSchema } from '../check/patternTextDraft';
import { createUserPattern } from '../patterns/createUserPattern';
import { type CreditValues, creditValuesSchema, toPatternCredit } from '../patterns/patternCredit';

const DRAFT_DOCUMENT_PREFIX = 'draft';

const draftPdfSchema = z.object({
  name: z.string(),
  /** The argument of `getPatternPdfPath`. The default is that of drafts that were stored without this field. */
  documentId: z.string().default(DRAFT_DOCUMENT_PREFIX),
  pageNumbersWithoutText: z.array(z.int()),
});

const importDraftSchema = patternTextDraftSchema.extend({
  /** Set when the text came from a PDF. */
  pdf: draftPdfSchema.optional(),
  /** Read from the text until the user edits it. */
  credit: creditValuesSchema.optional(),
});
export type ImportDraft = z.infer<typeof importDraftSchema>;

export const IMPORT_DRAFT: ValueKey<ImportDraft> = {
  name: 'importDraft',
  schema: importDraftSchema,
  defaultValue: { text: '' },
};

/** Takes over the file at `path`, and returns its `documentId`. */
export function storeDraftPdf({ createId, files }: Services, stores: Stores, path: string): string {
  const documentId = `${DRAFT_DOCUMENT_PREFIX}-${createId()}`;
  files.moveFile(path, getPatternPdfPath(stores, documentId));
  return documentId;
}

export function deleteUnusedDraftPdfs(files: FileSystem, stores: Stores): void {
  const { accountValueStore, documentDirectory } = stores;
  const drafts = [
    accountValueStore.getValue(IMPORT_DRAFT),
    ...accountValueStore.getValue(getAlternatesKey(IMPORT_DRAFT)),
  ];
  const usedPaths = drafts.map(({ pdf }) => pdf && getPatternPdfPath(stores, pdf.documentId));
  files
    .listFiles(documentDirectory)
    .filter((name) => name.startsWith(DRAFT_DOCUMENT_PREFIX))
    .map((name) => `${documentDirectory}/${name}`)
    .filter((path) => !usedPaths.includes(path))
    .forEach((path) => files.deleteFile(path));
}

export function toPatternContent({ text, termsStyle, sizeIndex }: ImportDraft, createId: () => string): PatternContent {
  return importPattern(text, { createId, termsStyle, sizeIndex });
}

/** Stores `draft` as a pattern, with its PDF if it has one, and returns the pattern's id. */
export function saveImportDraft(
  { createId, files }: Services,
  stores: Stores,
  draft: ImportDraft,
  credit: CreditValues,
): string {
  const content = { ...toPatternContent(draft, createId), ...toPatternCredit(credit) };
  const definitions = stores.accountValueStore.getValue(TOKEN_DEFINITIONS);
  const pattern = createUserPattern(addTokenDefinitions(content, definitions), createId(), 'imported');
  stores.recordStore.saveRecord('pattern', pattern.id, pattern);
  const draftPdfPath = draft.pdf && getPatternPdfPath(stores, draft.pdf.documentId);
  if (draftPdfPath && files.hasFile(draftPdfPath)) {
    files.moveFile(draftPdfPath, getPatternPdfPath(stores, pattern.id));
  }
  return pattern.id;
}

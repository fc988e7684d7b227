import { importPattern, type PatternContent } from '@crochet/pattern';
import { z } from 'zod';

import type { FileSystem } from '../../services/FileSystem';
import type { Services } from '../../services/Services';
import { getPatternPdfPath, type Stores } from '../../storage/openStores';
import type { ValueKey } from '../../storage/ValueStore';
import { patternTextDraftSchema } from '../check/patternTextDraft';
import { createUserPattern } from '../patterns/createUserPattern';
import { type CreditValues, creditValuesSchema, toPatternCredit } from '../patterns/patternCredit';

const importDraftSchema = patternTextDraftSchema.extend({
  /** Set when the text came from the file at `getDraftPdfPath`. */
  pdf: z.object({ name: z.string(), pageNumbersWithoutText: z.array(z.int()) }).optional(),
  /** Read from the text until the user edits it. */
  credit: creditValuesSchema.optional(),
});
export type ImportDraft = z.infer<typeof importDraftSchema>;

export const IMPORT_DRAFT_KEY: ValueKey<ImportDraft> = {
  name: 'importDraft',
  schema: importDraftSchema,
  defaultValue: { text: '' },
};

export function getDraftPdfPath(stores: Stores): string {
  return getPatternPdfPath(stores, 'draft');
}

export function deleteUnusedDraftPdf(files: FileSystem, stores: Stores): void {
  if (!stores.accountValueStore.getValue(IMPORT_DRAFT_KEY).pdf) {
    files.deleteFile(getDraftPdfPath(stores));
  }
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
  const pattern = createUserPattern(content, createId(), 'imported');
  stores.recordStore.saveRecord('pattern', pattern.id, pattern);
  const draftPdfPath = getDraftPdfPath(stores);
  if (draft.pdf && files.hasFile(draftPdfPath)) {
    files.moveFile(draftPdfPath, getPatternPdfPath(stores, pattern.id));
  }
  return pattern.id;
}

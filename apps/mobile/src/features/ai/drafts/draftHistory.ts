import { type PatternDraft, patternDraftSchema } from '@crochet/contracts';
import { z } from 'zod';

import type { ValueKey } from '../../../storage/ValueStore';

export type DraftTool = 'generate' | 'scan';

const draftHistorySchema = z.object({
  /** The first draft and each refinement of it. */
  drafts: z.array(patternDraftSchema),
  currentIndex: z.int(),
  /** A request whose response has not arrived. The server may have charged it. */
  pendingRequestId: z.uuid().optional(),
});
export type DraftHistory = z.infer<typeof draftHistorySchema>;

export const EMPTY_HISTORY: DraftHistory = { drafts: [], currentIndex: -1 };

export const DRAFT_HISTORY_KEYS: Record<DraftTool, ValueKey<DraftHistory>> = {
  generate: { name: 'generatedDrafts', schema: draftHistorySchema, defaultValue: EMPTY_HISTORY },
  scan: { name: 'scannedDrafts', schema: draftHistorySchema, defaultValue: EMPTY_HISTORY },
};

/** Replaces the undone drafts. A draft can arrive twice: in its response and through recovery. */
export function addDraft(history: DraftHistory, draft: PatternDraft): DraftHistory {
  if (history.drafts.some(({ pattern }) => pattern.id === draft.pattern.id)) {
    return { ...history, pendingRequestId: undefined };
  }
  const currentIndex = history.currentIndex + 1;
  return { drafts: [...history.drafts.slice(0, currentIndex), draft], currentIndex };
}

export function setDraftImage(history: DraftHistory, patternId: string, imageKey: string): DraftHistory {
  const addImage = (draft: PatternDraft): PatternDraft => ({
    ...draft,
    pattern: { ...draft.pattern, imageKey, imageSource: 'ai' },
  });
  return {
    ...history,
    drafts: history.drafts.map((draft) => (draft.pattern.id === patternId ? addImage(draft) : draft)),
  };
}

import {
  checkPatternText,
  detectTermsStyle,
  type ExtraStitch,
  type PatternCheck,
  type TermsStyle,
  termsStyleSchema,
} from '@crochet/pattern';
import { z } from 'zod';

import type { ValueKey } from '../../storage/ValueStore';

/** Pattern text with the user's answers about how to read it. */
export const patternTextDraftSchema = z.object({
  text: z.string(),
  /** Detected from the text until the user chooses. */
  termsStyle: termsStyleSchema.optional(),
  sizeIndex: z.int().nonnegative().optional(),
});
export type PatternTextDraft = z.infer<typeof patternTextDraftSchema>;

export const CHECK_DRAFT: ValueKey<PatternTextDraft> = {
  name: 'checkDraft',
  schema: patternTextDraftSchema,
  defaultValue: { text: '' },
};

/** The engine guesses US for text that fits both styles, whereas a user of UK terms has mostly UK patterns. */
export function addAssumedTerms<Draft extends PatternTextDraft>(draft: Draft, userTermsStyle: TermsStyle): Draft {
  const isAssumed =
    draft.termsStyle === undefined && userTermsStyle === 'UK' && detectTermsStyle(draft.text) === 'ambiguous';
  return isAssumed ? { ...draft, termsStyle: 'UK' } : draft;
}

/** The added lines can settle the terms, so they are detected again. */
export function appendDraftText<Draft extends PatternTextDraft>(draft: Draft, text: string): Draft {
  return { ...draft, text: `${draft.text}\n${text}`.trimStart(), termsStyle: undefined };
}

/** @throws {PatternError} If the text is not a pattern or exceeds a limit. */
export function checkDraft(
  { text, termsStyle, sizeIndex }: PatternTextDraft,
  extraStitches?: ExtraStitch[],
): PatternCheck {
  return checkPatternText(text, { termsStyle, sizeIndex, extraStitches });
}

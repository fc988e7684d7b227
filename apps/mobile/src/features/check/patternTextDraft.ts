import { checkPatternText, type ExtraStitch, type PatternCheck, termsStyleSchema } from '@crochet/pattern';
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

/** @throws {PatternError} If the text is not a pattern or exceeds a limit. */
export function checkDraft(
  { text, termsStyle, sizeIndex }: PatternTextDraft,
  extraStitches?: ExtraStitch[],
): PatternCheck {
  return checkPatternText(text, { termsStyle, sizeIndex, extraStitches });
}

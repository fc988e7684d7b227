import {
  type CountRowOptions,
  detectTermsStyle,
  explainRow,
  type ExtraStitch,
  MAX_STITCHES_PER_ROW,
  type RowExplanation,
  stripRowLabel,
  type TermsStyle,
  termsStyleSchema,
} from '@crochet/pattern';
import { z } from 'zod';

import { getErrorMessage } from '../../errors/getErrorMessage';
import { formatInteger } from '../../formatting/formatText';
import type { ValueKey } from '../../storage/ValueStore';

const MAX_ROW_TEXT_LENGTH = 2000;

export const rowDraftSchema = z.object({
  text: z.string(),
  previousCountText: z.string(),
  /** The user's answer for text that fits both styles. */
  termsStyle: termsStyleSchema.optional(),
});
export type RowDraft = z.infer<typeof rowDraftSchema>;

export const EXPLAIN_DRAFT: ValueKey<RowDraft> = {
  name: 'explainDraft',
  schema: rowDraftSchema,
  defaultValue: { text: '', previousCountText: '' },
};

const previousCountSchema = z.coerce.number().int().min(1).max(MAX_STITCHES_PER_ROW);

export interface DraftExplanation {
  explanation?: RowExplanation;
  /** The terms in which the row was read. */
  termsStyle?: TermsStyle;
  /** Equals `termsStyle` when the text does not settle the terms. */
  assumedTermsStyle?: TermsStyle;
  textError?: string;
  previousCountError?: string;
}

function explainText(text: string, options: CountRowOptions, assumedTermsStyle: TermsStyle): DraftExplanation {
  if (text.length > MAX_ROW_TEXT_LENGTH) {
    return {
      textError: `A row can have up to ${formatInteger(MAX_ROW_TEXT_LENGTH)} characters. For a whole pattern, use Check.`,
    };
  }
  const instruction = stripRowLabel(text);
  if (instruction === '') {
    return {};
  }
  const detectedStyle = detectTermsStyle(instruction);
  const isAmbiguous = detectedStyle === 'ambiguous';
  try {
    const termsStyle = isAmbiguous ? assumedTermsStyle : detectedStyle;
    const explanation = explainRow(instruction, { ...options, termsStyle });
    return isAmbiguous ? { explanation, termsStyle, assumedTermsStyle } : { explanation, termsStyle };
  } catch (error) {
    return { textError: getErrorMessage(error) };
  }
}

export function explainDraft(
  draft: RowDraft,
  userTermsStyle: TermsStyle,
  extraStitches?: ExtraStitch[],
): DraftExplanation {
  const previousCount = previousCountSchema.safeParse(draft.previousCountText).data;
  const isCountInvalid = previousCount === undefined && draft.previousCountText.trim() !== '';
  return {
    ...explainText(draft.text, { previousCount, extraStitches }, draft.termsStyle ?? userTermsStyle),
    previousCountError: isCountInvalid
      ? `Enter a whole number from 1 to ${formatInteger(MAX_STITCHES_PER_ROW)}.`
      : undefined,
  };
}

import {
  detectTermsStyle,
  explainRow,
  type ExplainRowOptions,
  type ExtraStitch,
  MAX_STITCHES_PER_ROW,
  type RowExplanation,
  splitRowLabel,
  type TermsStyle,
  termsStyleSchema,
} from '@crochet/pattern';
import { z } from 'zod';

import { getErrorMessage } from '../../errors/getErrorMessage';
import { formatInteger } from '../../formatting/formatText';
import type { ValueKey } from '../../storage/ValueStore';
import { createNumberSchema, makeOptional } from '../tools/numberFields';

const MAX_ROW_TEXT_LENGTH = 2000;

const rowDraftSchema = z.object({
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

const previousCountSchema = makeOptional(createNumberSchema({ min: 1, max: MAX_STITCHES_PER_ROW, isWhole: true }));

export interface DraftExplanation {
  explanation?: RowExplanation;
  /** The terms in which the row was read. */
  termsStyle?: TermsStyle;
  /** Equals `termsStyle` when the text does not settle the terms. */
  assumedTermsStyle?: TermsStyle;
  /** The row without its label. */
  instruction?: string;
  /** True when the text has lines before or after the explained row. */
  hasOmittedLines?: boolean;
  textError?: string;
  previousCountError?: string;
}

/** Returns the lines of the first row that has a label, or all of `text` if none has. */
function getFirstRow(text: string): string {
  const lines = text.trim().split('\n');
  const labelIndexes = lines.flatMap((line, index) => (splitRowLabel(line).label ? index : []));
  return labelIndexes.length > 0 ? lines.slice(labelIndexes[0], labelIndexes[1]).join('\n') : text;
}

/** The total after "Rows 3-5" is that of the last row, so it says nothing about one pass of a row that changes the count. */
function omitRangeTotal(explanation: RowExplanation): RowExplanation {
  const { finding, producedCount, consumedCount } = explanation;
  const isTotalOfLastRow = finding?.rule === 'totalMatches' && producedCount !== consumedCount;
  return isTotalOfLastRow ? { ...explanation, finding: null, statedCount: null } : explanation;
}

function explainText(text: string, options: ExplainRowOptions, assumedTermsStyle: TermsStyle): DraftExplanation {
  if (text.length > MAX_ROW_TEXT_LENGTH) {
    return {
      textError: `A row can have up to ${formatInteger(MAX_ROW_TEXT_LENGTH)} characters. For a whole pattern, use Check.`,
    };
  }
  const rowText = getFirstRow(text);
  const { label, instruction } = splitRowLabel(rowText);
  if (instruction === '') {
    return {};
  }
  const detectedStyle = detectTermsStyle(instruction);
  const isAmbiguous = detectedStyle === 'ambiguous';
  try {
    const termsStyle = isAmbiguous ? assumedTermsStyle : detectedStyle;
    // Many patterns call their rounds "Row", so only the other label is evidence.
    const unit = label?.unit === 'round' ? 'round' : null;
    const explanation = explainRow(instruction, { ...options, termsStyle, unit });
    return {
      explanation: (label?.rowCount ?? 1) > 1 ? omitRangeTotal(explanation) : explanation,
      termsStyle,
      assumedTermsStyle: isAmbiguous ? assumedTermsStyle : undefined,
      instruction,
      hasOmittedLines: rowText.trim() !== text.trim(),
    };
  } catch (error) {
    return { textError: getErrorMessage(error) };
  }
}

export function explainDraft(
  draft: RowDraft,
  userTermsStyle: TermsStyle,
  extraStitches?: ExtraStitch[],
): DraftExplanation {
  const { data: previousCount, error } = previousCountSchema.safeParse(draft.previousCountText);
  return {
    ...explainText(draft.text, { previousCount, extraStitches, userTermsStyle }, draft.termsStyle ?? userTermsStyle),
    previousCountError: error?.issues[0]?.message,
  };
}

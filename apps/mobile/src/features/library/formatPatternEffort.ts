import { DIFFICULTY_LABELS, type PatternSummary } from '@crochet/contracts';

import { formatWorkingTime } from '../../formatting/formatMeasurements';
import { joinLabelParts, preventLineBreaks } from '../../formatting/formatText';

/** Returns "Easy · 4 hours". */
export function formatPatternEffort({ difficulty, workingMinutes }: PatternSummary): string {
  return joinLabelParts([DIFFICULTY_LABELS[difficulty], preventLineBreaks(formatWorkingTime(workingMinutes))]);
}

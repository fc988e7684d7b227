import { foldSearchText, type PatternSummary, patternSummarySchema } from '@crochet/contracts';
import { type Pattern, patternSchema } from '@crochet/pattern';

import { hashContent } from './hashContent';

const undatedSummarySchema = patternSummarySchema.omit({ publishedAt: true });
export type UndatedSummary = Omit<PatternSummary, 'publishedAt'>;

export function summarizePattern(pattern: Pattern): UndatedSummary {
  const version = hashContent(patternSchema.parse({ ...pattern, publishedAt: null }));
  return undatedSummarySchema.parse({ ...pattern, version, searchText: foldSearchText(pattern.title) });
}

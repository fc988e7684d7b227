import { getCopySection } from '@crochet/geometry';
import type { PatternContent } from '@crochet/pattern';

import { type RepeatRowCounts, RowSequence } from './RowSequence';
import type { SectionCopyKey } from './sectionCopies';

const sequencesByPattern = new WeakMap<PatternContent, Map<string, RowSequence>>();

/**
 * Returns the same object for equal arguments, so that a tap parses and lays out nothing again.
 * Returns `null` if `pattern` has no section `sectionId`.
 */
export function getRowSequence(
  pattern: PatternContent,
  { sectionId, copyIndex }: SectionCopyKey,
  repeatRowCounts: RepeatRowCounts,
): RowSequence | null {
  const section = pattern.sections.find(({ id }) => id === sectionId);
  if (!section) {
    return null;
  }
  const sequences = sequencesByPattern.get(pattern) ?? new Map<string, RowSequence>();
  const cacheKey = JSON.stringify([sectionId, copyIndex, repeatRowCounts]);
  const sequence =
    sequences.get(cacheKey) ??
    new RowSequence(pattern, getCopySection(pattern, section, copyIndex), copyIndex, repeatRowCounts);
  sequencesByPattern.set(pattern, sequences.set(cacheKey, sequence));
  return sequence;
}

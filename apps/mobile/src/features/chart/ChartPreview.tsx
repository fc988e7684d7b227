import { expandSection, listWorkedRows, type PatternContent } from '@crochet/pattern';
import { type ReactElement, useMemo } from 'react';

import { ChartCard } from './ChartCard';
import { PREVIEW_ROW_COUNT } from './chartLayout';
import { createTolerantExpansion } from './createTolerantExpansion';

interface ChartPreviewProps {
  /** The layout is kept for as long as this is the same object. */
  content: PatternContent;
  /** By default, the first section that has rows. */
  sectionIndex?: number;
}

const PREVIEW_HEIGHT = 240;

/** The chart of a section without a project. It renders nothing for a section without rows. */
export function ChartPreview({
  content,
  sectionIndex = content.sections.findIndex(({ rows }) => rows.length > 0),
}: ChartPreviewProps): ReactElement | null {
  const section = content.sections[sectionIndex];
  const expansion = useMemo(
    () => section && createTolerantExpansion(listWorkedRows(section), () => expandSection(content, sectionIndex)),
    [content, section, sectionIndex],
  );
  if (!section?.rows.length || !expansion) return null;
  return (
    <ChartCard
      title={section.name || content.title}
      source={{ expansion, constructionType: section.constructionType, patternColors: content.colors }}
      rowCount={PREVIEW_ROW_COUNT}
      fullRowCount={expansion.workedRows.length}
      style={{ height: PREVIEW_HEIGHT }}
    />
  );
}

import { expandSection, type PatternContent } from '@crochet/pattern';
import { type ReactElement, useMemo } from 'react';

import { ChartCard } from './ChartCard';

interface ChartPreviewProps {
  /** The layout is kept for as long as this is the same object. */
  content: PatternContent;
  /** By default, the first section that has rows. */
  sectionIndex?: number;
  height?: number;
}

const PREVIEW_ROW_COUNT = 40;

/** The chart of a section without a project. It renders nothing for a section without rows. */
export function ChartPreview({
  content,
  sectionIndex = content.sections.findIndex(({ rows }) => rows.length > 0),
  height = 240,
}: ChartPreviewProps): ReactElement | null {
  const section = content.sections[sectionIndex];
  const hasRows = section !== undefined && section.rows.length > 0;
  const expansion = useMemo(
    () => (hasRows ? expandSection(content, sectionIndex) : null),
    [content, sectionIndex, hasRows],
  );
  if (!section || !expansion) return null;
  return (
    <ChartCard
      title={section.name || content.title}
      source={{ expansion, constructionType: section.constructionType, patternColors: content.colors }}
      rowCount={PREVIEW_ROW_COUNT}
      fullRowCount={expansion.workedRows.length}
      style={{ height }}
    />
  );
}

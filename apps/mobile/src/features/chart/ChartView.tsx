import type { ChartPosition } from '@crochet/geometry';
import type { PatternContent, SectionExpansion } from '@crochet/pattern';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import type { ChartMark } from './ChartCanvas';
import { ChartCard } from './ChartCard';

interface ChartViewProps extends ChartPosition {
  content: PatternContent;
  sectionIndex: number;
  /** The layout is kept for as long as this is the same object. */
  expansion: SectionExpansion;
  marks?: readonly ChartMark[];
}

/** Rows are laid out in batches, since an open-ended repeat has far more rows than will be worked. */
const ROW_BATCH_SIZE = 40;
const LOOKAHEAD_ROW_COUNT = 8;

/** The tap that nears the end of a batch is drawn from that batch, and the next is laid out in a background render. */
function useMaxRowCount(workedRowIndex: number): number {
  const maxRowCount = Math.ceil((workedRowIndex + LOOKAHEAD_ROW_COUNT) / ROW_BATCH_SIZE) * ROW_BATCH_SIZE;
  const previousMaxRowCount = useDeferredValue(maxRowCount);
  return workedRowIndex < previousMaxRowCount ? previousMaxRowCount : maxRowCount;
}

/** The tracker's chart, which fills its parent and follows the current stitch. */
export function ChartView({
  content,
  sectionIndex,
  expansion,
  marks,
  ...position
}: ChartViewProps): ReactElement | null {
  const maxRowCount = useMaxRowCount(position.workedRowIndex);
  const section = content.sections[sectionIndex];
  const workedRowCount = expansion.workedRows.length;
  if (!section || workedRowCount === 0) return null;
  const rowCount = Math.min(workedRowCount, maxRowCount);
  const isOpenEnded = section.rowRepeats.some((repeat) => repeat.rowCount === null);
  return (
    <ChartCard
      title={section.name || content.title}
      source={{ expansion, constructionType: section.constructionType, patternColors: content.colors }}
      rowCount={rowCount}
      fullRowCount={isOpenEnded ? rowCount : workedRowCount}
      position={position}
      marks={marks}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });

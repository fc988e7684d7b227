import type { ChartPosition } from '@crochet/geometry';
import type { PatternContent, SectionExpansion } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChartMark } from './ChartCanvas';
import { ChartCard } from './ChartCard';
import { getTrackedRowCount } from './chartLayout';

interface ChartViewProps extends ChartPosition {
  content: PatternContent;
  sectionIndex: number;
  /** The layout is kept for as long as this is the same object. */
  expansion: SectionExpansion;
  /** True while the number of rows is unknown, when full screen shows no more rows than the card. */
  isOpenEnded?: boolean;
  marks?: readonly ChartMark[];
}

/** The tracker's chart, which fills its parent and follows the current stitch. */
export function ChartView({
  content,
  sectionIndex,
  expansion,
  isOpenEnded = false,
  marks,
  ...position
}: ChartViewProps): ReactElement | null {
  const section = content.sections[sectionIndex];
  const workedRowCount = expansion.workedRows.length;
  if (!section || workedRowCount === 0) return null;
  const rowCount = Math.min(workedRowCount, getTrackedRowCount(position.workedRowIndex));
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

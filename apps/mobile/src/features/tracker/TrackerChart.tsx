import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Deferred } from '../../ui/Deferred';
import { RADIUS } from '../../ui/theme';
import type { ChartMark } from '../chart/ChartCanvas';
import { ChartView } from '../chart/ChartView';
import { ProjectThumbnail } from '../projects/ProjectThumbnail';
import { BlankChart } from './BlankChart';
import { type Cursor, getRowCount } from './position/cursor';
import type { Focus } from './position/focus';

export interface TrackerChartProps {
  projectId: string;
  cursor: Cursor;
  focus: Focus;
  marks: readonly ChartMark[];
}

/** A section without rows has no chart, and shows the project's image instead. */
export function TrackerChart({ projectId, cursor, focus, marks }: TrackerChartProps): ReactElement {
  const { sequence, workedRowIndex, stitchIndex } = cursor;
  if (getRowCount(cursor) === 0) {
    return <ProjectThumbnail projectId={projectId} style={styles.image} />;
  }
  return sequence ? (
    <Deferred>
      <ChartView
        content={sequence.pattern}
        sectionIndex={sequence.sectionIndex}
        expansion={sequence.expansion}
        isOpenEnded={sequence.openRepeat !== undefined}
        marks={marks}
        workedRowIndex={workedRowIndex}
        stitchIndex={focus.kind === 'stitches' ? focus.startIndex : stitchIndex}
        stitchEndIndex={focus.kind === 'stitches' ? focus.endIndex : stitchIndex}
      />
    </Deferred>
  ) : (
    <BlankChart rowNumber={workedRowIndex + 1} />
  );
}

const styles = StyleSheet.create({ image: { flex: 1, width: '100%', height: 'auto', borderRadius: RADIUS.card } });

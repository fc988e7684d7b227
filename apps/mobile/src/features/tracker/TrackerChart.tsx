import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartMark } from '../chart/ChartCanvas';
import { ChartView } from '../chart/ChartView';
import { BlankChart } from './BlankChart';
import type { Cursor } from './position/cursor';
import type { Focus } from './position/focus';

/** On a small phone, notes and counters can leave too little height for a chart. */
const MIN_CHART_HEIGHT = 56;

export interface TrackerChartProps {
  cursor: Cursor;
  focus: Focus;
  marks: readonly ChartMark[];
}

export function TrackerChart({ cursor, focus, marks }: TrackerChartProps): ReactElement {
  const { sequence, workedRowIndex, stitchIndex } = cursor;
  const [isTallEnough, setIsTallEnough] = useState(true);
  const chart = sequence ? (
    <ChartView
      content={sequence.pattern}
      sectionIndex={sequence.sectionIndex}
      expansion={sequence.expansion}
      marks={marks}
      workedRowIndex={workedRowIndex}
      stitchIndex={focus.kind === 'stitches' ? focus.startIndex : stitchIndex}
      stitchEndIndex={focus.kind === 'stitches' ? focus.endIndex : stitchIndex}
    />
  ) : (
    <BlankChart rowNumber={workedRowIndex + 1} />
  );
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setIsTallEnough(nativeEvent.layout.height >= MIN_CHART_HEIGHT)}
    >
      {isTallEnough && chart}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });

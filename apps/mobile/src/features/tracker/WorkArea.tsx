import { type ExpandedRow, explainStitch, type Explanation, type StitchRun } from '@crochet/pattern';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useRowAnnotations } from '../annotations/useRowAnnotations';
import type { ChartMark } from '../chart/ChartCanvas';
import { ChartView } from '../chart/ChartView';
import { ExplanationSheet } from '../explain/ExplanationSheet';
import { BlankChart } from './BlankChart';
import { type Cursor, isAfterLastRow } from './position/cursor';
import type { Focus } from './position/focus';
import { RowInstruction } from './RowInstruction';
import { RowPanel } from './RowPanel';

interface WorkAreaProps {
  projectId: string;
  cursor: Cursor;
  focus: Focus;
  /** Replaces the chart. */
  longText?: string;
}

/** The chart and the written row, which share the height that the counting controls leave. */
export function WorkArea({ projectId, cursor, focus, longText }: WorkAreaProps): ReactElement {
  const { termsStyle } = useSettings();
  const rowAnnotations = useRowAnnotations(projectId, cursor.sequence);
  const [explanation, setExplanation] = useState<Explanation | null>(null);
  const explainRun = useCallback(
    (row: ExpandedRow, run: StitchRun) =>
      setExplanation(explainStitch(run.stitch, termsStyle, row.stitches[run.firstStitchIndex]?.loop)),
    [termsStyle],
  );
  const row = isAfterLastRow(cursor) ? undefined : cursor.sequence?.expandRow(cursor.workedRowIndex);
  return (
    <VStack flex={1} gap="sm">
      <VStack gap="xs" style={styles.chart}>
        <RowPanel cursor={cursor} rowAnnotations={rowAnnotations} />
        {longText === undefined ? (
          <TrackerChart cursor={cursor} focus={focus} marks={rowAnnotations} />
        ) : (
          <StepCard key={longText} text={longText} />
        )}
      </VStack>
      {row && (
        <RowInstruction
          row={row}
          activeOffset={focus.kind === 'stitches' ? focus.run.span?.start : undefined}
          onPressRun={explainRun}
        />
      )}
      {explanation && <ExplanationSheet explanation={explanation} onClose={() => setExplanation(null)} />}
    </VStack>
  );
}

function TrackerChart({
  cursor,
  focus,
  marks,
}: {
  cursor: Cursor;
  focus: Focus;
  marks: readonly ChartMark[];
}): ReactElement {
  const { sequence, workedRowIndex, stitchIndex } = cursor;
  if (!sequence) {
    return (
      <Card flex={1} style={styles.card}>
        <BlankChart rowNumber={workedRowIndex + 1} />
      </Card>
    );
  }
  return (
    <ChartView
      content={sequence.pattern}
      sectionIndex={sequence.pattern.sections.indexOf(sequence.section)}
      expansion={sequence.getExpansion()}
      marks={marks}
      workedRowIndex={workedRowIndex}
      stitchIndex={focus.kind === 'stitches' ? focus.startIndex : stitchIndex}
      stitchEndIndex={focus.kind === 'stitches' ? focus.endIndex : stitchIndex}
    />
  );
}

function StepCard({ text }: { text: string }): ReactElement {
  return (
    <Card flex={1} style={styles.card}>
      <ScrollView persistentScrollbar contentContainerStyle={styles.stepText}>
        <Text variant="bodyLarge">{text}</Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexBasis: '45%' },
  card: { padding: 0, overflow: 'hidden' },
  stepText: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});

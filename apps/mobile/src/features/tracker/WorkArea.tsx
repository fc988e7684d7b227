import {
  type ExpandedRow,
  explainPatternStitch,
  type Explanation,
  type PatternContent,
  type StitchRun,
} from '@crochet/pattern';
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import type { Annotation } from '../annotations/annotations';
import { ExplanationSheet } from '../explain/ExplanationSheet';
import { CounterColumn } from './CounterColumn';
import { formatInstructionText } from './formatInstructionText';
import { isAfterLastRow } from './position/cursor';
import { isStepRow } from './position/rowSteps';
import { RowInstruction } from './RowInstruction';
import { RowPanel } from './RowPanel';
import { TrackerChart, type TrackerChartProps } from './TrackerChart';
import { MAX_FONT_SCALE, useTrackerLayout } from './useTrackerLayout';

interface WorkAreaProps extends TrackerChartProps {
  annotations: readonly Annotation[];
  repeatControl: ReactNode;
  /** Replaces the chart. */
  longText?: string;
}

/** The chart and the written row, which share the height that the counting controls leave. */
export function WorkArea({
  projectId,
  cursor,
  focus,
  marks,
  longText,
  annotations,
  repeatControl,
}: WorkAreaProps): ReactElement {
  const { isCompact } = useTrackerLayout();
  const pattern = cursor.sequence?.pattern;
  const [explanation, setExplanation] = useState<Explanation | null>(null);
  const explainRun = useCallback(
    (row: ExpandedRow, run: StitchRun) =>
      pattern && setExplanation(explainPatternStitch(run.stitch, pattern, row.stitches[run.firstStitchIndex]?.loop)),
    [pattern],
  );
  const scrollRef = useRef<ScrollView>(null);
  const scrollToOffset = useCallback((y: number) => scrollRef.current?.scrollTo({ y, animated: false }), []);
  const row =
    isAfterLastRow(cursor) || longText !== undefined ? undefined : cursor.sequence?.expandRow(cursor.workedRowIndex);
  return (
    <VStack flex={1} gap="sm">
      <HStack gap="xs" align="stretch" style={styles.upperArea}>
        <VStack flex={1} gap="xs">
          <RowPanel projectId={projectId} annotations={annotations} />
          <VStack flex={1} style={styles.chart}>
            {longText === undefined ? (
              <TrackerChart projectId={projectId} cursor={cursor} focus={focus} marks={marks} />
            ) : (
              <StepCard key={longText} text={longText} />
            )}
          </VStack>
        </VStack>
        {isCompact && repeatControl}
        {isCompact && <CounterColumn projectId={projectId} />}
      </HStack>
      {row && (
        <ScrollView ref={scrollRef} persistentScrollbar style={styles.row}>
          {isStepRow(row) ? (
            focus.kind !== 'step' && <StepRowText text={row.sourceText} pattern={pattern} />
          ) : (
            <RowInstruction
              row={row}
              sizes={pattern?.sizes}
              activeOffset={focus.kind === 'stitches' ? focus.run.span?.start : undefined}
              onPressRun={explainRun}
              onActiveChipLayout={scrollToOffset}
            />
          )}
        </ScrollView>
      )}
      {!isCompact && repeatControl}
      {explanation && <ExplanationSheet explanation={explanation} onClose={() => setExplanation(null)} />}
    </VStack>
  );
}

function StepRowText({ text, pattern }: { text: string; pattern: PatternContent | undefined }): ReactElement {
  const { units } = useSettings();
  return (
    <Text align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {formatInstructionText(text, pattern, units)}
    </Text>
  );
}

function StepCard({ text }: { text: string }): ReactElement {
  const { isCompact } = useTrackerLayout();
  return (
    <Card flex={1} style={styles.card}>
      <ScrollView persistentScrollbar contentContainerStyle={styles.stepText}>
        <Text variant={isCompact ? 'body' : 'bodyLarge'} maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE : undefined}>
          {text}
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  upperArea: { flexGrow: 1, flexBasis: '56%' },
  /** Notes and counters scroll rather than hide the chart. */
  chart: { minHeight: '45%' },
  row: { flexGrow: 0, flexShrink: 1, minHeight: MIN_TARGET_SIZE },
  card: { padding: 0, overflow: 'hidden' },
  stepText: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});

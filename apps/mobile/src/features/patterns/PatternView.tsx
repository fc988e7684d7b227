import { checkPattern, convertPatternTerms, type Pattern } from '@crochet/pattern';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { FlatList, type ScrollViewProps, StyleSheet } from 'react-native';

import { annotateLengths } from '../../formatting/annotateLengths';
import { formatGauge } from '../../formatting/formatMeasurements';
import { useSettings } from '../../hooks/useSettings';
import { Badge } from '../../ui/Badge';
import { Deferred } from '../../ui/Deferred';
import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { TitledGroup } from '../../ui/TitledGroup';
import { getSummaryTitle } from '../check/describeSummary';
import { useTrackEvent } from '../monitoring/useTrackEvent';
import { findChangedLines } from './findChangedLines';
import { InstructionLineItem } from './InstructionLineItem';
import { listInstructionLines } from './listInstructionLines';
import { MaterialList } from './MaterialList';
import { PatternActions } from './PatternActions';
import { PatternCharts } from './PatternCharts';
import { formatTermsLabel, GAUGE_LABELS } from './patternLabels';
import { PatternOverview } from './PatternOverview';
import { ShapePreview } from './ShapePreview';
import { StartProjectButton } from './StartProjectButton';
import { UsedStitches } from './UsedStitches';

interface PatternViewProps {
  pattern: Pattern;
  /** An earlier version. The rows that differ from it are marked. */
  previousPattern?: Pattern;
  /** Shown above the title, without margins. */
  image?: ReactNode;
  /** Shown under the actions. */
  children?: ReactNode;
  /** Replaces the "Start project" button. */
  footer?: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A whole screen that shows a pattern in the user's terms and units. */
export function PatternView({
  pattern,
  previousPattern,
  image,
  children,
  footer,
  onScroll,
}: PatternViewProps): ReactElement {
  const { termsStyle, units } = useSettings();
  const trackEvent = useTrackEvent();
  const { source, isPro } = pattern;
  useEffect(() => trackEvent({ name: 'pattern_opened', source, isPro }), [trackEvent, source, isPro]);
  const converted = useMemo(() => convertPatternTerms(pattern, termsStyle), [pattern, termsStyle]);
  const lines = useMemo(() => listInstructionLines(converted, units), [converted, units]);
  const changedLines = useMemo(
    () =>
      previousPattern &&
      findChangedLines(lines, listInstructionLines(convertPatternTerms(previousPattern, termsStyle), units)),
    [lines, previousPattern, termsStyle, units],
  );
  const header = (
    <>
      {image}
      <VStack gap="screen" style={styles.header}>
        <PatternOverview pattern={pattern}>
          <Deferred>
            <CheckBadge pattern={pattern} />
          </Deferred>
          <Badge label={formatTermsLabel(termsStyle, pattern.termsStyle)} />
        </PatternOverview>
        <PatternActions pattern={pattern} />
        {children}
        <FrontMatter pattern={pattern} converted={converted} />
      </VStack>
    </>
  );
  return (
    <ScreenFrame footer={footer ?? <StartProjectButton pattern={pattern} />}>
      <FlatList
        data={lines}
        renderItem={({ item }) => <InstructionLineItem line={item} isChanged={changedLines?.has(item)} />}
        ListHeaderComponent={header}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

/** What the user reads before the first row. `converted` is `pattern` in the user's terms. */
function FrontMatter({ pattern, converted }: { pattern: Pattern; converted: Pattern }): ReactElement {
  const { units } = useSettings();
  const { source, description, gauge, notes, termsStyle } = converted;
  return (
    <>
      {description ? <Text>{annotateLengths(description, units)}</Text> : null}
      {source !== 'curated' && (
        <Deferred>
          <ShapePreview pattern={pattern} />
        </Deferred>
      )}
      <MaterialList pattern={converted} />
      {gauge && (
        <TitledGroup title={GAUGE_LABELS[termsStyle]}>
          <Text>{formatGauge(gauge, units)}</Text>
        </TitledGroup>
      )}
      <Deferred>
        <UsedStitches pattern={converted} />
      </Deferred>
      {notes.length > 0 && (
        <TitledGroup title="Notes">
          {notes.map((note, index) => (
            <Text key={index}>{annotateLengths(note, units)}</Text>
          ))}
        </TitledGroup>
      )}
      <Deferred>
        <PatternCharts pattern={pattern} />
      </Deferred>
    </>
  );
}

function CheckBadge({ pattern }: { pattern: Pattern }): ReactElement {
  const { summary } = useMemo(() => checkPattern(pattern), [pattern]);
  const label = getSummaryTitle(summary, 'row');
  if (summary.issueCount > 0) {
    return <Badge label={label} tone="warning" icon={TriangleAlert} />;
  }
  return summary.uncheckedCount > 0 ? (
    <Badge label={label} />
  ) : (
    <Badge label={label} tone="success" icon={CircleCheck} />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});

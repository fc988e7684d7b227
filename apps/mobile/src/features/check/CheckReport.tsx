import type { PatternCheck } from '@crochet/pattern';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { ScreenTitle } from '../../ui/ScreenTitle';
import { VStack } from '../../ui/Stack';
import { SwitchField } from '../../ui/SwitchField';
import { Heading } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { TokenAssistance } from '../ai/tokens/TokenAssistance';
import { CheckEntryItem } from './CheckEntryItem';
import { formatSummaryCounts, getSummaryTitle } from './describeSummary';
import type { FixHandler } from './IssueCard';
import { type CheckEntry, listCheckEntries } from './listCheckEntries';
import { type CheckWithStitches, useAssistedCheck } from './useAssistedCheck';

/** In a longer list an issue can be off the screen, so the list starts with only the issues. */
const MAX_UNFILTERED_ENTRY_COUNT = 8;

interface CheckReportProps {
  check: PatternCheck;
  /** Repeats `check` with stitches that the AI has defined. Keep its identity stable. */
  checkWithStitches: CheckWithStitches;
  onApplyFix?: FixHandler;
  /** Shown between the summary and the rows. */
  children?: ReactNode;
}

/** The summary of a check and a virtualized list of its rows. Render it in a `ScreenFrame`. */
export function CheckReport({
  check: plainCheck,
  checkWithStitches,
  onApplyFix,
  children,
}: CheckReportProps): ReactElement {
  const { check, definitions, assistedRows, unknownRows } = useAssistedCheck(plainCheck, checkWithStitches);
  const [showsAllRows, setShowsAllRows] = useState(false);
  const entries = useMemo(() => listCheckEntries(check), [check]);
  const unit = entries.every((entry) => entry.unit === 'round') ? 'round' : 'row';
  const hasIssues = check.summary.issueCount > 0;
  const canFilter = hasIssues && entries.length > MAX_UNFILTERED_ENTRY_COUNT;
  const visibleEntries = canFilter && !showsAllRows ? entries.filter(isIssueOrContext) : entries;
  const assistance = (
    <TokenAssistance tool="check" rows={unknownRows} termsStyle={check.termsStyle} definitions={definitions} />
  );

  function renderEntry({ item: entry, index }: ListRenderItemInfo<CheckEntry>): ReactElement {
    const { row, sectionName } = entry;
    const startsSection = visibleEntries[index - 1]?.row.sectionIndex !== row.sectionIndex;
    return (
      <VStack gap="sm" style={styles.entry}>
        {startsSection && sectionName !== '' && <Heading style={styles.heading}>{sectionName}</Heading>}
        <CheckEntryItem entry={entry} isAiAssisted={assistedRows.has(row)} onApplyFix={onApplyFix} />
      </VStack>
    );
  }

  return (
    <FlatList
      data={visibleEntries}
      renderItem={renderEntry}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={hasIssues ? <VStack>{assistance}</VStack> : null}
      ListHeaderComponent={
        <VStack style={styles.entry}>
          <ScreenTitle
            title={getSummaryTitle(check.summary, unit)}
            subtitle={`${formatSummaryCounts(check.summary)}\nRead as ${check.termsStyle} terms`}
          />
          {children}
          {!hasIssues && assistance}
          {canFilter && <SwitchField label={`Show every ${unit}`} value={showsAllRows} onChange={setShowsAllRows} />}
        </VStack>
      }
    />
  );
}

/** The row before an issue is its context, since the issue's counts refer to it. */
function isIssueOrContext({ row }: CheckEntry, index: number, entries: CheckEntry[]): boolean {
  return row.status === 'issue' || entries[index + 1]?.row.status === 'issue';
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
  heading: { paddingTop: SPACING.sm },
  entry: { paddingBottom: SPACING.sm },
});

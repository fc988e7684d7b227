import { applyFixToPattern, type Pattern, type PatternIssue, type RowFix } from '@crochet/pattern';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { LiveText } from '../../ui/LiveText';
import { Notice } from '../../ui/Notice';
import { VStack } from '../../ui/Stack';
import { CheckEntryItem } from '../check/CheckEntryItem';
import { formatSummaryCounts } from '../check/describeSummary';
import { checkEditorValues } from './checkEditorValues';
import type { EditorValues } from './editorForm';
import { formatSectionBody } from './toEditorValues';

const MAX_VISIBLE_ENTRY_COUNT = 3;

/** Checks the pattern as the user types, and shows the first rows of one section that need attention. */
export function SectionCheck({
  original,
  sectionIndex,
}: {
  original: Pattern;
  sectionIndex: number;
}): ReactElement | null {
  const { control, getValues, setValue } = useFormContext<EditorValues>();
  const latestSections = useWatch({ control, name: 'sections' });
  const sections = useDeferredValue(latestSections);
  const result = useMemo(
    () => checkEditorValues(original, { ...getValues(), sections }),
    [original, getValues, sections],
  );
  if ('errorMessage' in result) {
    return <Notice tone="error" message={result.errorMessage} />;
  }
  const { pattern, summary } = result;
  const entries = result.entries.filter(({ row }) => row.sectionIndex === sectionIndex);
  if (entries.length === 0) {
    return null;
  }
  const visibleEntries = ['issue', 'unchecked']
    .flatMap((status) => entries.filter(({ row }) => row.status === status))
    .slice(0, MAX_VISIBLE_ENTRY_COUNT);

  function handleFix(fix: RowFix, issue: PatternIssue): void {
    const section = applyFixToPattern(pattern, issue, fix).sections[sectionIndex];
    // A fix from a check of older text would discard what was typed since.
    if (section && sections === latestSections) {
      setValue(`sections.${sectionIndex}.text`, formatSectionBody(section));
    }
  }

  return (
    <VStack gap="sm">
      <LiveText variant="captionBold" color={summary.issueCount > 0 ? 'warning' : 'textSecondary'}>
        {`Whole pattern: ${formatSummaryCounts(summary)}`}
      </LiveText>
      {visibleEntries.map((entry, index) => (
        <CheckEntryItem key={index} entry={entry} onApplyFix={handleFix} />
      ))}
    </VStack>
  );
}

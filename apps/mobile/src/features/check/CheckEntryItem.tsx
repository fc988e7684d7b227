import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../../ui/Icon';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING, TEXT_VARIANTS } from '../../ui/theme';
import { AiAssistedBadge } from '../ai/tokens/AiAssistedBadge';
import { describeIssue } from './describeIssue';
import { type FixHandler, IssueCard } from './IssueCard';
import type { CheckEntry } from './listCheckEntries';

interface CheckEntryItemProps {
  entry: CheckEntry;
  isAiAssisted?: boolean;
  onApplyFix?: FixHandler;
}

export function CheckEntryItem({ entry, isAiAssisted = false, onApplyFix }: CheckEntryItemProps): ReactElement {
  const { row, issue, unit, sizeName } = entry;
  return issue && row.status === 'issue' ? (
    <>
      {isAiAssisted && <AiAssistedBadge />}
      <IssueCard issue={issue} unit={unit} sizeName={sizeName} onApplyFix={onApplyFix} />
    </>
  ) : (
    <CheckEntryLine entry={entry} isAiAssisted={isAiAssisted} />
  );
}

/** A row that is verified or could not be checked. */
function CheckEntryLine({ entry, isAiAssisted }: { entry: CheckEntry; isAiAssisted: boolean }): ReactElement {
  const { row, issue, unit, label, text } = entry;
  const isStacked = useIsLargeText();
  const isVerified = row.status === 'verified';
  const reason = issue ? describeIssue(issue, unit) : 'The text does not give enough to count it.';
  const status = isVerified ? 'Adds up.' : `Not checked. ${reason}`;
  return (
    <View
      accessible
      aria-label={`${label}: ${text}. ${status}${isAiAssisted ? ' AI-assisted.' : ''}`}
      style={[styles.line, !isStacked && styles.columns]}
    >
      <HStack gap="sm" style={!isStacked && styles.labelColumn}>
        <Icon icon={isVerified ? Check : CircleDashed} color={isVerified ? 'success' : 'textSecondary'} size={20} />
        <Caption style={styles.label}>{label}</Caption>
      </HStack>
      <VStack gap="none" style={styles.text}>
        <Text>{text}</Text>
        {isAiAssisted && <AiAssistedBadge />}
        {!isVerified && <Caption>{status}</Caption>}
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  labelColumn: { minWidth: 92, maxWidth: '40%' },
  text: { flexShrink: 1 },
  label: { flexShrink: 1, lineHeight: TEXT_VARIANTS.body.lineHeight },
});

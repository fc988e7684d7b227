import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
  const isVerified = row.status === 'verified';
  const reason = issue ? describeIssue(issue, unit) : 'The text does not give enough to count it.';
  const status = isVerified ? 'Adds up.' : `Not checked. ${reason}`;
  return (
    <HStack
      accessible
      aria-label={`${label}: ${text}. ${status}${isAiAssisted ? ' AI-assisted.' : ''}`}
      gap="sm"
      align="flex-start"
      style={styles.line}
    >
      <Icon icon={isVerified ? Check : CircleDashed} color={isVerified ? 'success' : 'textSecondary'} size={20} />
      <Caption style={styles.label}>{label}</Caption>
      <VStack flex={1} gap="none">
        <Text>{text}</Text>
        {isAiAssisted && <AiAssistedBadge />}
        {!isVerified && <Caption>{status}</Caption>}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.xs },
  label: { minWidth: 64, maxWidth: '30%', lineHeight: TEXT_VARIANTS.body.lineHeight },
});

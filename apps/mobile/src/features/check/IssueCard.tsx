import { capitalize, collapseWhitespace, type PatternIssue, type RowFix, type RowUnit } from '@crochet/pattern';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Heading, Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { describeIssue, ISSUE_TITLES } from './describeIssue';
import { getUnnumberedLabel } from './listCheckEntries';
import { RowDiff } from './RowDiff';

export type FixHandler = (fix: RowFix, issue: PatternIssue) => void;

interface IssueCardProps {
  issue: PatternIssue;
  unit: RowUnit;
  /** The name of the size that has the issue, in a pattern with several. */
  sizeName?: string;
  /** Omitted for a pattern that the user cannot change. */
  onApplyFix?: FixHandler;
}

function getOriginalText({ kind, source }: PatternIssue): string {
  return collapseWhitespace(kind === 'rowNumbering' ? `${source.label.text} ${source.text}` : source.text);
}

export function IssueCard({ issue, unit, sizeName, onApplyFix }: IssueCardProps): ReactElement {
  const colors = useColors();
  const [showsAllFixes, setShowsAllFixes] = useState(false);
  const { kind, rowIndex, expected, found, fixes } = issue;
  const originalText = getOriginalText(issue);
  const visibleFixes = showsAllFixes ? fixes : fixes.slice(0, 1);
  return (
    <Card style={{ borderColor: colors.warning }}>
      <VStack gap="sm">
        <HStack gap="sm">
          <Icon icon={TriangleAlert} color="warning" size={20} />
          <Heading variant="bodyBold" color="warning" style={styles.title}>
            {getUnnumberedLabel(issue.source) ?? `${capitalize(unit)} ${rowIndex}`}
            {sizeName !== undefined && `, size ${sizeName}`}: {ISSUE_TITLES[kind]}
          </Heading>
        </HStack>
        <RowDiff side="original" originalText={originalText} correctedText={fixes[0]?.text ?? originalText} />
        <Text>{describeIssue(issue, unit)}</Text>
        <Caption>
          Expected {expected} · found {found}
        </Caption>
      </VStack>
      {visibleFixes.map((fix, index) => (
        <VStack key={fix.text}>
          <Card tone="success" gap="none" style={styles.suggestion}>
            <Text variant="caption" color="success">
              {index === 0 ? 'The designer most likely meant' : 'Or perhaps'}
            </Text>
            <RowDiff side="corrected" originalText={originalText} correctedText={fix.text} />
          </Card>
          {onApplyFix && (
            <Button
              label={index === 0 ? 'Use this fix' : 'Use this instead'}
              variant={index === 0 ? 'primary' : 'secondary'}
              onPress={() => onApplyFix(fix, issue)}
            />
          )}
        </VStack>
      ))}
      {visibleFixes.length < fixes.length && (
        <Button label="Show other fixes" variant="text" style={styles.more} onPress={() => setShowsAllFixes(true)} />
      )}
      {fixes.length === 0 && (
        <Text color="textSecondary">No small change makes this add up. Compare it with the original pattern.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  suggestion: { padding: SPACING.md, borderRadius: RADIUS.control },
  more: { marginVertical: -SPACING.sm },
});

import { DIFFICULTY_LABELS } from '@crochet/contracts';
import type { Difficulty, Pattern } from '@crochet/pattern';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatWorkingTime } from '../../formatting/formatMeasurements';
import { joinLabelParts } from '../../formatting/formatText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSettings } from '../../hooks/useSettings';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING, type Tone } from '../../ui/theme';
import { listPatternFacts, type PatternFact, type PatternFactSource } from './listPatternFacts';

const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  beginner: 'success',
  easy: 'warning',
  intermediate: 'primary',
  advanced: 'error',
};

const MAX_FACTS_IN_ONE_ROW = 4;

interface PatternOverviewProps {
  pattern: PatternFactSource & Pick<Pattern, 'title' | 'designerName' | 'difficulty' | 'workingMinutes'>;
  /** Further badges. */
  children?: ReactNode;
}

/** The title, badges and key figures of a pattern. It needs no rows. */
export function PatternOverview({ pattern, children }: PatternOverviewProps): ReactElement {
  const { title, designerName, difficulty, workingMinutes } = pattern;
  const subtitle = joinLabelParts([
    designerName && `By ${designerName}`,
    workingMinutes !== undefined && `About ${formatWorkingTime(workingMinutes)} at a practised pace`,
  ]);
  const facts = listPatternFacts(pattern, useSettings().units);
  return (
    <VStack>
      <VStack gap="sm">
        <ScreenTitle title={title} subtitle={subtitle || undefined} />
        <HStack gap="sm" wrap>
          {difficulty && <Badge label={DIFFICULTY_LABELS[difficulty]} tone={DIFFICULTY_TONES[difficulty]} />}
          {children}
        </HStack>
      </VStack>
      {facts.length > 0 && <FactCard facts={facts} />}
    </VStack>
  );
}

function FactCard({ facts }: { facts: PatternFact[] }): ReactElement {
  const isLargeText = useIsLargeText();
  const isGrid = isLargeText || facts.length > MAX_FACTS_IN_ONE_ROW;
  return (
    <Card style={styles.card}>
      <HStack gap="none" align="flex-start" justify={isGrid ? 'flex-start' : 'space-around'} wrap style={styles.facts}>
        {facts.map(({ label, value }) => (
          <VStack
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            gap="none"
            style={[styles.fact, isGrid && (isLargeText ? styles.largeFact : styles.gridFact)]}
          >
            <Text variant="bodyBold" align="center">
              {value}
            </Text>
            <Caption align="center">{label}</Caption>
          </VStack>
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  facts: { rowGap: SPACING.sm },
  fact: { paddingHorizontal: SPACING.xs },
  gridFact: { width: '33%' },
  largeFact: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' },
});

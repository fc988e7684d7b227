import type { PhotoAnalysis } from '@crochet/contracts';
import { capitalize, type ConstructionType, convertTerms } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatPercentage } from '../../formatting/formatText';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { HStack, VStack } from '../../ui/Stack';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { Caption, Heading, Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';

const CONSTRUCTION_TITLES: Record<ConstructionType, string> = {
  flatRows: 'Worked in flat rows',
  rounds: 'Worked in joined rounds',
  spiral: 'Worked in a spiral',
};

interface PhotoAnalysisCardProps {
  analysis: PhotoAnalysis;
  /** Absent in a draft that was recovered after a restart. */
  imageKey: string | undefined;
}

export function PhotoAnalysisCard({ analysis, imageKey }: PhotoAnalysisCardProps): ReactElement {
  const { termsStyle } = useSettings();
  return (
    <Card style={styles.card}>
      {imageKey !== undefined && (
        <StoredPhoto storageKey={imageKey} label="Your photo" contentFit="contain" style={styles.photo} />
      )}
      <Heading>{CONSTRUCTION_TITLES[analysis.constructionType]}</Heading>
      {analysis.stitches.map(({ name, confidence }, index) => {
        const label = capitalize(convertTerms(name, 'US', termsStyle));
        return (
          <VStack key={index} gap="xs">
            <HStack justify="space-between" gap="xs" wrap>
              <Text variant="bodyBold">{label}</Text>
              <Text color="textSecondary">{formatPercentage(confidence)} sure</Text>
            </HStack>
            <ProgressBar label={`Confidence in ${label}`} fraction={confidence} />
          </VStack>
        );
      })}
      <Caption>This is the AI’s reading of one photo. The draft adds up, but may not match the original.</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.screen, marginVertical: SPACING.sm },
  photo: { height: 160, borderRadius: RADIUS.control },
});

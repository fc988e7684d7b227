import { countSkeins, type YarnRequirement, type YarnSuggestion } from '@crochet/calculators';
import { formatCount } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Units } from '../../formatting/formatMeasurements';
import { Card } from '../../ui/Card';
import { HStack, VStack } from '../../ui/Stack';
import { Swatch } from '../../ui/Swatch';
import { Caption, Heading, Text } from '../../ui/Text';
import { describeSuggestion, formatYarnDetails, summarizeYarn } from './describeYarn';

interface SuggestionCardProps {
  suggestion: YarnSuggestion;
  requirements: readonly YarnRequirement[];
  units: Units;
}

export function SuggestionCard({ suggestion, requirements, units }: SuggestionCardProps): ReactElement {
  const { yarn } = suggestion;
  const { reason, differences } = describeSuggestion(suggestion);
  return (
    <Card>
      <VStack gap="none">
        <Caption variant="captionBold">{yarn.brand}</Caption>
        <Heading>{yarn.line}</Heading>
        <Text variant="captionBold">{summarizeYarn(yarn, units)}</Text>
        <Caption>{formatYarnDetails(suggestion, units)}</Caption>
      </VStack>
      <VStack accessible gap="none">
        <Text variant="captionBold" color="success">
          Why it matches
        </Text>
        <Text>{reason}</Text>
      </VStack>
      <VStack accessible gap="none">
        <Text variant="captionBold" color="warning">
          What will differ
        </Text>
        <Text>{differences}</Text>
      </VStack>
      {requirements.length > 0 && (
        <VStack gap="xs">
          <Text variant="captionBold" color="primary">
            To buy
          </Text>
          {requirements.map(({ name, hex, meters }, index) => (
            <HStack key={index} accessible gap="sm">
              {hex !== undefined && <Swatch hex={hex} size={18} />}
              <Text style={styles.name}>{name}</Text>
              <Text variant="bodyBold">{formatCount(countSkeins(meters, yarn.skeinMeters), 'ball')}</Text>
            </HStack>
          ))}
        </VStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });

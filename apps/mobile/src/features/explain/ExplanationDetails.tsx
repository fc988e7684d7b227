import type { Explanation } from '@crochet/pattern';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { HStack, VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { StitchSymbol } from '../chart/StitchSymbol';

/** The summary, chart symbol, steps and tips of an explanation, without its title. */
export function ExplanationDetails({ explanation }: { explanation: Explanation }): ReactElement {
  const { title, summary, steps, tips, stitch, loop } = explanation;
  return (
    <VStack gap="lg">
      <HStack gap="lg" align="flex-start">
        <Text style={styles.fill}>{summary}</Text>
        {stitch && (
          <Card gap="xs" align="center" style={styles.symbol}>
            <StitchSymbol stitch={stitch} loop={loop} size={52} label={`Chart symbol for ${title}`} />
            <Text variant="caption" color="textSecondary">
              In charts
            </Text>
          </Card>
        )}
      </HStack>
      {steps.length > 0 && (
        <VStack gap="sm">
          <Heading variant="bodyBold">How to work it</Heading>
          {steps.map((step, index) => (
            <HStack key={index} accessible gap="sm" align="flex-start">
              <Text variant="bodyBold" color="primary" style={styles.stepNumber}>
                {index + 1}
              </Text>
              <Text style={styles.fill}>{step}</Text>
            </HStack>
          ))}
        </VStack>
      )}
      {tips.length > 0 && (
        <Card tone="success" gap="sm">
          <HStack gap="sm">
            <Icon icon={Lightbulb} color="success" size={18} />
            <Heading variant="bodyBold" color="success">
              Good to know
            </Heading>
          </HStack>
          {tips.map((tip) => (
            <Text key={tip}>{tip}</Text>
          ))}
        </Card>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  symbol: { padding: SPACING.md },
  stepNumber: { minWidth: SPACING.lg },
});

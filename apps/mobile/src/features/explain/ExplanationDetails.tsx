import type { Explanation } from '@crochet/pattern';
import type { LucideIcon } from 'lucide-react-native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { StitchSymbol } from '../chart/StitchSymbol';

export function ExplanationSummary({ explanation }: { explanation: Explanation }): ReactElement {
  const { title, summary, stitch, loop } = explanation;
  return (
    <HStack gap="lg" align="flex-start" wrap>
      <WrappingColumn minWidth={150}>
        <Text>{summary}</Text>
      </WrappingColumn>
      {stitch && (
        <Card gap="xs" align="center" style={styles.symbol}>
          <StitchSymbol stitch={stitch} loop={loop} size={52} label={`Chart symbol for ${title}`} />
          <Caption>In charts</Caption>
        </Card>
      )}
    </HStack>
  );
}

export function NumberedStep({ index, text }: { index: number; text: string }): ReactElement {
  return (
    <HStack gap="sm" align="flex-start">
      <Text variant="bodyBold" color="primary" style={styles.stepNumber}>
        {index + 1}
      </Text>
      <Text style={styles.fill}>{text}</Text>
    </HStack>
  );
}

export function WrittenSteps({ steps }: { steps: string[] }): ReactElement {
  return (
    <VStack gap="sm">
      <Heading variant="bodyBold">How to work it</Heading>
      {steps.map((step, index) => (
        <View key={index} accessible>
          <NumberedStep index={index} text={step} />
        </View>
      ))}
    </VStack>
  );
}

interface TipsCardProps {
  tips: string[];
  title?: string;
  tone?: 'success' | 'warning';
  icon?: LucideIcon;
}

export function TipsCard({
  tips,
  title = 'Good to know',
  tone = 'success',
  icon = Lightbulb,
}: TipsCardProps): ReactElement {
  return (
    <Card tone={tone} gap="sm">
      <HStack gap="sm">
        <Icon icon={icon} color={tone} size={18} />
        <Heading variant="bodyBold" color={tone}>
          {title}
        </Heading>
      </HStack>
      {tips.map((tip) => (
        <Text key={tip}>{tip}</Text>
      ))}
    </Card>
  );
}

/** The summary, chart symbol, steps and tips of an explanation, without its title. `children` follow the summary. */
export function ExplanationDetails({
  explanation,
  children,
}: {
  explanation: Explanation;
  children?: ReactNode;
}): ReactElement {
  const { steps, tips } = explanation;
  return (
    <VStack gap="lg">
      <ExplanationSummary explanation={explanation} />
      {children}
      {steps.length > 0 && <WrittenSteps steps={steps} />}
      {tips.length > 0 && <TipsCard tips={tips} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  symbol: { padding: SPACING.md },
  stepNumber: { minWidth: SPACING.lg },
});

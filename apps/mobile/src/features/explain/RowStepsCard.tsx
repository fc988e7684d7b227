import type { RowExplanation, RowStep, TermsStyle } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabelParts } from '../../formatting/formatText';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { VStack } from '../../ui/Stack';
import { Caption, Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { formatTermsLabel } from '../patterns/patternLabels';
import { NumberedStep } from './ExplanationDetails';

interface RowStepsCardProps {
  explanation: RowExplanation;
  /** The terms in which the row is written. */
  rowTermsStyle?: TermsStyle;
}

/** A row as numbered steps. The steps of a repeat are indented beside a line. */
export function RowStepsCard({ explanation: { steps, sizeCount }, rowTermsStyle }: RowStepsCardProps): ReactElement {
  const { termsStyle } = useSettings();
  const sizeNote = sizeCount > 1 ? `for the first of ${sizeCount} sizes` : '';
  return (
    <Card gap="sm">
      <VStack gap="none">
        <Heading>In plain English</Heading>
        <Caption>{joinLabelParts([formatTermsLabel(termsStyle, rowTermsStyle), sizeNote])}</Caption>
      </VStack>
      {steps.map(({ text, substeps }, index) => (
        <View key={index} accessible>
          <NumberedStep index={index} text={text} />
          <View style={styles.indent}>
            <Substeps steps={substeps} />
          </View>
        </View>
      ))}
    </Card>
  );
}

function Substeps({ steps }: { steps: RowStep[] }): ReactElement | null {
  const colors = useColors();
  if (steps.length === 0) {
    return null;
  }
  return (
    <VStack gap="xs" style={[styles.repeat, { borderColor: colors.primary }]}>
      {steps.map(({ text, substeps }, index) => (
        <View key={index}>
          <Text>{text}</Text>
          <Substeps steps={substeps} />
        </View>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  indent: { paddingLeft: SPACING.xl },
  repeat: { marginTop: SPACING.xs, paddingLeft: SPACING.md, borderLeftWidth: 2 },
});

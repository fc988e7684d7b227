import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Badge } from '../../ui/Badge';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Heading, Text } from '../../ui/Text';
import { SPACING, TEXT_VARIANTS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import type { InstructionLine } from './listInstructionLines';

export function InstructionLineItem({
  line,
  isChanged = false,
}: {
  line: InstructionLine;
  isChanged?: boolean;
}): ReactElement {
  const colors = useColors();
  const isStacked = useIsLargeText();
  if (line.kind === 'heading') {
    return <Heading style={styles.heading}>{line.text}</Heading>;
  }
  return (
    <View accessible style={[styles.line, !isStacked && styles.columns, { borderColor: colors.border }]}>
      {line.kind === 'row' && (
        <Caption variant="captionBold" style={!isStacked && styles.label}>
          {line.label}
        </Caption>
      )}
      <VStack gap="xs" style={styles.text}>
        <Text>{line.text}</Text>
        {isChanged && (
          <HStack>
            <Badge tone="warning" label="Changed" />
          </HStack>
        )}
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: SPACING.screen, paddingTop: SPACING.screen, paddingBottom: SPACING.sm },
  line: { marginHorizontal: SPACING.screen, paddingVertical: SPACING.sm, borderTopWidth: 1 },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
  label: { minWidth: 84, maxWidth: '35%', lineHeight: TEXT_VARIANTS.body.lineHeight },
});

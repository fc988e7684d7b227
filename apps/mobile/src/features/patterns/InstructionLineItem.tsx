import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../ui/Badge';
import { HStack, VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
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
  if (line.kind === 'heading') {
    return <Heading style={styles.heading}>{line.text}</Heading>;
  }
  return (
    <HStack accessible gap="sm" align="flex-start" style={[styles.line, { borderColor: colors.border }]}>
      {line.kind === 'row' && (
        <Text variant="captionBold" color="textSecondary" style={styles.label}>
          {line.label}
        </Text>
      )}
      <VStack flex={1} gap="xs">
        <Text>{line.text}</Text>
        {isChanged && (
          <HStack>
            <Badge tone="warning" label="Changed" />
          </HStack>
        )}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: SPACING.screen, paddingTop: SPACING.screen, paddingBottom: SPACING.sm },
  line: { marginHorizontal: SPACING.screen, paddingVertical: SPACING.sm, borderTopWidth: 1 },
  label: { minWidth: 84, maxWidth: '35%', lineHeight: TEXT_VARIANTS.body.lineHeight },
});

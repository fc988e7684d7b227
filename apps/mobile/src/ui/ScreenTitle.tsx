import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HStack, VStack } from './Stack';
import { Heading, Text } from './Text';
import { MIN_TARGET_SIZE } from './theme';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** Moves under the title where large text leaves it too little width. */
  action?: ReactNode;
}

/** The large title at the top of a screen's content. */
export function ScreenTitle({ title, subtitle, action }: ScreenTitleProps): ReactElement {
  return (
    <VStack gap="none">
      <HStack gap="none" wrap style={styles.row}>
        <Heading variant="title" style={styles.title}>
          {title}
        </Heading>
        {action}
      </HStack>
      {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
    </VStack>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TARGET_SIZE }, title: { flexGrow: 1, flexBasis: '45%' } });

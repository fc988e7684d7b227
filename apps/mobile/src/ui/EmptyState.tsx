import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle } from './Icon';
import { VStack } from './Stack';
import { Heading, Text } from './Text';
import { SPACING } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <VStack gap="xl" justify="center" style={styles.container}>
      <VStack align="center">
        <IconCircle icon={icon} size={80} />
        <Heading align="center">{title}</Heading>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </VStack>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
});

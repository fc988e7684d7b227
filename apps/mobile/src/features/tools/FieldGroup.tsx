import type { ReactElement, ReactNode } from 'react';

import { HStack, VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';

export function FieldGroup({
  title,
  hint,
  children,
}: {
  title?: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <VStack gap="sm">
      {title !== undefined && <Heading>{title}</Heading>}
      <HStack align="flex-start" wrap>
        {children}
      </HStack>
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </VStack>
  );
}

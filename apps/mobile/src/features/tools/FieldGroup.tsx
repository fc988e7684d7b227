import type { ReactElement, ReactNode } from 'react';

import { HStack, VStack } from '../../ui/Stack';
import { Caption, Heading } from '../../ui/Text';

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
      {hint !== undefined && <Caption>{hint}</Caption>}
    </VStack>
  );
}

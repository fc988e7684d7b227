import type { ReactElement, ReactNode } from 'react';

import { VStack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';

export function PatternTopic({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <VStack gap="sm">
      <Heading>{title}</Heading>
      {children}
    </VStack>
  );
}

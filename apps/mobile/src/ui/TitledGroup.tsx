import type { ReactElement, ReactNode } from 'react';

import { VStack } from './Stack';
import { Heading } from './Text';

export function TitledGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <VStack gap="sm">
      <Heading>{title}</Heading>
      {children}
    </VStack>
  );
}

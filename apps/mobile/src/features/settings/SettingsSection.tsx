import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { VStack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <VStack gap="sm">
      <Heading>{title}</Heading>
      <Card gap="lg">{children}</Card>
    </VStack>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { TitledGroup } from './TitledGroup';

export function TitledCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <TitledGroup title={title}>
      <Card gap="lg">{children}</Card>
    </TitledGroup>
  );
}

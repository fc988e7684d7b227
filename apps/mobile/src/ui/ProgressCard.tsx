import type { ReactElement } from 'react';

import { Card } from './Card';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function ProgressCard({ message }: { message: string }): ReactElement {
  return (
    <Card accessible aria-busy aria-live="polite" align="center">
      <Spinner />
      <Text align="center">{message}</Text>
    </Card>
  );
}

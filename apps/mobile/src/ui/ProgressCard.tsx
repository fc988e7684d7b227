import type { ReactElement } from 'react';

import { Card } from './Card';
import { LiveText } from './LiveText';
import { Spinner } from './Spinner';

export function ProgressCard({ message }: { message: string }): ReactElement {
  return (
    <Card accessible aria-busy align="center">
      <Spinner />
      <LiveText announcesOnMount align="center">
        {message}
      </LiveText>
    </Card>
  );
}

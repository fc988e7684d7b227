import type { ReactElement } from 'react';

import { LiveText } from './LiveText';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <LiveText announcesOnMount role="alert" variant="captionBold" color="error">
      {message}
    </LiveText>
  );
}

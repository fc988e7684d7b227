import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import type { Cursor } from './position/cursor';
import { formatPositionLabel } from './position/positionLabels';
import { useJump } from './useJump';

export function JumpButton({
  projectId,
  destination,
}: {
  projectId: string;
  destination: Cursor;
}): ReactElement | null {
  const jumpTo = useJump(projectId);
  return (
    jumpTo && (
      <Button
        label="Return here"
        accessibilityLabel={`Return here: ${formatPositionLabel(destination)}`}
        variant="text"
        onPress={() => jumpTo(destination)}
      />
    )
  );
}

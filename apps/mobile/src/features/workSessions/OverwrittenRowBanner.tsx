import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import { Banner } from '../tracker/Banner';
import type { Cursor } from '../tracker/position/cursor';
import { formatRowName } from '../tracker/position/positionLabels';
import { findOverwrittenCursor } from './findOverwrittenCursor';

interface OverwrittenRowBannerProps {
  projectId: string;
  cursor: Cursor;
  onJump: (destination: Cursor) => void;
}

/** Offers the row that another device has moved back from, until the next move on this device. */
export function OverwrittenRowBanner({ projectId, cursor, onJump }: OverwrittenRowBannerProps): ReactElement | null {
  const overwrittenCursor = findOverwrittenCursor(useStores(), projectId, cursor);
  return (
    overwrittenCursor && (
      <Banner
        icon={Clock}
        tone="warning"
        text={`Another device moved you back from ${formatRowName(overwrittenCursor)}`}
        actionLabel="Return"
        onPress={() => onJump(overwrittenCursor)}
      />
    )
  );
}

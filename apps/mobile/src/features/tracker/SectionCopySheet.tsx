import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '../../ui/Badge';
import { ListItem } from '../../ui/ListItem';
import { Sheet } from '../../ui/Sheet';
import { type Cursor, isComplete } from './position/cursor';
import { formatRowLabel } from './position/positionLabels';

interface SectionCopySheetProps {
  cursors: readonly Cursor[];
  currentCursor: Cursor;
  onSelect: (cursor: Cursor) => void;
  onClose: () => void;
}

/** Lists every piece with its position, to work them in any order. */
export function SectionCopySheet({ cursors, currentCursor, onSelect, onClose }: SectionCopySheetProps): ReactElement {
  return (
    <Sheet title="Pieces" onClose={onClose}>
      {cursors.map((cursor, index) => (
        <ListItem
          key={index}
          title={cursor.sequence?.name ?? ''}
          {...getProgressProps(cursor)}
          trailing={cursor === currentCursor ? <Badge label="Current" tone="primary" /> : undefined}
          onPress={() => {
            onClose();
            onSelect(cursor);
          }}
        />
      ))}
    </Sheet>
  );
}

function getProgressProps(cursor: Cursor): Pick<ComponentProps<typeof ListItem>, 'description' | 'icon' | 'tone'> {
  if (isComplete(cursor)) {
    return { description: 'Done', icon: Check, tone: 'success' };
  }
  if (cursor.workedRowIndex === 0 && cursor.stepIndex === 0 && cursor.stitchIndex === 0) {
    return { description: 'Not started', icon: CircleDashed, tone: 'neutral' };
  }
  return { description: formatRowLabel(cursor), icon: Play, tone: 'primary' };
}

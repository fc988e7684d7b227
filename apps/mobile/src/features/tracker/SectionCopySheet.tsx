import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Play from 'lucide-react-native/icons/play';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ListItem } from '../../ui/ListItem';
import { Sheet } from '../../ui/Sheet';
import { type Cursor, isAtStart, isComplete } from './position/cursor';
import { formatRowLabel } from './position/positionLabels';
import { collapseCopies } from './position/projectProgress';

interface SectionCopySheetProps {
  cursors: readonly Cursor[];
  currentCursor: Cursor;
  onSelect: (cursor: Cursor) => void;
  onClose: () => void;
}

/** Lists every section copy with its position, to work them in any order. */
export function SectionCopySheet({ cursors, currentCursor, onSelect, onClose }: SectionCopySheetProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const listedCursors = isExpanded ? cursors : collapseCopies(cursors, currentCursor);
  return (
    <Sheet title="Pieces" onClose={onClose}>
      {listedCursors.map((cursor, index) => (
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
      {listedCursors.length < cursors.length && (
        <Button label={`Show all ${cursors.length} pieces`} variant="text" onPress={() => setIsExpanded(true)} />
      )}
    </Sheet>
  );
}

function getProgressProps(cursor: Cursor): Pick<ComponentProps<typeof ListItem>, 'description' | 'icon' | 'tone'> {
  if (isComplete(cursor)) {
    return { description: 'Done', icon: Check, tone: 'success' };
  }
  if (isAtStart(cursor)) {
    return { description: 'Not started', icon: CircleDashed, tone: 'neutral' };
  }
  return { description: formatRowLabel(cursor), icon: Play, tone: 'primary' };
}

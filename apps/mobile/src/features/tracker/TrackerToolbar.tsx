import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { memo, type ReactElement, useState } from 'react';

import { HStack } from '../../ui/Stack';
import { ToolbarButton } from '../../ui/ToolbarButton';
import type { AnnotationKind } from '../annotations/annotations';
import { ANNOTATION_KINDS, ANNOTATION_STYLES } from '../annotations/annotationStyles';
import { NewAnnotationSheet } from '../annotations/NewAnnotationSheet';
import { createCursor, type Cursor } from './position/cursor';
import type { RowSequence } from './position/RowSequence';
import { usePositionStore } from './usePositionStore';
import { MAX_FONT_SCALE } from './useTrackerLayout';

const BUTTON_PROPS = { color: 'textSecondary', maxFontScale: MAX_FONT_SCALE } as const;

interface TrackerToolbarProps {
  projectId: string;
  sequence: RowSequence | null;
}

export const TrackerToolbar = memo(function TrackerToolbar({ projectId, sequence }: TrackerToolbarProps): ReactElement {
  const positionStore = usePositionStore(projectId);
  const navigation = useNavigation();
  // The draft keeps its cursor, since another device can move the position while the user types.
  const [draft, setDraft] = useState<{ kind: AnnotationKind; cursor: Cursor } | null>(null);
  return (
    <HStack gap="none">
      {ANNOTATION_KINDS.map((kind) => {
        const { name, icon } = ANNOTATION_STYLES[kind];
        return (
          <ToolbarButton
            key={kind}
            icon={icon}
            label={name}
            {...BUTTON_PROPS}
            onPress={() => setDraft({ kind, cursor: positionStore.reloadCursor(createCursor(sequence)) })}
          />
        );
      })}
      <ToolbarButton
        icon={Camera}
        label="Photo"
        {...BUTTON_PROPS}
        onPress={() => navigation.navigate('ProgressPhotos', { projectId })}
      />
      {draft && <NewAnnotationSheet projectId={projectId} {...draft} onClose={() => setDraft(null)} />}
    </HStack>
  );
});

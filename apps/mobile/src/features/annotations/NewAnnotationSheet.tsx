import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { getTimestamp } from '../../services/Clock';
import { Button } from '../../ui/Button';
import type { Cursor } from '../tracker/position/cursor';
import { formatRowName } from '../tracker/position/positionLabels';
import { type AnnotationKind, createAnnotation } from './annotations';
import { ANNOTATION_STYLES } from './annotationStyles';
import { TextEntrySheet } from './TextEntrySheet';

interface NewAnnotationSheetProps {
  projectId: string;
  kind: AnnotationKind;
  cursor: Cursor;
  onClose: () => void;
}

export function NewAnnotationSheet({ projectId, kind, cursor, onClose }: NewAnnotationSheetProps): ReactElement {
  const navigation = useNavigation();
  const { clock, toasts } = useServices();
  const { recordStore } = useStores();
  const hasOthers = useRecords(kind, projectId).length > 0;
  const { name, form } = ANNOTATION_STYLES[kind];

  function saveAnnotation(text: string): void {
    createAnnotation(recordStore, { kind, cursor, text, projectId, createdAt: getTimestamp(clock) });
    // A note or a flag appears on the tracker, which confirms it.
    if (kind === 'checkpoint') {
      toasts.showSuccess('Checkpoint saved');
    }
  }

  function openList(): void {
    onClose();
    navigation.navigate('Annotations', { projectId });
  }

  return (
    <TextEntrySheet title={`${name} in ${formatRowName(cursor)}`} form={form} onSave={saveAnnotation} onClose={onClose}>
      {hasOthers && <Button label={`See all ${form.noun}s`} variant="text" onPress={openList} />}
    </TextEntrySheet>
  );
}

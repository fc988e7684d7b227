import type { ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import { type Annotation, getAnnotationText, updateAnnotationText } from './annotations';
import { ANNOTATION_STYLES } from './annotationStyles';
import { ResolveFlagButton } from './ResolveFlagButton';
import { TextEntrySheet } from './TextEntrySheet';

interface EditAnnotationSheetProps {
  annotation: Annotation;
  onClose: () => void;
}

export function EditAnnotationSheet({ annotation, onClose }: EditAnnotationSheetProps): ReactElement {
  const { recordStore } = useStores();
  const { name, form } = ANNOTATION_STYLES[annotation.kind];
  return (
    <TextEntrySheet
      title={name}
      form={form}
      initialText={getAnnotationText(annotation)}
      onSave={(text) => updateAnnotationText(recordStore, annotation, text)}
      onDelete={() => recordStore.deleteRecord(annotation.kind, annotation.id)}
      onClose={onClose}
    >
      {annotation.kind === 'mistakeFlag' && <ResolveFlagButton flag={annotation} onChange={onClose} />}
    </TextEntrySheet>
  );
}

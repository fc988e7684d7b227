import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactElement, useState } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { sortNewestFirst } from '../../storage/sortByTime';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { HStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { JumpButton } from '../tracker/JumpButton';
import type { Cursor } from '../tracker/position/cursor';
import { formatPositionLabel } from '../tracker/position/positionLabels';
import { useProjectProgress } from '../tracker/useProjectProgress';
import { type Annotation, getAnnotationText, locateAnnotation } from './annotations';
import { ANNOTATION_STYLES } from './annotationStyles';
import { EditAnnotationSheet } from './EditAnnotationSheet';
import { ResolveFlagButton } from './ResolveFlagButton';

const PAGE_SIZE = 20;

export function AnnotationsScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { projectId } = route.params;
  const { cursors } = useProjectProgress(projectId);
  const [editedAnnotation, setEditedAnnotation] = useState<Annotation | null>(null);
  const annotations = sortNewestFirst(
    [
      ...useRecords('rowNote', projectId),
      ...useRecords('mistakeFlag', projectId),
      ...useRecords('checkpoint', projectId),
    ],
    ({ data }) => Date.parse(data.createdAt),
  );
  return (
    <Screen>
      {annotations.length === 0 && (
        <EmptyState
          icon={StickyNote}
          title="Nothing here yet"
          message="Use Note, Mistake or Checkpoint under the counter. Everything you add is listed here."
        />
      )}
      <PagedList
        items={annotations}
        pageSize={PAGE_SIZE}
        renderItem={(annotation) => (
          <AnnotationCard
            key={annotation.id}
            annotation={annotation}
            cursor={locateAnnotation(cursors, annotation)}
            onEdit={() => setEditedAnnotation(annotation)}
          />
        )}
      />
      {editedAnnotation && (
        <EditAnnotationSheet annotation={editedAnnotation} onClose={() => setEditedAnnotation(null)} />
      )}
    </Screen>
  );
}

interface AnnotationCardProps {
  annotation: Annotation;
  cursor: Cursor | undefined;
  onEdit: () => void;
}

function AnnotationCard({ annotation, cursor, onEdit }: AnnotationCardProps): ReactElement {
  const { name, icon, tone, form } = ANNOTATION_STYLES[annotation.kind];
  const text = getAnnotationText(annotation);
  const isResolved = annotation.kind === 'mistakeFlag' && annotation.data.resolved;
  return (
    <Card gap="sm">
      <HStack gap="sm" wrap>
        {isResolved ? (
          <Badge label="Fixed" icon={Check} tone="success" />
        ) : (
          <Badge label={name} icon={icon} tone={tone} />
        )}
        <Caption>{cursor ? formatPositionLabel(cursor) : 'In a piece that was removed'}</Caption>
      </HStack>
      {text !== '' && <Text>{text}</Text>}
      <HStack gap="xs" justify="flex-end" wrap>
        <Button label="Edit" accessibilityLabel={`Edit ${form.noun}`} variant="text" onPress={onEdit} />
        {annotation.kind === 'mistakeFlag' && <ResolveFlagButton flag={annotation} />}
        {cursor && <JumpButton projectId={annotation.data.projectId} destination={cursor} />}
      </HStack>
    </Card>
  );
}

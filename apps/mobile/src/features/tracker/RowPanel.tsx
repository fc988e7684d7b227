import { memo, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../ui/theme';
import { type Annotation, getAnnotationText } from '../annotations/annotations';
import { ANNOTATION_STYLES } from '../annotations/annotationStyles';
import { EditAnnotationSheet } from '../annotations/EditAnnotationSheet';
import { CounterCard } from '../counters/CounterCard';
import { useCounters } from '../counters/useCounters';
import { Banner } from './Banner';
import { useTrackerLayout } from './useTrackerLayout';

interface RowPanelProps {
  projectId: string;
  annotations: readonly Annotation[];
}

/** The current row's notes and flags, and the project's extra counters where the height allows. */
export const RowPanel = memo(function RowPanel({ projectId, annotations }: RowPanelProps): ReactElement {
  const counters = useCounters(projectId);
  const { isCompact } = useTrackerLayout();
  const [editedAnnotation, setEditedAnnotation] = useState<Annotation | null>(null);
  return (
    <>
      <ScrollView
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {annotations.map((annotation) => {
          const { name, icon, tone } = ANNOTATION_STYLES[annotation.kind];
          const text = getAnnotationText(annotation) || name;
          return (
            <Banner
              key={annotation.id}
              icon={icon}
              tone={tone}
              text={text}
              accessibilityHint={`Opens this ${name.toLowerCase()}`}
              onPress={() => setEditedAnnotation(annotation)}
            />
          );
        })}
        {!isCompact && counters.map((counter) => <CounterCard key={counter.id} counter={counter} />)}
      </ScrollView>
      {editedAnnotation && (
        <EditAnnotationSheet annotation={editedAnnotation} onClose={() => setEditedAnnotation(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ scroll: { flexGrow: 0, flexShrink: 1 }, content: { gap: SPACING.xs } });

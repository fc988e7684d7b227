import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../ui/theme';
import { type Annotation, getAnnotationText } from '../annotations/annotations';
import { ANNOTATION_STYLES } from '../annotations/annotationStyles';
import { EditAnnotationSheet } from '../annotations/EditAnnotationSheet';
import type { RowAnnotation } from '../annotations/useRowAnnotations';
import { Banner } from './Banner';
import { type Cursor, getAnchorRowIndex } from './position/cursor';

interface RowPanelProps {
  cursor: Cursor;
  rowAnnotations: readonly RowAnnotation[];
}

/** What the user has attached to the current row. */
export function RowPanel({ cursor, rowAnnotations }: RowPanelProps): ReactElement {
  const [editedAnnotation, setEditedAnnotation] = useState<Annotation | null>(null);
  const currentAnnotations = rowAnnotations.filter(
    ({ workedRowIndex }) => workedRowIndex === getAnchorRowIndex(cursor),
  );
  return (
    <>
      {currentAnnotations.length > 0 && (
        <ScrollView persistentScrollbar style={styles.scroll} contentContainerStyle={styles.content}>
          {currentAnnotations.map(({ annotation }) => {
            const { name, icon, tone } = ANNOTATION_STYLES[annotation.kind];
            const text = getAnnotationText(annotation) || name;
            return (
              <Banner
                key={annotation.id}
                icon={icon}
                tone={tone}
                text={text}
                onPress={() => setEditedAnnotation(annotation)}
              />
            );
          })}
        </ScrollView>
      )}
      {editedAnnotation && (
        <EditAnnotationSheet annotation={editedAnnotation} onClose={() => setEditedAnnotation(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0, flexShrink: 1 }, content: { gap: SPACING.xs } });

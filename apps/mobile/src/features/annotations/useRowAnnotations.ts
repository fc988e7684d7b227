import { useMemo } from 'react';

import { useRecords } from '../../hooks/useRecords';
import type { ChartMark } from '../chart/ChartCanvas';
import { createCursor } from '../tracker/position/cursor';
import type { RowSequence } from '../tracker/position/RowSequence';
import { type Annotation, locateAnnotation } from './annotations';

export interface RowAnnotation extends ChartMark {
  annotation: Annotation;
}

/** Returns the notes and unresolved flags of one piece. A tap does not change the result. */
export function useRowAnnotations(projectId: string, sequence: RowSequence | null): RowAnnotation[] {
  const notes = useRecords('rowNote', projectId);
  const flags = useRecords('mistakeFlag', projectId);
  return useMemo(() => {
    const annotations = [...notes, ...flags.filter(({ data }) => !data.resolved)];
    return annotations.flatMap((annotation) => {
      const cursor = locateAnnotation([createCursor(sequence)], annotation);
      const kind = annotation.kind === 'rowNote' ? 'note' : 'flag';
      return cursor ? { workedRowIndex: cursor.workedRowIndex, kind, annotation } : [];
    });
  }, [notes, flags, sequence]);
}

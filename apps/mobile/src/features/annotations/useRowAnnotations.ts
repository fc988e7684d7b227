import { useMemo } from 'react';

import { useRecords } from '../../hooks/useRecords';
import type { ChartMark } from '../chart/ChartCanvas';
import { createCursor } from '../tracker/position/cursor';
import type { RowSequence } from '../tracker/position/RowSequence';
import { type Annotation, locateAnnotation } from './annotations';

interface RowAnnotations {
  /** For the whole section copy. A tap does not change this array. */
  marks: ChartMark[];
  /** Those of the row `workedRowIndex`. */
  annotations: Annotation[];
}

/** Locates the notes and the unresolved flags of one section copy. */
export function useRowAnnotations(
  projectId: string,
  sequence: RowSequence | null,
  workedRowIndex: number,
): RowAnnotations {
  const notes = useRecords('rowNote', projectId);
  const flags = useRecords('mistakeFlag', projectId);
  const marks = useMemo(() => {
    const unresolvedFlags = flags.filter(({ data }) => !data.resolved);
    return [...notes, ...unresolvedFlags].flatMap((annotation) => {
      const cursor = locateAnnotation([createCursor(sequence)], annotation);
      const kind: ChartMark['kind'] = annotation.kind === 'rowNote' ? 'note' : 'flag';
      // A row after a repeat that has not ended resolves to another sequence.
      return cursor?.sequence === sequence ? { workedRowIndex: cursor.workedRowIndex, kind, annotation } : [];
    });
  }, [notes, flags, sequence]);
  const annotations = useMemo(
    () => marks.filter((mark) => mark.workedRowIndex === workedRowIndex).map((mark) => mark.annotation),
    [marks, workedRowIndex],
  );
  return { marks, annotations };
}

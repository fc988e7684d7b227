import type { TypedRecord } from '@crochet/contracts';

import type { RecordStore } from '../../storage/RecordStore';
import { createCursor, type Cursor, getPosition, getRowAnchor, resolvePosition } from '../tracker/position/cursor';
import { findCursor } from '../tracker/position/projectProgress';

/** Something that the user attaches to a row. */
export type Annotation = TypedRecord<'rowNote'> | TypedRecord<'mistakeFlag'> | TypedRecord<'checkpoint'>;
export type AnnotationKind = Annotation['kind'];

interface NewAnnotation {
  kind: AnnotationKind;
  cursor: Cursor;
  text: string;
  projectId: string;
  createdAt: string;
}

export function createAnnotation(
  recordStore: RecordStore,
  { kind, cursor, text, ...fields }: NewAnnotation,
): Annotation {
  switch (kind) {
    case 'rowNote':
      return recordStore.createRecord(kind, { ...getRowAnchor(cursor), ...fields, text });
    case 'mistakeFlag':
      return recordStore.createRecord(kind, { ...getRowAnchor(cursor), ...fields, note: text, resolved: false });
    case 'checkpoint':
      return recordStore.createRecord(kind, { ...getPosition(cursor), ...fields, label: text });
  }
}

export function getAnnotationText({ kind, data }: Annotation): string {
  switch (kind) {
    case 'rowNote':
      return data.text;
    case 'mistakeFlag':
      return data.note;
    case 'checkpoint':
      return data.label;
  }
}

/** Restores an annotation that another device deleted while the user was typing. */
export function updateAnnotationText(recordStore: RecordStore, { kind, id }: Annotation, text: string): void {
  const changesByKind = { rowNote: { text }, mistakeFlag: { note: text }, checkpoint: { label: text } };
  recordStore.restoreRecord(kind, id);
  recordStore.updateRecord(kind, id, changesByKind[kind]);
}

/**
 * Returns the exact position of a checkpoint, or the start of the row of a note or flag.
 * Returns `undefined` if none of `cursors` is in its section copy.
 */
export function locateAnnotation(cursors: readonly Cursor[], { kind, data }: Annotation): Cursor | undefined {
  const cursor = findCursor(cursors, data);
  if (!cursor) {
    return undefined;
  }
  const position = kind === 'checkpoint' ? data : { ...getPosition(createCursor(cursor.sequence)), ...data };
  return resolvePosition(cursor.sequence?.pattern ?? null, position);
}

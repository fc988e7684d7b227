import {
  parseRecordData,
  RECORD_DEFINITIONS,
  type RecordData,
  type RecordDefinition,
  recordEnvelopeSchema,
  type RecordKind,
  type TypedRecord,
  getSchemaVersion,
} from '@crochet/contracts';
import { z } from 'zod';

/** A record is in the sync queue while `localRevision` exceeds `acknowledgedRevision`. */
export interface StoredRecord<Kind extends RecordKind = RecordKind> extends TypedRecord<Kind> {
  localRevision: number;
  acknowledgedRevision: number;
}

const storedEnvelopeSchema = recordEnvelopeSchema.extend({
  localRevision: z.int().nonnegative(),
  acknowledgedRevision: z.int().nonnegative(),
});

/** Parses, migrates and validates a storage value. Throws if it is invalid. */
export function parseStoredRecord<Kind extends RecordKind>(kind: Kind, value: string): StoredRecord<Kind> {
  const definition = RECORD_DEFINITIONS[kind];
  const envelope = storedEnvelopeSchema.parse(JSON.parse(value));
  const data = parseRecordData(definition, envelope) as RecordData<Kind>;
  return { ...envelope, kind, schemaVersion: getSchemaVersion(definition), data };
}

/** Returns an empty string for a top-level record. */
export function getParentId({ kind, data }: { kind: RecordKind; data: Record<string, unknown> }): string {
  const { parentField }: RecordDefinition = RECORD_DEFINITIONS[kind];
  return parentField === undefined ? '' : String(data[parentField]);
}

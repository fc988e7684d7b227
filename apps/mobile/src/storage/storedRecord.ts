import {
  findDefinition,
  getSchemaVersion,
  parseRecordData,
  RECORD_DEFINITIONS,
  type RecordData,
  type RecordEnvelope,
  recordEnvelopeSchema,
  type RecordKind,
  RESTORE_PERIOD_DAYS,
} from '@crochet/contracts';
import { z } from 'zod';

const MS_PER_DAY = 86_400_000;

const recordVersionSchema = recordEnvelopeSchema.pick({ updatedAt: true, deviceId: true });
export type RecordVersion = z.infer<typeof recordVersionSchema>;

export const storedEnvelopeSchema = recordEnvelopeSchema.extend({
  localRevision: z.int().nonnegative(),
  acknowledgedRevision: z.int().nonnegative(),
  /** The latest version on the server that this device has seen. */
  serverVersion: recordVersionSchema.nullable().default(null),
});
export type StoredEnvelope = z.infer<typeof storedEnvelopeSchema>;

export interface StoredRecord<Kind extends RecordKind = RecordKind> extends StoredEnvelope {
  kind: Kind;
  data: RecordData<Kind>;
}

export function isUnsent({ localRevision, acknowledgedRevision }: StoredEnvelope): boolean {
  return localRevision > acknowledgedRevision;
}

export function isPastRestorePeriod({ deletedAt }: RecordEnvelope, time: number): boolean {
  return deletedAt !== null && time - Date.parse(deletedAt) > RESTORE_PERIOD_DAYS * MS_PER_DAY;
}

/** Removes the fields that stay on the device. */
export function toEnvelope({
  localRevision,
  acknowledgedRevision,
  serverVersion,
  ...envelope
}: StoredEnvelope): RecordEnvelope {
  return envelope;
}

export function hasLaterSchemaVersion({ kind, schemaVersion }: RecordEnvelope): boolean {
  const definition = findDefinition(kind);
  return definition !== undefined && schemaVersion > getSchemaVersion(definition);
}

export function hasSameData(first: RecordEnvelope, second: RecordEnvelope): boolean {
  return first.schemaVersion === second.schemaVersion && JSON.stringify(first.data) === JSON.stringify(second.data);
}

/** Migrates and validates the data of `envelope`. Throws if it is invalid. */
export function parseStoredRecord<Kind extends RecordKind>(kind: Kind, envelope: StoredEnvelope): StoredRecord<Kind> {
  const definition = RECORD_DEFINITIONS[kind];
  const data = parseRecordData(definition, envelope) as RecordData<Kind>;
  return { ...envelope, kind, schemaVersion: getSchemaVersion(definition), data };
}

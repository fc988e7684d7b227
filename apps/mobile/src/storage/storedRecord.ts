import {
  getSchemaVersion,
  parseRecordData,
  RECORD_DEFINITIONS,
  type RecordData,
  type RecordDefinition,
  type RecordEnvelope,
  recordEnvelopeSchema,
  type RecordKind,
} from '@crochet/contracts';
import { z } from 'zod';

export const RESTORE_PERIOD_DAYS = 30;
const MS_PER_DAY = 86_400_000;

const DEFINITIONS_BY_KIND = new Map<string, RecordDefinition>(Object.entries(RECORD_DEFINITIONS));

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

/** Returns `undefined` for a kind that a later release of the app added. */
export function findDefinition(kind: string): RecordDefinition | undefined {
  return DEFINITIONS_BY_KIND.get(kind);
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

/** Returns the fields of unvalidated data. */
export function getDataFields({ data }: Pick<RecordEnvelope, 'data'>): Record<string, unknown> {
  return typeof data === 'object' && data !== null ? (data as Record<string, unknown>) : {};
}

/** Returns an empty string for a top-level record and for an unknown kind. */
export function getParentId(envelope: RecordEnvelope): string {
  return readIdField(envelope, findDefinition(envelope.kind)?.parentField) ?? '';
}

export function getPhotoKey(envelope: RecordEnvelope): string | undefined {
  return readIdField(envelope, findDefinition(envelope.kind)?.photoField);
}

function readIdField({ data }: RecordEnvelope, path: string | undefined): string | undefined {
  const value = path?.split('.').reduce((parent, field) => getDataFields({ data: parent })[field], data);
  return value === undefined ? undefined : recordEnvelopeSchema.shape.id.safeParse(value).data;
}

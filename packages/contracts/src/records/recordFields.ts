import { type RecordEnvelope, recordEnvelopeSchema } from './envelope';
import { RECORD_DEFINITIONS } from './kinds';
import type { RecordDefinition } from './parseRecordData';

type UnvalidatedRecord = Pick<RecordEnvelope, 'kind' | 'data'>;

const DEFINITIONS_BY_KIND = new Map<string, RecordDefinition>(Object.entries(RECORD_DEFINITIONS));

/** Returns `undefined` for a kind that a later release of the app added. */
export function findDefinition(kind: string): RecordDefinition | undefined {
  return DEFINITIONS_BY_KIND.get(kind);
}

/** Returns the fields of unvalidated data. */
export function getDataFields({ data }: Pick<RecordEnvelope, 'data'>): Record<string, unknown> {
  return typeof data === 'object' && data !== null ? (data as Record<string, unknown>) : {};
}

/** Returns an empty string for a top-level record and for an unknown kind. */
export function getParentId(record: UnvalidatedRecord): string {
  return readIdField(record, findDefinition(record.kind)?.parentField) ?? '';
}

export function getPhotoKey(record: UnvalidatedRecord): string | undefined {
  return readIdField(record, findDefinition(record.kind)?.photoField);
}

/** Returns the data without the user's content: only the parent's id and the photo's key, at their usual paths. */
export function selectReferences(record: UnvalidatedRecord): object {
  const { parentField, photoField } = findDefinition(record.kind) ?? {};
  const references = {};
  for (const path of [parentField, photoField]) {
    const id = readIdField(record, path);
    if (path !== undefined && id !== undefined) {
      Object.assign(references, nestValue(path, id));
    }
  }
  return references;
}

function readIdField({ data }: UnvalidatedRecord, path: string | undefined): string | undefined {
  const value = path?.split('.').reduce((parent, field) => getDataFields({ data: parent })[field], data);
  return value === undefined ? undefined : recordEnvelopeSchema.shape.id.safeParse(value).data;
}

/** Returns `{ pattern: { imageKey: value } }` for the path "pattern.imageKey". */
function nestValue(path: string, value: unknown): unknown {
  return path.split('.').reduceRight((nested, field) => ({ [field]: nested }), value);
}

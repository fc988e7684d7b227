import { hash } from 'node:crypto';

import { getParentId, MAX_RECORD_BYTES, type PushResult, recordEnvelopeSchema } from '@crochet/contracts';
import { z } from 'zod';

import { isWithinDepth, MAX_JSON_DEPTH } from '../../isWithinDepth';
import type { RecordsTable } from './tables';

/** An `updatedAt` further ahead of the server's clock than this is clamped. */
const CLOCK_SKEW_TOLERANCE_MS = 2000;
const PRINTABLE_ASCII = /^[ -~]*$/;

const timestampSchema = recordEnvelopeSchema.shape.updatedAt
  .transform((timestamp) => new Date(timestamp))
  .refine((date) => date.getUTCFullYear() >= 1, 'year must be >= 1');

const deviceIdSchema = recordEnvelopeSchema.shape.deviceId.regex(PRINTABLE_ASCII);

/** Also excludes the values that PostgreSQL rejects, since one of them would fail the whole batch. */
const storableRecordSchema = recordEnvelopeSchema.extend({
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  deviceId: deviceIdSchema,
  serverVersion: z.object({ updatedAt: timestampSchema, deviceId: deviceIdSchema }).nullish(),
  data: z
    .unknown()
    .refine((data) => data !== undefined, 'data is required')
    .refine((data) => isWithinDepth(data, MAX_JSON_DEPTH), `depth must be <= ${MAX_JSON_DEPTH}`),
});

/** One element of the `writes` parameter of `push_records`. */
export interface Write extends Omit<RecordsTable, 'owner_id' | 'revision' | 'received_at' | 'is_cleared'> {
  write_hash: string;
  is_in_future: boolean;
  /** The latest stored version that the client has seen. Without it, the write is unconditional. */
  seen_updated_at?: Date | '-infinity';
  seen_device_id?: string;
}

type Rejection = Extract<PushResult, { status: 'rejected' }>;

export function prepareWrite(candidate: { id: string }, now: Date): { status: 'valid'; write: Write } | Rejection {
  const { id } = candidate;
  const { data: parsed, error } = storableRecordSchema.safeParse(candidate);
  if (error) {
    return { status: 'rejected', id, code: 'invalid_record', message: z.prettifyError(error) };
  }
  const { serverVersion, ...record } = parsed;
  const data = JSON.stringify(record.data);
  const byteCount = Buffer.byteLength(data);
  if (byteCount > MAX_RECORD_BYTES) {
    const message = `data must be <= ${MAX_RECORD_BYTES} bytes, received ${byteCount}`;
    return { status: 'rejected', id, code: 'record_too_large', message };
  }
  return {
    status: 'valid',
    write: {
      id,
      kind: record.kind,
      schema_version: record.schemaVersion,
      data,
      updated_at: record.updatedAt,
      device_id: record.deviceId,
      deleted_at: record.deletedAt,
      parent_id: getParentId(record) || null,
      write_hash: hash('sha256', JSON.stringify(record), 'base64'),
      is_in_future: record.updatedAt.getTime() > now.getTime() + CLOCK_SKEW_TOLERANCE_MS,
      seen_updated_at: serverVersion === null ? '-infinity' : serverVersion?.updatedAt,
      seen_device_id: serverVersion?.deviceId,
    },
  };
}

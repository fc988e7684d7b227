import { z } from 'zod';

import { recordEnvelopeSchema } from '../records/envelope';
import type { Endpoint } from './Endpoint';

export const MAX_PUSH_RECORD_COUNT = 500;
/** The size of a request body. */
export const MAX_PUSH_BYTES = 5 * 1024 * 1024;
/** The size of a record's `data` as UTF-8 JSON. */
export const MAX_RECORD_BYTES = 1024 * 1024;
export const MAX_PULL_WAIT_SECONDS = 25;

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({
    /** `unchanged` means that the write is a replay, lost to a later one, or had an outdated `serverVersion`. */
    status: z.enum(['stored', 'unchanged']),
    id: z.string(),
    /** The server's version, for the client to adopt. Its `updatedAt` may have been clamped. */
    record: recordEnvelopeSchema,
  }),
  z.object({
    /** Sending the same version again gives the same result, unless quota has been freed. */
    status: z.literal('rejected'),
    id: z.string(),
    code: z.enum(['invalid_record', 'record_too_large', 'record_quota_exceeded']),
    message: z.string(),
  }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushRecordsEndpoint = {
  method: 'POST',
  url: '/sync/push',
  schema: {
    summary: 'Stores each record whose (updatedAt, deviceId) is greater than that of the stored version',
    /**
     * Each element is a RecordEnvelope. It is validated separately, so that an invalid one blocks no other. Its optional
     * `serverVersion` is the `{ updatedAt, deviceId }` of the latest stored version that the client has seen, or `null`
     * for none; a later stored version is then not overwritten.
     */
    body: z.object({ records: z.array(z.looseObject({ id: z.string() })).max(MAX_PUSH_RECORD_COUNT) }),
    /** Match results by `id`. Records past a response of MAX_PUSH_BYTES get no result and must be sent again. */
    response: { 200: z.object({ results: z.array(pushResultSchema) }) },
  },
} satisfies Endpoint;

const pullResponseSchema = z.object({
  records: z.array(recordEnvelopeSchema),
  /** The `cursor` of the next pull. */
  cursor: z.int(),
  hasMore: z.boolean(),
  /** If it differs from the request's, `records` starts from cursor 0 and the client must push all of its records. */
  syncEpoch: z.string(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const pullRecordsEndpoint = {
  method: 'GET',
  url: '/sync/pull',
  schema: {
    summary: 'Returns the records that changed after cursor. If there are none, waits at most waitSeconds for one',
    querystring: z.object({
      cursor: z.coerce.number<number>().int().nonnegative().default(0),
      syncEpoch: z.string().max(100).optional(),
      waitSeconds: z.coerce.number<number>().min(0).max(MAX_PULL_WAIT_SECONDS).default(0),
    }),
    response: { 200: pullResponseSchema },
  },
} satisfies Endpoint;

import { z } from 'zod';

/** The fields that every record has. The server stores `data` without interpreting it. */
export const recordEnvelopeSchema = z.object({
  id: z.uuid(),
  kind: z.string().regex(/^[a-zA-Z]{1,40}$/),
  schemaVersion: z.int32().positive(),
  /** Strictly increases with each write to the record, even when the device's clock moves back. */
  updatedAt: z.iso.datetime(),
  deviceId: z.string().min(1).max(64),
  /** Set on a tombstone, which keeps its `data` so that it can be restored. */
  deletedAt: z.iso.datetime().nullable(),
  data: z.unknown(),
});
export type RecordEnvelope = z.infer<typeof recordEnvelopeSchema>;

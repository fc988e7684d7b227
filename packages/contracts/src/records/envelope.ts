import { z } from 'zod';

export const RESTORE_PERIOD_DAYS = 30;
/** The `deviceId` of the tombstones that the server writes for the children of a project past its restore period. */
export const SERVER_DEVICE_ID = 'server';
const KIND_NAME = /^[a-zA-Z]{1,40}$/;

/** The fields that every record has. The server stores `data` without validating it. */
export const recordEnvelopeSchema = z.object({
  id: z.uuid(),
  kind: z.string().regex(KIND_NAME),
  schemaVersion: z.int32().positive(),
  /** Strictly increases with each write to the record, even when the device's clock moves back. */
  updatedAt: z.iso.datetime(),
  deviceId: z.string().min(1).max(64),
  /** Set on a tombstone, which keeps its `data` for RESTORE_PERIOD_DAYS. */
  deletedAt: z.iso.datetime().nullable(),
  data: z.unknown(),
});
export type RecordEnvelope = z.infer<typeof recordEnvelopeSchema>;

import { z } from 'zod';

import { positionSchema, rowAnchorSchema } from './project';

export const MAX_NOTE_LENGTH = 1_000;
export const MAX_CHECKPOINT_LABEL_LENGTH = 120;

const annotationFields = { projectId: z.uuid(), createdAt: z.iso.datetime() };

export const rowNoteSchema = rowAnchorSchema.extend({
  ...annotationFields,
  text: z.string().min(1).max(MAX_NOTE_LENGTH),
});

export const mistakeFlagSchema = rowAnchorSchema.extend({
  ...annotationFields,
  note: z.string().max(MAX_NOTE_LENGTH),
  resolved: z.boolean(),
});

export const checkpointSchema = positionSchema.extend({
  ...annotationFields,
  label: z.string().max(MAX_CHECKPOINT_LABEL_LENGTH),
});

export const progressPhotoSchema = z.object({
  projectId: z.uuid(),
  takenAt: z.iso.datetime(),
  storageKey: z.uuid(),
});

/** One period of work on one section copy and device. A project's sessions are its time spent and its position history. */
export const workSessionSchema = z.object({
  projectId: z.uuid(),
  startedAt: z.iso.datetime(),
  durationSec: z.int().nonnegative(),
  firstPosition: positionSchema,
  lastPosition: positionSchema,
});

import { getVideoScript, GUIDE_IDS, type GuideId, scheduleMotions } from '@crochet/pattern';
import { z } from 'zod';

import type { Endpoint } from './Endpoint';

export const MAX_VIDEO_BYTES = 30 * 1024 * 1024;
const VERSION = /^[\w-]+$/;
const DECIMAL_NUMBER = /^\d+(\.\d+)?$/;

const idSchema = z.object({ id: z.enum(GUIDE_IDS) });

export const videoSchema = idSchema.extend({
  /** Changes whenever the file does. */
  version: z.string().regex(VERSION),
  /** Whether an editor has replaced the rendered animation. */
  isFilmed: z.boolean(),
  durationSeconds: z.number(),
  /** The start of each written step of the guide entry. */
  stepStartSeconds: z.array(z.number()),
  /** The start of the demonstration at working speed, if there is one. */
  repeatStartSeconds: z.number().nullable(),
});
export type Video = z.infer<typeof videoSchema>;

/** Derives the times of a rendered video from the motions that it shows. */
export function describeRenderedVideo(id: GuideId, version: string): Video {
  const { durationSeconds, stepStartSeconds, repeatStartSeconds } = scheduleMotions(getVideoScript(id));
  return { id, version, isFilmed: false, durationSeconds, stepStartSeconds, repeatStartSeconds };
}

const secondsTextSchema = z
  .string()
  .trim()
  .regex(DECIMAL_NUMBER, 'must be a number of seconds, such as 4.5')
  .transform(Number);

export const listVideosEndpoint = {
  method: 'GET',
  url: '/videos',
  schema: {
    summary: 'Describes the video of every stitch guide entry',
    response: { 200: z.object({ videos: z.array(videoSchema) }) },
  },
} satisfies Endpoint;

export const getVideoEndpoint = {
  method: 'GET',
  url: '/videos/:id',
  schema: { summary: 'Describes the current video of one entry', params: idSchema, response: { 200: videoSchema } },
} satisfies Endpoint;

export const getVideoFileEndpoint = {
  method: 'GET',
  url: '/videos/:id/:version',
  schema: {
    summary: 'Returns the MP4 file, or the requested byte range. All but the free videos need Pro',
    responseContentTypes: ['video/mp4'],
    params: videoSchema.pick({ id: true, version: true }),
  },
} satisfies Endpoint;

export const replaceVideoEndpoint = {
  method: 'PUT',
  url: '/videos/:id',
  schema: {
    summary: 'Replaces a video with the H.264 MP4 in the multipart field "file"',
    consumes: ['multipart/form-data'],
    params: idSchema,
    querystring: z.object({
      stepStartSeconds: z
        .string()
        .describe('Comma-separated and ascending, one for each written step')
        .transform((text) => text.split(','))
        .pipe(z.array(secondsTextSchema)),
      repeatStartSeconds: secondsTextSchema.optional(),
    }),
    response: { 200: videoSchema },
  },
} satisfies Endpoint;

export const restoreVideoEndpoint = {
  method: 'DELETE',
  url: '/videos/:id',
  schema: {
    summary: 'Deletes the filmed video, which restores the rendered one',
    params: idSchema,
    response: { 200: videoSchema },
  },
} satisfies Endpoint;

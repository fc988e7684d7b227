import { z } from 'zod';

import type { Endpoint } from './Endpoint';
import { errorResponseSchema } from './errors';

export const MIN_TIMELAPSE_PHOTO_COUNT = 2;
export const MAX_TIMELAPSE_PHOTO_COUNT = 300;

/** Returns a rate from 1 to 5 that makes a time-lapse last about ten seconds, on the device and in the video. */
export function getPhotosPerSecond(photoCount: number): number {
  return Math.min(5, Math.max(1, Math.ceil(photoCount / 10)));
}

const idSchema = z.object({ id: z.uuid() });

const timelapseStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('encoding'), progress: z.number().min(0).max(1) }),
  /** `GET /media/{videoKey}` serves the video for a day. */
  z.object({ status: z.literal('ready'), videoKey: z.uuid() }),
  z.object({ status: z.literal('failed'), code: errorResponseSchema.shape.code }),
]);
export type TimelapseState = z.infer<typeof timelapseStateSchema>;

export const createTimelapseEndpoint = {
  method: 'POST',
  url: '/timelapses',
  schema: {
    summary: "Starts encoding the user's photos, in the given order, as an H.264 MP4",
    body: z.object({ photoKeys: z.array(z.uuid()).min(MIN_TIMELAPSE_PHOTO_COUNT).max(MAX_TIMELAPSE_PHOTO_COUNT) }),
    response: { 200: idSchema },
  },
} satisfies Endpoint;

export const getTimelapseEndpoint = {
  method: 'GET',
  url: '/timelapses/:id',
  schema: {
    summary: 'Returns the progress or the result of a time-lapse',
    params: idSchema,
    response: { 200: timelapseStateSchema },
  },
} satisfies Endpoint;

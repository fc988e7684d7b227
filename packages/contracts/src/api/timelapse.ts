import { z } from 'zod';

import { idParamsSchema } from './catalog';
import type { Endpoint } from './Endpoint';
import { errorResponseSchema } from './errors';

export const MIN_TIMELAPSE_PHOTO_COUNT = 2;
export const MAX_TIMELAPSE_PHOTO_COUNT = 300;
const TARGET_DURATION_SECONDS = 10;
const MAX_PHOTOS_PER_SECOND = 5;

/** Returns the whole rate that brings a time-lapse near its target duration, on the device and in the video. */
export function getPhotosPerSecond(photoCount: number): number {
  return Math.min(MAX_PHOTOS_PER_SECOND, Math.max(1, Math.ceil(photoCount / TARGET_DURATION_SECONDS)));
}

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
    response: { 200: idParamsSchema },
  },
} satisfies Endpoint;

export const getTimelapseEndpoint = {
  method: 'GET',
  url: '/timelapses/:id',
  schema: {
    summary: 'Returns the progress or the result of a time-lapse',
    params: idParamsSchema,
    response: { 200: timelapseStateSchema },
  },
} satisfies Endpoint;

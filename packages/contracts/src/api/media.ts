import { z } from 'zod';

import type { Endpoint } from './Endpoint';

export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

const keySchema = z.object({ key: z.uuid() });

export const uploadMediaEndpoint = {
  method: 'POST',
  url: '/media',
  schema: {
    summary: 'Stores the JPEG, PNG or WebP image in the multipart field "file", without its metadata',
    consumes: ['multipart/form-data'],
    /** A client that chooses the key can retry safely: a second upload to the same key changes nothing. */
    querystring: keySchema.partial(),
    response: { 200: keySchema },
  },
} satisfies Endpoint;

export const getMediaEndpoint = {
  method: 'GET',
  url: '/media/:key',
  schema: {
    summary: "Returns one of the user's files, or the requested byte range",
    responseContentTypes: ['image/jpeg', 'image/png', 'image/webp', 'video/mp4'],
    params: keySchema,
  },
} satisfies Endpoint;

export const deleteMediaEndpoint = {
  method: 'DELETE',
  url: '/media/:key',
  schema: { summary: "Deletes one of the user's files, if it exists", params: keySchema },
} satisfies Endpoint;

import { ApiError } from '@crochet/contracts';
import type { FastifyReply } from 'fastify';

import type { MediaStorage } from './MediaStorage';
import { parseRangeHeader } from './parseRangeHeader';

export interface StoredFile {
  storageKey: string;
  contentType: string;
  byteCount: number;
}

/** Streams `file`, or the part that the Range header selects. The caller has authorized the read. */
export async function sendStoredFile(
  reply: FastifyReply,
  mediaStorage: MediaStorage,
  file: StoredFile & { cacheControl: string },
): Promise<void> {
  const { storageKey, contentType, byteCount, cacheControl } = file;
  const range = parseRangeHeader(reply.request.headers.range, byteCount);
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${byteCount}`);
    throw new ApiError('range_not_satisfiable', `Range must select at least one of the file's ${byteCount} bytes`);
  }
  const stream = await mediaStorage.readFile(storageKey, range);
  if (!stream) {
    throw new ApiError('not_found', 'The file is missing from storage');
  }
  if (range) {
    reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`);
  }
  await reply
    .headers({
      'accept-ranges': 'bytes',
      'cache-control': cacheControl,
      'content-length': range ? range.end - range.start + 1 : byteCount,
      'content-type': contentType,
    })
    .send(stream);
}

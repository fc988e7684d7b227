import { ApiError } from '@crochet/contracts';
import type { FastifyRequest } from 'fastify';

/** Allows for the boundaries, headers and other fields of a multipart body. */
const MAX_OVERHEAD_BYTES = 64 * 1024;

/** Returns the content of the multipart field "file". */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes + MAX_OVERHEAD_BYTES) {
    rejectOversizedFile(maxBytes);
  }
  // The plugin's own size check misses a file whose limit falls between two chunks, and returns it truncated.
  const options = { limits: { fileSize: maxBytes, files: 1, fields: 10 }, throwFileSizeLimit: false };
  const part = await request.file(options).catch(rejectMalformedBody);
  const bytes = await part?.toBuffer().catch(rejectMalformedBody);
  if (part?.fieldname !== 'file' || !bytes?.length) {
    throw new ApiError('invalid_request', 'The multipart field "file" is missing or empty');
  }
  if (part.file.truncated) {
    rejectOversizedFile(maxBytes);
  }
  return bytes;
}

function rejectOversizedFile(maxBytes: number): never {
  throw new ApiError('payload_too_large', `file must be <= ${maxBytes} bytes`);
}

function rejectMalformedBody(cause: unknown): never {
  throw new ApiError('invalid_request', 'The body must be well-formed multipart/form-data', { cause });
}

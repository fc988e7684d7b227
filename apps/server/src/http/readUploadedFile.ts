import { ApiError } from '@crochet/contracts';
import type { FastifyRequest } from 'fastify';

/** Returns the content of the multipart field "file". */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const bytes = await readFileField(request, maxBytes).catch((cause: unknown) => {
    throw cause instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new ApiError('payload_too_large', `file must be <= ${maxBytes} bytes`)
      : new ApiError('invalid_request', 'The body must be well-formed multipart/form-data', { cause });
  });
  if (!bytes?.length) {
    throw new ApiError('invalid_request', 'The multipart field "file" is missing or empty');
  }
  return bytes;
}

async function readFileField(request: FastifyRequest, maxBytes: number): Promise<Buffer | undefined> {
  const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
  return part?.fieldname === 'file' ? part.toBuffer() : undefined;
}

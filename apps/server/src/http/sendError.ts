import { ApiError, type ApiErrorCode, type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@crochet/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { RateLimitError } from './RateLimitError';

const FASTIFY_ERROR_CODE = /^FST_/;
const ERROR_CODE_BY_FASTIFY_STATUS: Record<number, ApiErrorCode> = {
  406: 'unsupported_media_type',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

/** The SQLSTATE codes for a NUL character in `text` and in `jsonb`. */
const NUL_CHARACTER_SQL_STATES = ['22021', '22P05'];

/** Maps every error to its HTTP response. Routes throw an ApiError and never set an error status themselves. */
export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const response = toErrorResponse(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[response.code];
  if (status >= 500) {
    request.log.error(error);
  }
  if (error instanceof RateLimitError) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  void reply.status(status).type('application/json').send(response);
}

function toErrorResponse(error: Partial<FastifyError> & Error): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  const { code = '', statusCode = 500, message } = error;
  // A provider SDK's error can have a `statusCode` too, but that is the status of the provider's response.
  if (FASTIFY_ERROR_CODE.test(code) && statusCode < 500) {
    return { code: ERROR_CODE_BY_FASTIFY_STATUS[statusCode] ?? 'invalid_request', message };
  }
  if (error instanceof pg.DatabaseError && NUL_CHARACTER_SQL_STATES.includes(code)) {
    return { code: 'invalid_request', message: 'Strings must not contain U+0000' };
  }
  return { code: 'internal_error', message: 'Internal server error' };
}

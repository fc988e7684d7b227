import { ApiError, type ApiErrorCode, type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@crochet/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { isConnectionError } from '../database/isConnectionError';
import { RateLimitError } from './RateLimitError';

/** The optional fields come from Fastify, and from the `http-errors` that @fastify/static throws. */
interface RouteError extends Error {
  code?: string;
  statusCode?: number;
  expose?: boolean;
  headers?: Record<string, string>;
}

const FASTIFY_ERROR_CODE = /^FST_/;
const ERROR_CODE_BY_FASTIFY_STATUS: Record<number, ApiErrorCode> = {
  406: 'unsupported_media_type',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  416: 'range_not_satisfiable',
};

/** The SQLSTATE codes for a NUL character in `text` and in `jsonb`. */
const NUL_CHARACTER_SQL_STATES = ['22021', '22P05'];

/** Maps every error to its HTTP response. Routes throw an ApiError and never set an error status themselves. */
export function sendError(error: RouteError, request: FastifyRequest, reply: FastifyReply): void {
  const response = toErrorResponse(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[response.code];
  const isClientDisconnection = error === request.raw.errored;
  if (status >= 500 && !isClientDisconnection) {
    request.log.error(error);
  }
  if (error instanceof RateLimitError) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  if (error.expose && error.headers) {
    reply.headers(error.headers);
  }
  void reply.status(status).type('application/json').send(response);
}

function toErrorResponse(error: RouteError): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  const { code = '', statusCode = 500, expose = false, message } = error;
  // A provider SDK's error can have a `statusCode` too, but that is the status of the provider's response.
  if ((FASTIFY_ERROR_CODE.test(code) || expose) && statusCode < 500) {
    return { code: ERROR_CODE_BY_FASTIFY_STATUS[statusCode] ?? 'invalid_request', message };
  }
  if (isConnectionError(error)) {
    return { code: 'service_unavailable', message: 'The database or the file storage is unreachable' };
  }
  if (error instanceof pg.DatabaseError && NUL_CHARACTER_SQL_STATES.includes(code)) {
    return { code: 'invalid_request', message: 'Strings must not contain U+0000' };
  }
  if (error instanceof pg.DatabaseError && error.constraint?.endsWith('_owner_id_fkey')) {
    // The session check of the client's retry tells the two cases apart.
    return { code: 'service_unavailable', message: 'The user was merged or deleted during the request' };
  }
  return { code: 'internal_error', message: 'Internal server error' };
}

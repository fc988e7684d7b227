import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@crochet/contracts';

/** `invalid_response` is a reply that matches no contract, such as the page of a Wi-Fi portal. */
export type ConnectionErrorCode = 'offline' | 'unreachable' | 'timeout' | 'aborted' | 'invalid_response';

/** The request got no valid reply. The server may or may not have processed it. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';

  constructor(
    readonly code: ConnectionErrorCode,
    cause?: unknown,
  ) {
    super(`Request failed with ${code}`, { cause });
  }
}

/** Returns whether the same request can succeed later. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.code === 'rate_limited' || HTTP_STATUS_BY_ERROR_CODE[error.code] >= 500;
  }
  return error instanceof ConnectionError;
}

export function hasErrorCode(error: unknown, code: ApiError['code'] | ConnectionErrorCode): boolean {
  return (error instanceof ApiError || error instanceof ConnectionError) && error.code === code;
}

import { z } from 'zod';

/** Every error code of the API. Clients may retry only 429 and 5xx, so an exhausted quota is a 403. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  /** The sign-in code is unknown, used or expired. */
  invalid_code: 400,
  invalid_identity_token: 400,
  /** The store did not issue the purchase or notification, or it is for another app or product. */
  invalid_purchase: 400,
  /** The bearer token is missing, revoked or expired. The client keeps its data. */
  unauthenticated: 401,
  /** The client clears the account's data. */
  account_deleted: 401,
  account_required: 403,
  editor_required: 403,
  pro_required: 403,
  media_quota_exceeded: 403,
  ai_quota_exceeded: 403,
  not_found: 404,
  feature_unavailable: 404,
  /** The subscription entitles another account. */
  purchase_in_use: 409,
  /** The subscription has expired, or was refunded or replaced. */
  purchase_inactive: 410,
  edit_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  /** The message has one line for each problem. */
  content_rules_failed: 422,
  pdf_invalid: 422,
  pdf_encrypted: 422,
  pdf_scanned: 422,
  pdf_too_long: 422,
  pdf_too_complex: 422,
  ai_refused: 422,
  ai_no_crochet: 422,
  ai_no_speech: 422,
  ai_unknown_stitch: 422,
  ai_unknown_yarn: 422,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  /** The output was truncated, did not match its schema, or has rows that do not add up. */
  ai_invalid_output: 502,
  /** The provider failed, timed out or limited the rate. */
  ai_unavailable: 503,
  /** An earlier request holds the request id or the last credit. */
  ai_request_pending: 503,
  service_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
  /** Technical English for developers. The app chooses the user's text by `code`. */
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Thrown by a route to reject a request, and by the app's client when it receives that response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

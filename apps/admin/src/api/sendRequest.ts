import { ApiError, type ApiErrorCode, type Endpoint, errorResponseSchema } from '@crochet/contracts';
import { FetchError, ofetch } from 'ofetch';
import { generatePath } from 'react-router-dom';
import type { z, ZodType } from 'zod';

import { findSession } from './session';

/** The admin is served at PUBLIC_URL/admin/. */
export const SERVER_URL = new URL('..', location.href).href.slice(0, -1);

export const NOT_AN_EDITOR_MESSAGE =
  'This account is not an editor. Ask whoever runs the server to grant you the role.';

/** A code without an entry shows the server's message, which names the field or the limit. */
const EDITOR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  invalid_code: 'This sign-in link has expired or was already used.',
  unauthenticated: 'Your session has ended. Sign in again, in a new tab if you have unsaved changes here.',
  editor_required: NOT_AN_EDITOR_MESSAGE,
  edit_conflict:
    'Not saved: someone else changed this after you opened it. Open it in a new tab and carry your changes over.',
  payload_too_large: 'That is too large to upload.',
  unsupported_media_type: 'That file cannot be used. A picture must be JPEG, PNG or WebP, and a video MP4 (H.264).',
  internal_error: 'Something went wrong on the server. Please try again.',
  service_unavailable: 'The server cannot do that just now. Please try again in a minute.',
  rate_limited: 'Too many tries. Please wait a few minutes.',
};

interface RequestOptions<Target extends Endpoint> {
  params?: Record<string, string>;
  querystring?: Record<string, unknown>;
  body?: Target['schema'] extends { body: infer Body extends ZodType } ? z.input<Body> & object : never;
  /** Sent as the multipart field "file". */
  file?: File;
}

type ResponseBody<Target extends Endpoint> = Target['schema'] extends { response: { 200: infer Body } }
  ? z.output<Body>
  : undefined;

/** Rejects with an ApiError whose message is written for the editor. */
export async function sendRequest<Target extends Endpoint>(
  { method, url }: Target,
  { params, querystring, body, file }: RequestOptions<Target> = {},
): Promise<ResponseBody<Target>> {
  const session = findSession();
  try {
    return await ofetch<ResponseBody<Target>>(SERVER_URL + generatePath(url, params), {
      method,
      query: querystring,
      body: file ? createFormData(file) : body,
      headers: session && { authorization: `Bearer ${session.accessToken}` },
      retry: false,
    });
  } catch (error) {
    throw toEditorError(error);
  }
}

function createFormData(file: File): FormData {
  const formData = new FormData();
  formData.append('file', file);
  return formData;
}

function toEditorError(cause: unknown): ApiError {
  const { data } = errorResponseSchema.safeParse(cause instanceof FetchError ? cause.data : undefined);
  if (!data) {
    return new ApiError('service_unavailable', 'We could not reach the server. Check your connection and try again.', {
      cause,
    });
  }
  const prefix = data.code === 'content_rules_failed' ? 'Not saved. To publish this pattern, first fix:\n' : '';
  return new ApiError(data.code, EDITOR_MESSAGES[data.code] ?? prefix + data.message, { cause });
}

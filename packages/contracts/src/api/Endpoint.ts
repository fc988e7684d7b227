import type { ZodType } from 'zod';

/** One HTTP operation. The server's route, the app's typed request and the OpenAPI document all derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** The path, with `:name` for each key of `schema.params`. */
  url: string;
  schema: {
    summary: string;
    params?: ZodType;
    querystring?: ZodType;
    body?: ZodType;
    /** Set when the body is a file in the field "file". */
    consumes?: ['multipart/form-data'];
    /** Set when the response is a file. */
    responseContentTypes?: string[];
    /** Omitted when the response is empty or is not JSON. */
    response?: { 200: ZodType };
  };
}

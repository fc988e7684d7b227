import { ApiError, type Endpoint, errorResponseSchema } from '@crochet/contracts';
import { type $Fetch, createFetch, type FetchResponse } from 'ofetch';
import type { z, ZodType } from 'zod';

import { TEMPORARY_DIRECTORY } from '../services/FileSystem';
import type { Services } from '../services/Services';
import { ConnectionError } from './ConnectionError';

const DEFAULT_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;
const PATH_PARAMETER = /:(\w+)/g;

type RequestPart<Schema, Name extends string> =
  Schema extends Record<Name, infer Part extends ZodType> ? Record<Name, z.input<Part>> : unknown;

interface TransportOptions {
  /** A file of `services.files`, sent as the multipart field `file`. */
  filePath?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

type RequestOptions<Target extends Endpoint> = TransportOptions &
  RequestPart<Target['schema'], 'params'> &
  RequestPart<Target['schema'], 'querystring'> &
  RequestPart<Target['schema'], 'body'>;

/** The options are required if the endpoint has an input. */
type RequestArguments<Target extends Endpoint> =
  TransportOptions extends RequestOptions<Target>
    ? [options?: RequestOptions<Target>]
    : [options: RequestOptions<Target>];

export type ResponseBody<Target extends Endpoint> = Target['schema'] extends {
  response: { 200: infer Body extends ZodType };
}
  ? z.output<Body>
  : undefined;

interface UntypedOptions extends TransportOptions {
  params?: Record<string, string | number>;
  querystring?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

type BodyType = 'text' | 'arrayBuffer';
type RawBody = string | ArrayBuffer | undefined;

export interface Credentials {
  getAccessToken: () => string | null;
  /** Called when the server answers 401 to `accessToken`. */
  onTokenRejected: (accessToken: string, error: ApiError) => void;
}

/** Calls the endpoints of `@crochet/contracts`. Rejects with an ApiError or a ConnectionError, and never retries. */
export class ApiClient {
  private readonly fetch: $Fetch;
  private lastResponseDate: string | null = null;

  constructor(
    private readonly services: Pick<Services, 'network' | 'clock' | 'files' | 'createId'>,
    private readonly credentials: Credentials,
  ) {
    const { fetch, serverUrl } = services.network;
    this.fetch = createFetch({ fetch, defaults: { baseURL: serverUrl, retry: false, ignoreResponseError: true } });
  }

  async request<Target extends Endpoint>(
    endpoint: Target,
    ...[options]: RequestArguments<Target>
  ): Promise<ResponseBody<Target>> {
    const text = await this.send(endpoint, options ?? {}, 'text');
    const result = endpoint.schema.response?.[200].safeParse(parseJson(text));
    if (result?.error) {
      throw new ConnectionError('invalid_response', result.error);
    }
    return result?.data as ResponseBody<Target>;
  }

  /** Saves the response in TEMPORARY_DIRECTORY and returns its path. The caller moves or deletes the file. */
  async downloadFile<Target extends Endpoint>(
    endpoint: Target,
    ...[options]: RequestArguments<Target>
  ): Promise<string> {
    const content = await this.send(endpoint, { timeoutMs: FILE_TIMEOUT_MS, ...options }, 'arrayBuffer');
    const path = `${TEMPORARY_DIRECTORY}/${this.services.createId()}`;
    this.services.files.appendBytes(path, new Uint8Array(content as ArrayBuffer));
    return path;
  }

  /** Returns the server's time at its latest response, in epoch milliseconds, if that had a Date header. */
  getLastServerTime(): number | undefined {
    return this.lastResponseDate === null ? undefined : Date.parse(this.lastResponseDate);
  }

  private async send(endpoint: Endpoint, options: UntypedOptions, responseType: BodyType): Promise<RawBody> {
    const accessToken = this.credentials.getAccessToken();
    const response = await this.fetchResponse(endpoint, options, responseType, accessToken);
    if (!response.ok) {
      const error = createResponseError(response.status, response._data);
      if (accessToken !== null && response.status === 401 && error instanceof ApiError) {
        this.credentials.onTokenRejected(accessToken, error);
      }
      throw error;
    }
    if (response.headers.get('content-type')?.startsWith('text/html')) {
      throw new ConnectionError('invalid_response');
    }
    this.lastResponseDate = response.headers.get('date');
    return response._data;
  }

  private fetchResponse(
    { method, url }: Endpoint,
    { params = {}, querystring, body, filePath, headers, signal, timeoutMs }: UntypedOptions,
    responseType: BodyType,
    accessToken: string | null,
  ): Promise<FetchResponse<RawBody>> {
    const path = url.replace(PATH_PARAMETER, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
    const formData = filePath === undefined ? undefined : this.createFormData(filePath);
    const defaultTimeoutMs = formData ? FILE_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
    // iOS can label a POST that has no Content-Type as a form, which the server rejects.
    const defaultBody = method === 'POST' ? {} : undefined;
    return this.runWithTimeout(timeoutMs ?? defaultTimeoutMs, signal, (requestSignal) =>
      this.fetch.raw(path, {
        method,
        query: querystring,
        body: formData ?? body ?? defaultBody,
        headers: accessToken === null ? headers : { ...headers, authorization: `Bearer ${accessToken}` },
        responseType,
        signal: requestSignal,
      }),
    );
  }

  /** ofetch's own timeout is disabled by a `signal`, and does not cover the response body. */
  private async runWithTimeout<Result>(
    timeoutMs: number,
    signal: AbortSignal | undefined,
    sendRequest: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { clock, network } = this.services;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timerId = clock.setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      throwIfAborted(signal);
      // On Android, reading a response body never settles after the connection fails or is aborted.
      const result = await Promise.race([sendRequest(controller.signal), rejectOnAbort(controller.signal)]);
      throwIfAborted(signal);
      return result;
    } catch (error) {
      throwIfAborted(signal);
      const onlineCode = controller.signal.aborted ? 'timeout' : 'unreachable';
      throw new ConnectionError(network.isOnline() ? onlineCode : 'offline', error);
    } finally {
      clock.clearTimeout(timerId);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  private createFormData(filePath: string): FormData {
    const formData = new FormData();
    formData.append('file', this.services.files.getBlob(filePath));
    return formData;
  }
}

/** React Native's AbortSignal lacks the method of this name. */
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new ConnectionError('aborted');
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Request was aborted'))),
  );
}

function parseJson(body: RawBody): unknown {
  try {
    return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

function createResponseError(status: number, body: RawBody): ApiError | ConnectionError {
  const { data } = errorResponseSchema.safeParse(parseJson(body));
  if (data) {
    return new ApiError(data.code, data.message);
  }
  // A proxy in front of the server sends no error code.
  const message = `Received status ${status} without a known error code`;
  if (status === 413) {
    return new ApiError('payload_too_large', message);
  }
  if (status === 429) {
    return new ApiError('rate_limited', message);
  }
  return status >= 500
    ? new ApiError('service_unavailable', message)
    : new ConnectionError('invalid_response', message);
}

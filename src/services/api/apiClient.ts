import type { z } from 'zod';
import { describeIssues } from '../../../common/api/describeIssues';
import { errorBodySchema, HTTP_STATUS_BY_ERROR_CODE } from '../../../common/api/errors';
import { ApiRequestError, getApiFailure, type ApiFailure } from './apiFailure';

const DEFAULT_TIMEOUT_MS = 20_000;

/** For a request or response of a megabyte or more on a weak connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** A method and a path, such as 'GET /sync/pull'. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

export interface RequestOptions {
  query?: Record<string, string>;
  /** A value to send as JSON. */
  json?: unknown;
  /** A body that is already encoded. */
  body?: { contentType: string; content: BodyInit };
  /** Includes the time to read the response. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Each method rejects only with an ApiRequestError. */
export interface ApiClient {
  requestJson: <TData>(route: Route, schema: z.ZodType<TData>, options?: RequestOptions) => Promise<TData>;
  /** `contentType` is the expected type of the response. */
  requestBytes: (
    route: Route,
    contentType: string,
    options?: RequestOptions,
  ) => Promise<Uint8Array<ArrayBuffer>>;
}

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  /** Aborts every current and later request. */
  signal: AbortSignal;
  token?: string;
  onFailure?: (failure: ApiFailure) => void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readFailure(response: Response): Promise<ApiFailure> {
  const { data: errorBody } = errorBodySchema.safeParse(parseJson(await response.text()));
  // A proxy enforces its own body limit and answers with HTML.
  const isTooLarge = response.status === HTTP_STATUS_BY_ERROR_CODE.payload_too_large;
  const message = `Received status ${response.status} without an error body`;
  return errorBody ?? { code: isTooLarge ? 'payload_too_large' : 'invalid_response', message };
}

async function readJson<TData>(response: Response, schema: z.ZodType<TData>): Promise<TData> {
  const result = schema.safeParse(parseJson(await response.text()));
  if (!result.success) {
    throw new ApiRequestError({ code: 'invalid_response', message: describeIssues(result.error) });
  }
  return result.data;
}

async function readBytes(response: Response, contentType: string): Promise<Uint8Array<ArrayBuffer>> {
  const receivedType = response.headers.get('content-type');
  if (receivedType !== contentType) {
    const message = `content-type must be ${contentType}, received ${receivedType}`;
    throw new ApiRequestError({ code: 'invalid_response', message });
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  // On Android, expo/fetch resolves with the bytes received so far when the connection drops.
  const contentLength = Number(response.headers.get('content-length'));
  if (bytes.length < contentLength && !response.headers.has('content-encoding')) {
    throw new Error(`The body must have ${contentLength} bytes, received ${bytes.length}`);
  }
  return bytes;
}

function encodeBody({ json, body }: RequestOptions): RequestOptions['body'] {
  return json === undefined ? body : { contentType: 'application/json', content: JSON.stringify(json) };
}

export function createApiClient({ apiUrl, fetch, signal, token, onFailure }: ApiClientOptions): ApiClient {
  function sendRequest(route: Route, options: RequestOptions, requestSignal: AbortSignal): Promise<Response> {
    const [method, path] = route.split(' ');
    const search = options.query ? `?${new URLSearchParams(options.query).toString()}` : '';
    const body = encodeBody(options);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': body.contentType }),
    };
    return fetch(`${apiUrl}${path}${search}`, {
      method,
      headers,
      body: body?.content,
      signal: requestSignal,
    });
  }

  async function runRequest<TData>(
    route: Route,
    options: RequestOptions,
    readData: (response: Response) => Promise<TData>,
  ): Promise<TData> {
    // Expo's AbortSignal.timeout leaves its timer running after the response.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    const requestSignal = AbortSignal.any([
      signal,
      timeout.signal,
      ...(options.signal ? [options.signal] : []),
    ]);
    try {
      const response = await sendRequest(route, options, requestSignal);
      if (!response.ok) {
        throw new ApiRequestError(await readFailure(response));
      }
      return await readData(response);
    } catch (error) {
      const message = String(error);
      const failure: ApiFailure = requestSignal.aborted
        ? { code: timeout.signal.aborted ? 'timeout' : 'aborted', message }
        : (getApiFailure(error) ?? { code: 'unreachable', message });
      onFailure?.(failure);
      throw new ApiRequestError(failure);
    } finally {
      clearTimeout(timer);
      // Expo's AbortSignal.any keeps its listener on the long-lived `signal` until one of its inputs aborts.
      timeout.abort();
    }
  }

  return {
    requestJson: (route, schema, options = {}) =>
      runRequest(route, options, (response) => readJson(response, schema)),
    requestBytes: (route, contentType, options = {}) =>
      runRequest(route, options, (response) => readBytes(response, contentType)),
  };
}

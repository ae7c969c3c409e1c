import type { ErrorBody } from '../../../common/api/errors';

/** A request that got no usable answer. The server may still have processed it. */
interface TransportFailure {
  /** `invalid_response`: the body does not match its schema, as from a captive portal or a proxy. */
  code: 'unreachable' | 'timeout' | 'aborted' | 'invalid_response';
  message: string;
  retryAfterSeconds?: undefined;
}

/** Every way in which a request fails, discriminated by `code`. */
export type ApiFailure = TransportFailure | ErrorBody;

/** The only error with which an ApiClient rejects. */
export class ApiRequestError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`${failure.code}: ${failure.message}`);
  }
}

/** Returns undefined for an error that is not from a request, such as a failed SQLite write. */
export function getApiFailure(error: unknown): ApiFailure | undefined {
  return error instanceof ApiRequestError ? error.failure : undefined;
}

export function isConnectivityError(error: unknown): boolean {
  const code = getApiFailure(error)?.code;
  return code === 'unreachable' || code === 'timeout';
}

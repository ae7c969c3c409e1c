import { DrizzleQueryError } from 'drizzle-orm';
import { z } from 'zod';

const errorFieldsSchema = z.object({ code: z.string().optional(), message: z.string() });

/** SQLSTATE classes: data exception, integrity constraint violation and program limit exceeded. */
const DATA_ERROR_CODE = /^(22|23|54)/;

/** SQLSTATEs for a connection failure, exhausted resources, a shutdown or a timeout, and socket errors. */
const UNAVAILABLE_ERROR_CODE = /^(08|53|57|55P03|ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;

/** The pg driver reports these connection failures without a code. */
const UNAVAILABLE_ERROR_MESSAGE = /^Connection terminated|is not queryable$|when trying to connect$/;

/** Returns the driver's error. The message of Drizzle's wrapper contains every query parameter. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(error: unknown): string | undefined {
  return errorFieldsSchema.safeParse(unwrapQueryError(error)).data?.code;
}

export function describeError(error: unknown): string {
  const fields = errorFieldsSchema.safeParse(unwrapQueryError(error)).data;
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  return fields?.message || fields?.code || String(error);
}

/** PostgreSQL refused the values of a statement, so a retry would fail too. */
export function isDataError(error: unknown): boolean {
  return DATA_ERROR_CODE.test(getErrorCode(error) ?? '');
}

/** A service was unreachable or overloaded, so a retry can succeed. */
export function isUnavailableError(error: unknown): boolean {
  return (
    UNAVAILABLE_ERROR_CODE.test(getErrorCode(error) ?? '') ||
    UNAVAILABLE_ERROR_MESSAGE.test(describeError(error))
  );
}

/** A one-line error for a failed first connection. It omits the credentials in `databaseUrl`. */
export function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const address = URL.parse(databaseUrl)?.host || 'DATABASE_URL';
  return new Error(
    `Cannot connect to PostgreSQL at ${address} (${describeError(cause)}). Check DATABASE_URL.`,
  );
}

import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { isPublicToken } from '../pages/publicToken';
import { matchRecord, type RowKey } from '../records/recordLookups';
import { reports, type ReportRow } from './tables';

export async function findReport(database: Queryable, key: RowKey): Promise<ReportRow | undefined> {
  const [report] = await database.select().from(reports).where(matchRecord(reports, key));
  return report;
}

export async function requireReport(database: Queryable, key: RowKey): Promise<ReportRow> {
  const report = await findReport(database, key);
  if (!report) {
    throw new ApiError('not_found', `The company has no report with the id ${key.id}`);
  }
  return report;
}

/** Matches nothing for a malformed, an unknown or a revoked token. */
function matchPublicToken(token: string): SQL | undefined {
  return isPublicToken(token) ? and(eq(reports.publicToken, token), isNull(reports.revokedAt)) : sql`false`;
}

export async function findPublicReport(database: Queryable, token: string): Promise<ReportRow | undefined> {
  const [report] = await database.select().from(reports).where(matchPublicToken(token));
  return report;
}

export async function listPublicMediaKeys(database: Queryable, token: string): Promise<string[]> {
  const [report] = await database
    .select({ mediaKeys: reports.mediaKeys })
    .from(reports)
    .where(matchPublicToken(token));
  return report?.mediaKeys ?? [];
}

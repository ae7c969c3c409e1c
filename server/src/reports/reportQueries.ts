import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '../../../common/records/recordFields';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { matchRecord } from '../photos/photoQueries';
import { isPublicToken } from '../pages/publicToken';
import { reports, type ReportRow } from './tables';

export const reportKeySchema = z.object({ companyId: idSchema, id: idSchema });
export type ReportKey = z.infer<typeof reportKeySchema>;

export async function findReport(database: Queryable, key: ReportKey): Promise<ReportRow | undefined> {
  const [report] = await database.select().from(reports).where(matchRecord(reports, key));
  return report;
}

export async function requireReport(database: Queryable, key: ReportKey): Promise<ReportRow> {
  const report = await findReport(database, key);
  if (!report) {
    throw new ApiError('not_found', `The company has no report with the id ${key.id}`);
  }
  return report;
}

/** Resolves to undefined alike for a malformed, an unknown and a revoked token. */
export async function findPublicReport(database: Queryable, token: string): Promise<ReportRow | undefined> {
  if (!isPublicToken(token)) {
    return undefined;
  }
  const [report] = await database
    .select()
    .from(reports)
    .where(and(eq(reports.publicToken, token), isNull(reports.revokedAt)));
  return report;
}

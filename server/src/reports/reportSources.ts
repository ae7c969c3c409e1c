import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { ReportRequest } from '../../../common/api/reports';
import type { ReportBranding } from '../../../common/reports/snapshot';
import { companies } from '../companies/tables';
import { ApiError } from '../http/ApiError';
import { photos } from '../photos/tables';
import { readingSets, sites } from '../records/tables';
import type { CompanyLock } from '../sync/companyLock';
import type { RecordColumns } from '../sync/recordColumns';

/** Matches tombstones too, so that a report queued offline survives the deletion of its sources. */
function matchRecords(table: RecordColumns, companyId: string, ids: string[]): SQL | undefined {
  return and(eq(table.companyId, companyId), inArray(table.id, ids));
}

/** Returns the row of each id, in the order of `ids`. */
function requireRows<TRow extends { id: string }>(rows: TRow[], ids: string[], fieldName: string): TRow[] {
  return ids.map((id) => {
    const row = rows.find((candidate) => candidate.id === id.toLowerCase());
    if (!row) {
      throw new ApiError('not_found', `${fieldName}: the company has no record with the id ${id}`);
    }
    return row;
  });
}

/** Refuses a report whose site or reading sets have not synced, or belong to another company. */
export async function requireSyncedSources(
  { transaction, companyId }: CompanyLock,
  { siteId, composition }: ReportRequest,
): Promise<void> {
  const sources = [
    { fieldName: 'siteId', table: sites, ids: siteId ? [siteId] : [] },
    { fieldName: 'composition.readingSetIds', table: readingSets, ids: composition.readingSetIds },
  ];
  for (const { fieldName, table, ids } of sources) {
    const rows = await transaction
      .select({ id: table.id })
      .from(table)
      .where(matchRecords(table, companyId, ids));
    requireRows(rows, ids, fieldName);
  }
}

export async function getMediaKeys(
  { transaction, companyId }: CompanyLock,
  photoIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .select()
    .from(photos)
    .where(matchRecords(photos, companyId, photoIds));
  return requireRows(rows, photoIds, 'composition.photoIds').map(({ mediaKey }) => mediaKey);
}

export async function getBranding({ transaction, companyId }: CompanyLock): Promise<ReportBranding> {
  const [branding] = await transaction
    .select({ name: companies.name, logoUrl: companies.logoUrl })
    .from(companies)
    .where(eq(companies.id, companyId));
  if (!branding) {
    throw new Error(`companyId must identify a company, received ${companyId}`);
  }
  return branding;
}

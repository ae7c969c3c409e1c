import { eq } from 'drizzle-orm';
import type { ReportRequest } from '../../../common/api/reports';
import type { ReportBranding } from '../../../common/reports/snapshot';
import { companies } from '../companies/tables';
import { photos } from '../photos/tables';
import { matchRecords, requireRecords, requireRows } from '../records/recordLookups';
import { readingSets, sites } from '../records/tables';
import type { CompanyLock } from '../sync/companyLock';

/** Refuses a report whose site or reading sets have not synced, or belong to another company. */
export function requireSyncedSources(
  { transaction, companyId }: CompanyLock,
  { siteId, composition }: ReportRequest,
): Promise<void> {
  return requireRecords(transaction, companyId, [
    { fieldName: 'siteId', table: sites, ids: siteId ? [siteId] : [] },
    { fieldName: 'composition.readingSetIds', table: readingSets, ids: composition.readingSetIds },
  ]);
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

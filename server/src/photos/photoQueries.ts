import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import type { RecordColumns } from '../sync/recordColumns';
import { photos, photoUsage, type PhotoRow } from './tables';

interface RecordKey {
  companyId: string;
  id: string;
}

export function matchRecord(table: RecordColumns, { companyId, id }: RecordKey): SQL | undefined {
  return and(eq(table.id, id), eq(table.companyId, companyId));
}

/** Finds tombstones too. */
export async function findPhoto(database: Queryable, key: RecordKey): Promise<PhotoRow | undefined> {
  const [photo] = await database.select().from(photos).where(matchRecord(photos, key));
  return photo;
}

export function createPhotoNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `The company has no photo with the id ${id}`);
}

export async function getUsedByteCount(database: Queryable, companyId: string): Promise<number> {
  const [usage] = await database.select().from(photoUsage).where(eq(photoUsage.companyId, companyId));
  return usage?.byteCount ?? 0;
}

export async function addUsedBytes(database: Queryable, companyId: string, byteCount: number): Promise<void> {
  await database
    .insert(photoUsage)
    .values({ companyId, byteCount })
    .onConflictDoUpdate({
      target: photoUsage.companyId,
      set: { byteCount: sql`${photoUsage.byteCount} + ${byteCount}` },
    });
}

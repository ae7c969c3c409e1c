import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { matchRecord, type RowKey } from '../records/recordLookups';
import { photos, photoUsage, type PhotoRow } from './tables';

/** Finds tombstones too. */
export async function findPhoto(database: Queryable, key: RowKey): Promise<PhotoRow | undefined> {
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

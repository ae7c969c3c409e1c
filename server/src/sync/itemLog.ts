import { hash } from 'node:crypto';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { ItemLogEntry } from '../../../common/sync/pushContext';
import type { MemberKey } from '../companies/membership';
import { buildBulkInsert } from '../database/bulkInsert';
import type { CompanyLock } from './companyLock';
import { pushedItems } from './tables';

export function hashPayload(payload: unknown): string {
  return hash('sha256', JSON.stringify(payload), 'base64url');
}

/** Returns the entries of the already processed items among `itemIds`, by item id. */
export async function findLogEntries(
  { transaction, companyId }: CompanyLock,
  itemIds: string[],
): Promise<Map<string, ItemLogEntry>> {
  const entries = await transaction
    .select()
    .from(pushedItems)
    .where(
      and(eq(pushedItems.companyId, companyId), sql`${pushedItems.itemId} = any(${sql.param(itemIds)})`),
    );
  return new Map(entries.map((entry) => [entry.itemId, entry]));
}

export function buildLogInsert(entries: ItemLogEntry[], { companyId, userId }: MemberKey): SQL {
  return buildBulkInsert(pushedItems, [
    { column: pushedItems.companyId, values: entries.map(() => companyId) },
    { column: pushedItems.userId, values: entries.map(() => userId) },
    { column: pushedItems.itemId, values: entries.map(({ itemId }) => itemId) },
    { column: pushedItems.payloadHash, values: entries.map(({ payloadHash }) => payloadHash) },
    { column: pushedItems.result, values: entries.map(({ result }) => result) },
    { column: pushedItems.losingPayload, values: entries.map(({ losingPayload }) => losingPayload) },
  ]);
}

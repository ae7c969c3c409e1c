import { eq } from 'drizzle-orm';
import type { RecordFields } from '../../../common/records/recordFields';
import type { SyncPosition } from '../../../common/sync/cursor';
import { runTransaction, type Database, type Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { companyCounters } from './tables';

export interface CompanyLock {
  transaction: Queryable;
  companyId: string;
  /** The counter when the lock was taken. */
  counter: SyncPosition;
  /** Returns the next version. Each changed record needs its own. */
  allocateVersion: () => number;
}

/**
 * Runs `write` in a transaction that holds the company's counter until commit. Version order then equals
 * commit order, so a pull never passes a row that commits later. Every write to a synced table goes through
 * this function. The company's other writers wait, so `write` must do no network or file I/O.
 */
export function withCompanyLock<TResult>(
  database: Database,
  companyId: string,
  write: (lock: CompanyLock) => Promise<TResult>,
): Promise<TResult> {
  const isCompany = eq(companyCounters.companyId, companyId);
  return runTransaction(database, async (transaction) => {
    const [counter] = await transaction.select().from(companyCounters).where(isCompany).for('update');
    if (!counter) {
      throw new ApiError('not_found', `No company has the id ${companyId}`);
    }
    let version = counter.version;
    const result = await write({ transaction, companyId, counter, allocateVersion: () => ++version });
    if (version > counter.version) {
      await transaction.update(companyCounters).set({ version }).where(isCompany);
    }
    return result;
  });
}

/** The record fields of a row that the server inserts. */
export function createInsertFields(
  lock: Pick<CompanyLock, 'companyId' | 'allocateVersion'>,
  { id, createdBy }: Pick<RecordFields, 'id' | 'createdBy'>,
): RecordFields & { companyId: string } {
  const now = new Date().toISOString();
  const version = lock.allocateVersion();
  return {
    id,
    companyId: lock.companyId,
    version,
    createdAt: now,
    createdBy,
    updatedAt: now,
    deleted: false,
  };
}

/** The columns to set when the server updates one row. */
export function createUpdateFields(
  lock: CompanyLock,
): Pick<RecordFields, 'version' | 'updatedAt'> & { installationId: null } {
  return { version: lock.allocateVersion(), updatedAt: new Date().toISOString(), installationId: null };
}

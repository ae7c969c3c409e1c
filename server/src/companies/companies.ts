import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Company } from '../../../common/records/company';
import type { RecordContent } from '../../../common/records/recordFields';
import { runTransaction, type Database } from '../database/database';
import { createInsertFields, createUpdateFields, withCompanyLock } from '../sync/companyLock';
import { companyCounters } from '../sync/tables';
import { companies } from './tables';

/** The `createdBy` or `deletedBy` of a change that no member made. */
export const OPERATOR_ID = 'operator';

const FIRST_VERSION = 1;

/** Returns the company id. */
export async function createCompany(
  database: Database,
  name: string,
  companyId: string = randomUUID(),
): Promise<string> {
  const fields = createInsertFields(
    { companyId, allocateVersion: () => FIRST_VERSION },
    { id: companyId, createdBy: OPERATOR_ID },
  );
  await runTransaction(database, async (transaction) => {
    const { rowCount } = await transaction
      .insert(companies)
      .values({ ...fields, name })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new Error(`A company with the id ${companyId} already exists.`);
    }
    await transaction.insert(companyCounters).values({ companyId, version: FIRST_VERSION });
  });
  return companyId;
}

export function updateCompany(
  database: Database,
  companyId: string,
  changes: Partial<RecordContent<Company>>,
): Promise<void> {
  return withCompanyLock(database, companyId, async (lock) => {
    await lock.transaction
      .update(companies)
      .set({ ...changes, ...createUpdateFields(lock) })
      .where(eq(companies.id, companyId));
  });
}

export function listCompanies(database: Database): Promise<{ id: string; name: string }[]> {
  return database.select({ id: companies.id, name: companies.name }).from(companies).orderBy(companies.name);
}

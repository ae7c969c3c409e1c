import dayjs, { type Dayjs } from 'dayjs';
import { and, isNull, ne } from 'drizzle-orm';
import { createCompany, listCompanies, OPERATOR_ID } from '../../server/src/companies/companies';
import { addMember, deriveUserId } from '../../server/src/companies/members';
import { findMembershipByEmail } from '../../server/src/companies/membership';
import type { Database } from '../../server/src/database/database';
import { equipment, jobs, readingSets, sites } from '../../server/src/records/tables';
import {
  createInsertFields,
  createUpdateFields,
  withCompanyLock,
  type CompanyLock,
} from '../../server/src/sync/companyLock';
import { DEMO_COMPANY_NAME, TEST_LOGINS } from '../testLogins';
import { DEMO_JOBS, scheduleDemoJob } from './demoJobs';
import { createDemoSetContent, DEMO_READING_SETS } from './demoReadingSets';
import { DEMO_SITES } from './demoSites';

const FIRST_JOB_NUMBER = 301;
const FIRST_READING_SET_NUMBER = 401;

/** A fixed id, so that a restart inserts no second copy. */
function createDemoId(recordNumber: number): string {
  return `de000000-0000-4000-8000-${String(recordNumber).padStart(12, '0')}`;
}

async function findOrCreateCompany(database: Database, name: string): Promise<string> {
  const companies = await listCompanies(database);
  return companies.find((company) => company.name === name)?.id ?? createCompany(database, name);
}

async function seedTestLogins(database: Database): Promise<void> {
  for (const { email, name, role, seatActive, companyName } of Object.values(TEST_LOGINS)) {
    const membership = await findMembershipByEmail(database, email);
    if (!membership || membership.hasEnded) {
      const companyId = await findOrCreateCompany(database, companyName);
      await addMember(database, { companyId, email, name, role, seatActive });
    }
  }
}

async function seedSites(lock: CompanyLock): Promise<void> {
  for (const demo of Object.values(DEMO_SITES)) {
    const siteFields = createInsertFields(lock, { id: demo.id, createdBy: OPERATOR_ID });
    await lock.transaction
      .insert(sites)
      .values({ ...siteFields, ...demo.site })
      .onConflictDoNothing();
    const equipmentFields = createInsertFields(lock, { id: demo.equipmentId, createdBy: OPERATOR_ID });
    await lock.transaction
      .insert(equipment)
      .values({ ...equipmentFields, ...demo.equipment, siteId: demo.id })
      .onConflictDoNothing();
  }
}

/** Inserts the jobs, or moves those that no phone has edited so that they surround `today`. */
async function seedJobs(lock: CompanyLock, today: Dayjs): Promise<void> {
  for (const [index, demo] of DEMO_JOBS.entries()) {
    const schedule = scheduleDemoJob(demo, today);
    await lock.transaction
      .insert(jobs)
      .values({
        ...createInsertFields(lock, { id: createDemoId(FIRST_JOB_NUMBER + index), createdBy: OPERATOR_ID }),
        ...schedule,
        siteId: demo.site.id,
        equipmentId: demo.site.equipmentId,
        assignee: deriveUserId(demo.assignee.email),
        description: demo.description,
      })
      .onConflictDoUpdate({
        target: [jobs.id, jobs.companyId],
        set: { ...createUpdateFields(lock), ...schedule },
        setWhere: and(isNull(jobs.installationId), ne(jobs.scheduledFor, schedule.scheduledFor)),
      });
  }
}

async function seedReadingSets(lock: CompanyLock, today: Dayjs): Promise<void> {
  for (const [index, demo] of DEMO_READING_SETS.entries()) {
    const id = createDemoId(FIRST_READING_SET_NUMBER + index);
    const createdAt = dayjs(`${today.year() - 1}-${demo.savedAt}`).toISOString();
    await lock.transaction
      .insert(readingSets)
      .values({
        ...createInsertFields(lock, { id, createdBy: deriveUserId(demo.author.email) }),
        ...createDemoSetContent(demo, createdAt),
        createdAt,
      })
      .onConflictDoNothing();
  }
}

/** Adds whichever test logins and demo records are missing. It overwrites no edit. */
export async function seedDemoData(database: Database, today = dayjs().startOf('day')): Promise<void> {
  await seedTestLogins(database);
  await withCompanyLock(database, await findOrCreateCompany(database, DEMO_COMPANY_NAME), async (lock) => {
    await seedSites(lock);
    await seedJobs(lock, today);
    await seedReadingSets(lock, today);
  });
}

import { randomUUID } from 'node:crypto';
import dayjs, { type Dayjs } from 'dayjs';
import { and, eq, gte } from 'drizzle-orm';
import { createCompany, listCompanies, OPERATOR_ID } from '../../server/src/companies/companies';
import { addMember } from '../../server/src/companies/members';
import { findMembershipByEmail } from '../../server/src/companies/membership';
import type { Database } from '../../server/src/database/database';
import { equipment, jobs, sites } from '../../server/src/records/tables';
import { createInsertFields, withCompanyLock, type CompanyLock } from '../../server/src/sync/companyLock';
import { DEMO_COMPANY_NAME, TEST_LOGINS } from '../testLogins';
import { DEMO_SITES } from './demoSites';

/** Jobs before this hour of today are done, so the schedule shows both states at any time of day. */
const FIRST_PLANNED_HOUR = 9;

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
  for (const demo of DEMO_SITES) {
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

async function seedWeeklyJobs(lock: CompanyLock, today: Dayjs): Promise<void> {
  const { transaction, companyId } = lock;
  const todayIndex = (today.day() + 6) % 7;
  const monday = today.subtract(todayIndex, 'day');
  const isSeededThisWeek = and(
    eq(jobs.companyId, companyId),
    eq(jobs.createdBy, OPERATOR_ID),
    gte(jobs.scheduledFor, monday.toISOString()),
  );
  if ((await transaction.$count(jobs, isSeededThisWeek)) > 0) {
    return;
  }

  for (const demo of DEMO_SITES) {
    for (const { day, time, assignee, description } of demo.jobs.filter((job) => job.day !== todayIndex)) {
      const date = day === 'today' ? today : monday.add(day, 'day');
      const start = dayjs(`${date.format('YYYY-MM-DD')}T${time}`);
      await transaction.insert(jobs).values({
        ...createInsertFields(lock, { id: randomUUID(), createdBy: OPERATOR_ID }),
        siteId: demo.id,
        equipmentId: demo.equipmentId,
        scheduledFor: start.toISOString(),
        assignee: (await findMembershipByEmail(transaction, assignee.email))?.userId,
        status: start.isBefore(today.hour(FIRST_PLANNED_HOUR)) ? 'done' : 'planned',
        description,
      });
    }
  }
}

/** Adds whichever test logins, demo sites and jobs of this week are missing. It overwrites no edit. */
export async function seedDemoData(database: Database): Promise<void> {
  await seedTestLogins(database);
  await withCompanyLock(database, await findOrCreateCompany(database, DEMO_COMPANY_NAME), async (lock) => {
    await seedSites(lock);
    await seedWeeklyJobs(lock, dayjs().startOf('day'));
  });
}

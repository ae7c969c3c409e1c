import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';
import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import { jobSchema } from '../../../common/records/job';
import { OPERATOR_ID } from '../companies/companies';
import { jobs, sites } from '../records/tables';
import { createInsertFields, withCompanyLock } from '../sync/companyLock';
import { createArgumentParser, parseEmail, resolveCompany, resolveMember, selectRecord } from './arguments';
import type { RunAction } from './runAction';

interface JobOptions {
  assignee?: string;
  description: string;
}

/** The offset is required because the server's time zone is rarely the crew's. */
const startTimeSchema = z.iso
  .datetime({ offset: true, error: 'Use a time with its UTC offset, such as 2027-01-08T10:30:00-05:00' })
  .transform((time) => new Date(time).toISOString());

export function addJobCommands(program: Command, runAction: RunAction): void {
  program
    .command('create-job')
    .description("add a job to a company's schedule")
    .argument('<company>')
    .argument('<site>', 'the name or id of a site')
    .argument('<time>', 'for example 2027-01-08T10:30:00-05:00', createArgumentParser(startTimeSchema))
    .option('--assignee <email>', 'the member who does the job', parseEmail)
    .option('--description <text>', 'the work to do', createArgumentParser(jobSchema.shape.description), '')
    .action((companyNameOrId: string, siteNameOrId: string, scheduledFor: string, options: JobOptions) =>
      runAction(async (database) => {
        const company = await resolveCompany(database, companyNameOrId);
        const companySites = await database
          .select({ id: sites.id, name: sites.name })
          .from(sites)
          .where(and(eq(sites.companyId, company.id), not(sites.deleted)));
        const site = selectRecord(companySites, siteNameOrId, 'site');
        const assignee = options.assignee ? await resolveMember(database, options.assignee) : undefined;
        if (assignee && assignee.companyId !== company.id) {
          throw new Error(`${assignee.email} is not a member of ${company.name}.`);
        }

        await withCompanyLock(database, company.id, (lock) =>
          lock.transaction.insert(jobs).values({
            ...createInsertFields(lock, { id: randomUUID(), createdBy: OPERATOR_ID }),
            siteId: site.id,
            scheduledFor,
            assignee: assignee?.userId,
            status: 'planned',
            description: options.description,
          }),
        );
        return `Scheduled a job at ${site.name} for ${scheduledFor}.`;
      }),
    );
}

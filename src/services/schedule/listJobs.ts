import type { Job } from '../../../common/records/job';
import type { Site } from '../../../common/records/site';
import { type DateRange, getLocalDay } from '../history/dateRange';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';
import {
  combineConditions,
  createDateCondition,
  createEqualityCondition,
  NOT_DELETED,
  type SqlCondition,
} from '../storage/sqlConditions';

export interface ScheduleEntry {
  job: Job;
  /** undefined until the site has been pulled. */
  site: Site | undefined;
}

/** An `assignee` of null selects the jobs of the whole crew. */
function createJobCondition(dateRange: DateRange, assignee: string | null): SqlCondition {
  return combineConditions([
    NOT_DELETED,
    createDateCondition('scheduled_for', dateRange),
    createEqualityCondition('assignee', assignee),
  ]);
}

/** The jobs of one local day with their sites, earliest first. */
export async function listJobs(
  executor: SqlExecutor,
  day: string,
  assignee: string | null,
): Promise<ScheduleEntry[]> {
  const { sql, parameters } = createJobCondition({ firstDay: day, lastDay: day }, assignee);
  const jobs = await selectRecords(executor, 'job', `WHERE ${sql} ORDER BY scheduled_for, id`, parameters);
  const sites = await selectRecords(
    executor,
    'site',
    `WHERE id IN (SELECT site_id FROM jobs WHERE ${sql})`,
    parameters,
  );
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  return jobs.map((job) => ({ job, site: sitesById.get(job.siteId) }));
}

/** Counts the jobs of one local day that are unassigned or assigned to someone other than `userId`. */
export async function countOtherJobs(executor: SqlExecutor, day: string, userId: string): Promise<number> {
  const { sql, parameters } = createJobCondition({ firstDay: day, lastDay: day }, null);
  const rows = await executor.getAll(`SELECT id FROM jobs WHERE ${sql} AND assignee IS NOT ?`, [
    ...parameters,
    userId,
  ]);
  return rows.length;
}

/** The jobs of one site that are not done, earliest first. */
export async function listPlannedJobs(executor: SqlExecutor, siteId: string): Promise<Job[]> {
  const jobs = await selectRecords(
    executor,
    'job',
    'WHERE site_id = ? AND deleted = 0 ORDER BY scheduled_for, id',
    [siteId],
  );
  return jobs.filter(({ status }) => status === 'planned');
}

/** The local days of `dateRange` that have at least one job. */
export async function listDaysWithJobs(
  executor: SqlExecutor,
  dateRange: DateRange,
  assignee: string | null,
): Promise<string[]> {
  const { sql, parameters } = createJobCondition(dateRange, assignee);
  const rows = await executor.getAll<{ scheduled_for: string }>(
    `SELECT DISTINCT scheduled_for FROM jobs WHERE ${sql}`,
    parameters,
  );
  return [...new Set(rows.map((row) => getLocalDay(row.scheduled_for)))];
}

/** The first planned job that is assigned to `userId`. `entries` must be sorted earliest first. */
export function findNextEntry(entries: ScheduleEntry[], userId: string): ScheduleEntry | undefined {
  return entries.find(({ job }) => job.status === 'planned' && job.assignee === userId);
}

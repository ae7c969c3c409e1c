import { sql, type SQL } from 'drizzle-orm';
import { listRequiredRecords, type ParsedItem } from '../../../common/sync/parseItems';
import { planPush, type PlanContext, type PushPlan } from '../../../common/sync/planPush';
import type { PushResult } from '../../../common/sync/push';
import type { PushSender } from '../../../common/sync/pushContext';
import { getRecordKey } from '../../../common/sync/references';
import { describeError, isDataError } from '../database/errors';
import { executePipelined } from '../database/executePipelined';
import type { CompanyLock } from './companyLock';
import { buildLogInsert, findLogEntries, hashPayload } from './itemLog';
import { buildRecordUpserts, findRecords } from './recordQueries';

/** A full batch is written in parts of this size, so that Node and PostgreSQL work at the same time. */
const ITEMS_PER_STATEMENT = 100;

function buildWriteStatement({ writes, logEntries }: PushPlan, { member }: PushSender): SQL {
  const upserts = buildRecordUpserts([...writes.values()], member.userId);
  const subqueries = [...upserts, buildLogInsert([...logEntries.values()], member)].map(
    (statement, index) => sql`${sql.identifier(`write_${index}`)} as (${statement})`,
  );
  return sql`with ${sql.join(subqueries, sql`, `)} select`;
}

/** Reads with two statements and writes with one per ITEMS_PER_STATEMENT items. */
export async function applyItemsInBulk(
  lock: CompanyLock,
  sender: PushSender,
  items: ParsedItem[],
): Promise<PushResult[]> {
  const itemIds = items.map(({ itemId }) => itemId);
  const itemLog = await findLogEntries(lock, itemIds);
  const records = await findRecords(lock, listRequiredRecords(items));
  const context: PlanContext = {
    ...sender,
    findRecord: (reference) => records.get(getRecordKey(reference)),
    hasRecord: (reference) => records.has(getRecordKey(reference)),
    findLogEntry: (itemId) => itemLog.get(itemId),
    allocateVersion: lock.allocateVersion,
    hashPayload,
  };
  const results: PushResult[] = [];

  function* generateWriteStatements(): Generator<SQL> {
    for (let start = 0; start < items.length; start += ITEMS_PER_STATEMENT) {
      const plan = planPush(items.slice(start, start + ITEMS_PER_STATEMENT), context);
      plan.writes.forEach((write, recordKey) => records.set(recordKey, write));
      plan.logEntries.forEach((entry, itemId) => itemLog.set(itemId, entry));
      results.push(...plan.results);
      yield buildWriteStatement(plan, sender);
    }
  }

  await executePipelined(lock.transaction, generateWriteStatements());
  return results;
}

/** Gives each item a savepoint, so that a value that PostgreSQL refuses rejects only its own item. */
export async function applyItemsIndividually(
  lock: CompanyLock,
  sender: PushSender,
  items: ParsedItem[],
): Promise<PushResult[]> {
  const results: PushResult[] = [];
  for (const item of items) {
    const itemResults = await lock.transaction
      .transaction((savepoint) => applyItemsInBulk({ ...lock, transaction: savepoint }, sender, [item]))
      .catch((error: unknown) => {
        if (!isDataError(error)) {
          throw error;
        }
        return applyItemsInBulk(lock, sender, [{ ...item, errorMessage: describeError(error) }]);
      });
    results.push(...itemResults);
  }
  return results;
}

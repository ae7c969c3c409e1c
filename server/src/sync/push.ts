import type { CurrentMember } from '../../../common/api/auth';
import { formatCursor } from '../../../common/sync/cursor';
import { SYNC_SCHEMA_VERSION } from '../../../common/sync/limits';
import { ApiError } from '../http/ApiError';
import { parseItems, listRequiredRecords, type ParsedItem } from '../../../common/sync/parseItems';
import { planPush } from '../../../common/sync/planPush';
import type { PushRequest, PushResponse, PushResult } from '../../../common/sync/push';
import type { PushSender } from '../../../common/sync/pushContext';
import { withActiveSeatLock } from '../auth/withActiveSeatLock';
import type { Database } from '../database/database';
import { describeError, isDataError } from '../database/errors';
import type { CompanyLock } from './companyLock';
import { requireCurrentEpoch } from './epoch';
import { findLogEntries, hashPayload, saveLogEntries } from './itemLog';
import { findRecords, saveRecords } from './recordQueries';
import { getRecordKey } from '../../../common/sync/references';

/** `receivedAt` is the time at which the request started to arrive. */
export async function pushItems(
  database: Database,
  caller: CurrentMember,
  request: PushRequest,
  receivedAt: Date,
): Promise<PushResponse> {
  const { installationId, sentAt, schemaVersion, cursor } = request;
  if (schemaVersion > SYNC_SCHEMA_VERSION) {
    // Accepting the items would drop the fields that this server does not know.
    const message = `schemaVersion must be at most ${SYNC_SCHEMA_VERSION}, received ${schemaVersion}`;
    throw new ApiError('unsupported_schema_version', message);
  }
  const items = parseItems(request.items);

  const runPush = (applyItems: typeof applyInBulk): Promise<PushResponse> =>
    withActiveSeatLock(database, caller, async (lock, member) => {
      const version = requireCurrentEpoch(cursor, lock.counter);
      const results = await applyItems(lock, { member, installationId, sentAt, receivedAt }, items);
      return { results, cursor: formatCursor({ epoch: lock.counter.epoch, version }) };
    });

  try {
    return await runPush(applyInBulk);
  } catch (error) {
    if (isDataError(error)) {
      return runPush(applyIndividually);
    }
    throw error;
  }
}

/** The statement count does not depend on the item count. */
async function applyInBulk(
  lock: CompanyLock,
  sender: PushSender,
  items: ParsedItem[],
): Promise<PushResult[]> {
  const logEntries = await findLogEntries(
    lock,
    items.map(({ itemId }) => itemId),
  );
  const records = await findRecords(lock, listRequiredRecords(items));
  const plan = planPush(items, {
    ...sender,
    findRecord: (reference) => records.get(getRecordKey(reference)),
    hasRecord: (reference) => records.has(getRecordKey(reference)),
    findLogEntry: (itemId) => logEntries.get(itemId),
    allocateVersion: lock.allocateVersion,
    hashPayload,
  });
  await saveRecords(lock, plan.writes, sender.member.userId);
  await saveLogEntries(lock, plan.logEntries, sender.member.userId);
  return plan.results;
}

/** Gives each item a savepoint, so that a value that PostgreSQL refuses rejects only its own item. */
async function applyIndividually(
  lock: CompanyLock,
  sender: PushSender,
  items: ParsedItem[],
): Promise<PushResult[]> {
  const results: PushResult[] = [];
  for (const item of items) {
    try {
      results.push(
        ...(await lock.transaction.transaction((savepoint) =>
          applyInBulk({ ...lock, transaction: savepoint }, sender, [item]),
        )),
      );
    } catch (error) {
      if (!isDataError(error)) {
        throw error;
      }
      results.push(...(await applyInBulk(lock, sender, [{ ...item, errorMessage: describeError(error) }])));
    }
  }
  return results;
}

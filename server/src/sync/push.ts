import { v5 as uuidV5 } from 'uuid';
import type { CurrentMember } from '../../../common/api/auth';
import { getPushCursor } from '../../../common/sync/getPushCursor';
import { parseItems } from '../../../common/sync/parseItems';
import type { PushRequest, PushResponse } from '../../../common/sync/push';
import { withActiveSeatLock } from '../auth/withActiveSeatLock';
import type { Database } from '../database/database';
import { isDataError } from '../database/errors';
import { applyItemsInBulk, applyItemsIndividually } from './applyItems';
import { requireCurrentEpoch, requireSupportedSchemaVersion } from './preconditions';

/** `receivedAt` is the time at which the request started to arrive. */
export async function pushItems(
  database: Database,
  caller: CurrentMember,
  request: PushRequest,
  receivedAt: Date,
): Promise<PushResponse> {
  const { sentAt, schemaVersion, cursor } = request;
  // Two members on one phone have separate databases, so their edits can conflict as those of two phones do.
  const installationId = uuidV5(caller.userId, request.installationId);
  requireSupportedSchemaVersion(schemaVersion);
  const items = parseItems(request.items);

  const runPush = (applyItems: typeof applyItemsInBulk): Promise<PushResponse> =>
    withActiveSeatLock(database, caller, async (lock, member) => {
      const version = requireCurrentEpoch(cursor, lock.counter);
      const results = await applyItems(lock, { member, installationId, sentAt, receivedAt }, items);
      return { results, cursor: getPushCursor(version, lock.counter, results) };
    });

  try {
    return await runPush(applyItemsInBulk);
  } catch (error) {
    if (isDataError(error)) {
      return runPush(applyItemsIndividually);
    }
    throw error;
  }
}

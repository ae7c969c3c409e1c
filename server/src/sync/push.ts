import { v5 as uuidV5 } from 'uuid';
import type { CurrentMember } from '../../../common/api/auth';
import { getPushCursor } from '../../../common/sync/getPushCursor';
import { SYNC_SCHEMA_VERSION } from '../../../common/sync/limits';
import { parseItems } from '../../../common/sync/parseItems';
import type { PushRequest, PushResponse } from '../../../common/sync/push';
import { withActiveSeatLock } from '../auth/withActiveSeatLock';
import type { Database } from '../database/database';
import { isDataError } from '../database/errors';
import { ApiError } from '../http/ApiError';
import { applyItemsInBulk, applyItemsIndividually } from './applyItems';
import { requireCurrentEpoch } from './epoch';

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
  if (schemaVersion > SYNC_SCHEMA_VERSION) {
    // Accepting the items would drop the fields that this server does not know.
    const message = `schemaVersion must be at most ${SYNC_SCHEMA_VERSION}, received ${schemaVersion}`;
    throw new ApiError('unsupported_schema_version', message);
  }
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

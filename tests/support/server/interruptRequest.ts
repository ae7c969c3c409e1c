import type { Database } from '../../../server/src/database/database';
import { withCompanyLock, type CompanyLock } from '../../../server/src/sync/companyLock';
import { findBlockedProcessId } from './findBlockedProcessId';
import { waitUntil } from './waitUntil';

/**
 * Holds the company's lock, starts `request` and waits until it is blocked on that lock. Then runs
 * `whileBlocked`, commits, and returns the result of `request`.
 */
export async function interruptRequest<TResult>(
  database: Database,
  options: {
    companyId: string;
    request: () => Promise<TResult>;
    whileBlocked: (lock: CompanyLock) => Promise<unknown>;
  },
) {
  const { settlement } = await withCompanyLock(database, options.companyId, async (lock) => {
    const settlement = Promise.allSettled([options.request()]);
    await waitUntil(() => findBlockedProcessId(database));
    await options.whileBlocked(lock);
    return { settlement };
  });
  const [result] = await settlement;
  if (result.status === 'rejected') {
    throw result.reason;
  }
  return result.value;
}

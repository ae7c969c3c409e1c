import type { ApiClient } from '../api/apiClient';
import { getApiFailure } from '../api/apiFailure';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';
import { requestRevocation } from './reportRequests';

/** A server restore reopens the links that were revoked after its backup. This closes them again. */
export async function repeatRevocations(api: ApiClient, executor: SqlExecutor): Promise<void> {
  const revokedReports = await selectRecords(executor, 'report', `WHERE record ->> 'revokedAt' IS NOT NULL`);
  for (const { id } of revokedReports) {
    await requestRevocation(api, id).catch((error: unknown) => {
      const code = getApiFailure(error)?.code;
      // not_found: the backup lacks the report. forbidden: the sender's phone repeats the revocation.
      if (code !== 'not_found' && code !== 'forbidden') {
        throw error;
      }
    });
  }
}

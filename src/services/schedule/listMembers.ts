import type { Member } from '../../../common/records/member';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';

/** The company's current members, by name. */
export async function listMembers(executor: SqlExecutor): Promise<Member[]> {
  const members = await selectRecords(executor, 'member', 'WHERE deleted = 0');
  return members.sort((first, second) => first.name.localeCompare(second.name));
}

import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { emailSchema, type CurrentMember } from '../../../common/api/auth';
import { describeIssues } from '../../../common/api/describeIssues';
import { normalizeSearchText } from '../../../common/text';
import { listCompanies } from '../companies/companies';
import { findMembershipByEmail } from '../companies/membership';
import type { Database } from '../database/database';

interface NamedRecord {
  id: string;
  name: string;
}

/** Adapts `schema` to commander, which reports a failure with the argument's name. */
export function createArgumentParser<TValue>(schema: z.ZodType<TValue>): (text: string) => TValue {
  return (text) => {
    const { data, error } = schema.safeParse(text);
    if (error) {
      throw new InvalidArgumentError(describeIssues(error));
    }
    return data;
  };
}

export const parseEmail = createArgumentParser(emailSchema);

/** Returns the one record that `nameOrId` identifies. Case and diacritics are ignored. */
export function selectRecord(records: NamedRecord[], nameOrId: string, entityName: string): NamedRecord {
  const query = normalizeSearchText(nameOrId.trim());
  const matches = records.filter(({ id, name }) => id === query || normalizeSearchText(name) === query);
  const [match] = matches;
  if (!match) {
    throw new Error(`No ${entityName} has the name or id "${nameOrId}".`);
  }
  if (matches.length > 1) {
    const ids = matches.map(({ id }) => id).join(', ');
    throw new Error(`More than one ${entityName} is named "${nameOrId}". Use one of these ids: ${ids}`);
  }
  return match;
}

export async function resolveCompany(database: Database, nameOrId: string): Promise<NamedRecord> {
  return selectRecord(await listCompanies(database), nameOrId, 'company');
}

export async function resolveMember(database: Database, email: string): Promise<CurrentMember> {
  const membership = await findMembershipByEmail(database, email);
  if (!membership || membership.hasEnded) {
    throw new Error(`${email} is not a member of any company.`);
  }
  return membership;
}

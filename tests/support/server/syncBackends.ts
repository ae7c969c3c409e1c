import { randomUUID } from 'node:crypto';
import type { VerifyResponse } from '../../../common/api/auth';
import type { Member } from '../../../common/records/member';
import { FakeSyncServer } from '../../../dev/server/FakeSyncServer';
import { removeMember } from '../../../server/src/companies/members';
import { startNewEpoch } from '../../../server/src/sync/epoch';
import { createProtocolClient } from './createProtocolClient';
import { setUpTestServer } from './setUpTestServer';

type Phone = ReturnType<typeof createProtocolClient> & VerifyResponse;

interface SyncBackend {
  /** Signs a new member in on a new phone. Without `colleagueOf`, the member is in a new company. */
  addPhone: (
    options?: { colleagueOf?: Phone } & Partial<Pick<Member, 'role' | 'seatActive'>>,
  ) => Promise<Phone>;
  removeMember: (phone: Phone) => Promise<unknown>;
  startNewEpoch: () => Promise<unknown>;
}

function setUpRealBackend(): SyncBackend {
  const server = setUpTestServer();
  return {
    async addPhone({ colleagueOf, ...fields } = {}) {
      const session = await server.addMember({ ...fields, companyId: colleagueOf?.member.companyId });
      return { ...session, ...createProtocolClient(server, session.token) };
    },
    removeMember: ({ member }) => removeMember(server.database, member),
    startNewEpoch: () => startNewEpoch(server.database),
  };
}

function setUpFakeBackend(): SyncBackend {
  const server = new FakeSyncServer();
  const target = { url: 'http://api.invalid', fetch: server.fetch };
  return {
    async addPhone({ colleagueOf, ...fields } = {}) {
      const session = server.addMember({
        ...fields,
        companyName: colleagueOf?.member.companyName ?? randomUUID(),
      });
      return { ...session, ...createProtocolClient(target, session.token) };
    },
    removeMember: async ({ token }) => server.removeMember(token),
    startNewEpoch: async () => server.restoreEmptyBackup(),
  };
}

/** The table for `describe.each` in the sync contract tests. */
export const SYNC_BACKENDS = [
  { name: 'the API', setUpBackend: setUpRealBackend },
  { name: 'FakeSyncServer', setUpBackend: setUpFakeBackend },
];

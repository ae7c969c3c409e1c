import { revokeMemberSessions } from '../../../server/src/auth/sessions';
import { removeMember, updateMember } from '../../../server/src/companies/members';
import type { MemberKey } from '../../../server/src/companies/membership';
import { startNewEpoch } from '../../../server/src/sync/epoch';
import { startTestServer, type TestServer } from './startTestServer';

/** What the parent process can ask for. Arguments and results are serialized as JSON. */
function createCommands({ database, addMember, takeEmail }: TestServer) {
  return {
    addMember,
    takeEmail,
    updateMember: (member: MemberKey, changes: Parameters<typeof updateMember>[2]) =>
      updateMember(database, member, changes),
    removeMember: (member: MemberKey) => removeMember(database, member),
    revokeTokens: (member: MemberKey) => revokeMemberSessions(database, member),
    startNewEpoch: () => startNewEpoch(database),
  };
}
export type ApiCommands = ReturnType<typeof createCommands>;

interface CommandMessage {
  callId: string;
  name: keyof ApiCommands;
  commandArguments: unknown[];
}

async function main() {
  const server = await startTestServer(JSON.parse(process.argv[2] ?? '{}'));
  const commands = createCommands(server);

  process.on('message', async ({ callId, name, commandArguments }: CommandMessage) => {
    try {
      process.send?.({ callId, result: await Reflect.apply(commands[name], undefined, commandArguments) });
    } catch (error) {
      process.send?.({ callId, errorMessage: String(error) });
    }
  });
  process.on('disconnect', server.close);
  process.send?.({ callId: 'start', result: { url: server.url, commandNames: Object.keys(commands) } });
}

void main();

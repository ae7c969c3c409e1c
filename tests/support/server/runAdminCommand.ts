import { createAdminProgram } from '../../../server/src/admin/createAdminProgram';
import type { Database } from '../../../server/src/database/database';

/** Returns the command's output. A usage error is thrown instead of ending the process. */
export async function runAdminCommand(database: Database, commandArguments: string[]) {
  let output = '';
  const program = createAdminProgram(async (action) => {
    output = await action(database);
  });
  program.commands.forEach((command) => command.exitOverride().configureOutput({ writeErr: jest.fn() }));
  await program.parseAsync(commandArguments, { from: 'user' });
  return output;
}

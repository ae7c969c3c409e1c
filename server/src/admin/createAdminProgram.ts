import { Command } from 'commander';
import { startNewEpoch } from '../sync/epoch';
import { addCompanyCommands } from './companyCommands';
import { addJobCommands } from './jobCommands';
import { addLogoCommands } from './logoCommands';
import { addMemberCommands } from './memberCommands';
import type { RunAction } from './runAction';

export function createAdminProgram(runAction: RunAction): Command {
  const program = new Command('npm run admin --')
    .description('Manage the Sightglass database at DATABASE_URL. A <company> is a name or an id.')
    .showHelpAfterError();

  addCompanyCommands(program, runAction);
  addLogoCommands(program, runAction);
  addMemberCommands(program, runAction);
  addJobCommands(program, runAction);

  program
    .command('start-epoch')
    .description('after restoring a backup, make every phone upload what the backup lacks')
    .action(() =>
      runAction(async (database) => `Started a new sync epoch. Companies: ${await startNewEpoch(database)}.`),
    );
  return program;
}

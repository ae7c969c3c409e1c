import type { Command } from 'commander';
import { updateCompany } from '../companies/companies';
import { encodeLogo } from '../companies/logo';
import { resolveCompany } from './arguments';
import type { RunAction } from './runAction';

export function addLogoCommands(program: Command, runAction: RunAction): void {
  program
    .command('set-logo')
    .description("set the logo on a company's future reports")
    .argument('<company>')
    .argument('<file>', 'a PNG, JPEG, WebP or SVG image that suits a white background')
    .action((nameOrId: string, filePath: string) =>
      runAction(async (database) => {
        const company = await resolveCompany(database, nameOrId);
        const logoUrl = await encodeLogo(filePath).catch((error: Error) => {
          throw new Error(`Cannot read ${filePath} as an image. ${error.message}`);
        });
        await updateCompany(database, company.id, { logoUrl });
        return `Set the logo of ${company.name}`;
      }),
    );

  program
    .command('remove-logo')
    .description("remove the logo from a company's future reports")
    .argument('<company>')
    .action((nameOrId: string) =>
      runAction(async (database) => {
        const company = await resolveCompany(database, nameOrId);
        await updateCompany(database, company.id, { logoUrl: null });
        return `Removed the logo of ${company.name}`;
      }),
    );
}

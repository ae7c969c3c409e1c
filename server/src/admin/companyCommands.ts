import { Argument, type Command } from 'commander';
import { companySchema } from '../../../common/records/company';
import { idSchema } from '../../../common/records/recordFields';
import { createCompany, listCompanies, updateCompany } from '../companies/companies';
import { createArgumentParser, resolveCompany } from './arguments';
import { formatTable } from './formatTable';
import type { RunAction } from './runAction';

const nameArgument = new Argument('<name>', 'the name that its crew and customers see').argParser(
  createArgumentParser(companySchema.shape.name),
);

export function addCompanyCommands(program: Command, runAction: RunAction): void {
  program
    .command('create-company')
    .description('create a company')
    .addArgument(nameArgument)
    .option(
      '--id <id>',
      'the former id of a company that a restored backup lacks',
      createArgumentParser(idSchema),
    )
    .action((name: string, { id }: { id?: string }) =>
      runAction(async (database) => `Created ${name} with the id ${await createCompany(database, name, id)}`),
    );

  program
    .command('rename-company')
    .description("change a company's name; sent reports keep the old one")
    .argument('<company>')
    .addArgument(nameArgument)
    .action((nameOrId: string, name: string) =>
      runAction(async (database) => {
        const company = await resolveCompany(database, nameOrId);
        await updateCompany(database, company.id, { name });
        return `Renamed ${company.name} to ${name}.`;
      }),
    );

  program
    .command('list-companies')
    .description('list all companies')
    .action(() =>
      runAction(async (database) => {
        const rows = (await listCompanies(database)).map(({ id, name }) => [id, name]);
        return rows.length > 0 ? formatTable(['ID', 'NAME'], rows) : 'No companies yet. Run create-company.';
      }),
    );
}

import type { Command } from 'commander';
import { companySchema } from '../../../common/records/company';
import { idSchema } from '../../../common/records/recordFields';
import { createCompany, listCompanies } from '../companies/companies';
import { createArgumentParser } from './arguments';
import { formatTable } from './formatTable';
import type { RunAction } from './runAction';

export function addCompanyCommands(program: Command, runAction: RunAction): void {
  program
    .command('create-company')
    .description('create a company')
    .argument(
      '<name>',
      'the name that its crew and customers see',
      createArgumentParser(companySchema.shape.name),
    )
    .option(
      '--id <id>',
      'the former id of a company that a restored backup lacks',
      createArgumentParser(idSchema),
    )
    .action((name: string, { id }: { id?: string }) =>
      runAction(async (database) => `Created ${name} with the id ${await createCompany(database, name, id)}`),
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

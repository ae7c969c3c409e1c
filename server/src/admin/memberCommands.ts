import { Argument, Option, type Command } from 'commander';
import { and, eq, not } from 'drizzle-orm';
import { memberSchema, roleSchema, type Role } from '../../../common/records/member';
import { clearLockout } from '../auth/signIn';
import { addMember, removeMember, updateMember } from '../companies/members';
import { listMemberships } from '../companies/membership';
import { members } from '../companies/tables';
import { createArgumentParser, parseEmail, resolveCompany, resolveMember } from './arguments';
import { formatTable } from './formatTable';
import type { RunAction } from './runAction';

const emailArgument = new Argument('<email>', "the member's sign-in address").argParser(parseEmail);
const nameArgument = new Argument('<name>', 'the name shown on their records').argParser(
  createArgumentParser(memberSchema.shape.name),
);

function formatSeat(seatActive: boolean): string {
  return seatActive ? 'active' : 'inactive';
}

export function addMemberCommands(program: Command, runAction: RunAction): void {
  program
    .command('add-member')
    .description('add a member, who can then sign in')
    .argument('<company>')
    .addArgument(emailArgument)
    .addArgument(nameArgument)
    .addOption(new Option('--role <role>').choices(roleSchema.options).default('tech'))
    .option('--no-seat', 'add the member with an inactive seat')
    .action((nameOrId: string, email: string, name: string, { role, seat }: { role: Role; seat: boolean }) =>
      runAction(async (database) => {
        const company = await resolveCompany(database, nameOrId);
        await addMember(database, { companyId: company.id, email, name, role, seatActive: seat });
        return `Added ${email} to ${company.name} as ${role} with an ${formatSeat(seat)} seat.`;
      }),
    );

  program
    .command('list-members')
    .description("list a company's members")
    .argument('<company>')
    .action((nameOrId: string) =>
      runAction(async (database) => {
        const company = await resolveCompany(database, nameOrId);
        const crew = await listMemberships(
          database,
          and(eq(members.companyId, company.id), not(members.deleted)),
        );
        const rows = crew.map(({ email, name, role, seatActive }) => [
          email,
          name,
          role,
          formatSeat(seatActive),
        ]);
        return rows.length > 0
          ? formatTable(['EMAIL', 'NAME', 'ROLE', 'SEAT'], rows.sort())
          : `${company.name} has no members. Run add-member.`;
      }),
    );

  program
    .command('remove-member')
    .description("remove a member; their phones erase the company's data at the next sync")
    .addArgument(emailArgument)
    .action((email: string) =>
      runAction(async (database) => {
        const member = await resolveMember(database, email);
        await removeMember(database, member);
        return `Removed ${email} from ${member.companyName}.`;
      }),
    );

  program
    .command('rename-member')
    .description("change a member's name")
    .addArgument(emailArgument)
    .addArgument(nameArgument)
    .action((email: string, name: string) =>
      runAction(async (database) => {
        await updateMember(database, await resolveMember(database, email), { name });
        return `The name of ${email} is now ${name}.`;
      }),
    );

  program
    .command('set-role')
    .description("set a member's role")
    .addArgument(emailArgument)
    .addArgument(new Argument('<role>', 'the new role').choices(roleSchema.options))
    .action((email: string, role: Role) =>
      runAction(async (database) => {
        await updateMember(database, await resolveMember(database, email), { role });
        return `The role of ${email} is now ${role}.`;
      }),
    );

  program
    .command('set-seat')
    .description("activate or deactivate a member's seat")
    .addArgument(emailArgument)
    .addArgument(new Argument('<state>', 'an inactive seat pauses sync').choices(['active', 'inactive']))
    .action((email: string, state: string) =>
      runAction(async (database) => {
        await updateMember(database, await resolveMember(database, email), {
          seatActive: state === 'active',
        });
        return `The seat of ${email} is now ${state}.`;
      }),
    );

  program
    .command('clear-lockout')
    .description('let a member sign in again after too many wrong codes or code requests')
    .addArgument(emailArgument)
    .action((email: string) =>
      runAction(async (database) => {
        await resolveMember(database, email);
        await clearLockout(database, email);
        return `${email} can request a new code now.`;
      }),
    );
}

import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { createProtocolClient } from '../../../tests/support/server/createProtocolClient';
import { runAdminCommand } from '../../../tests/support/server/runAdminCommand';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';

const server = setUpTestServer();

const runAdmin = (...commandArguments: string[]) => runAdminCommand(server.database, commandArguments);

it('lists a member who was added to a new company', async () => {
  await runAdmin('create-company', 'Polar Air');
  await runAdmin('add-member', 'polar air', ' Sam@Polar.example', 'Sam Rivera', '--role', 'admin');

  expect(await runAdmin('list-members', 'Polar Air')).toMatch(
    /^sam@polar.example +Sam Rivera +admin +active$/m,
  );
});

it.each([
  ['rename-member', ['Samuel Rivera'], { name: 'Samuel Rivera' }],
  ['set-role', ['office'], { role: 'office' }],
  ['set-seat', ['inactive'], { seatActive: false }],
  ['remove-member', [], { deleted: true }],
])("syncs the result of %s to a colleague's phone", async (command, args, expected) => {
  const { member } = await server.addMember();
  const colleague = createProtocolClient(
    server,
    (await server.addMember({ companyId: member.companyId })).token,
  );
  await colleague.pullPage();

  await runAdmin(command, member.email, ...args);

  expect(await colleague.pull('member')).toMatchObject([{ id: member.userId, ...expected }]);
});

it("syncs a company's new name to a phone", async () => {
  const { token, member } = await server.addMember();
  const phone = createProtocolClient(server, token);
  await phone.pullPage();

  await runAdmin('rename-company', member.companyId, 'Arctic Air');

  expect(await phone.pull('company')).toMatchObject([{ name: 'Arctic Air' }]);
});

it('creates a job that the crew pulls', async () => {
  const { token, member } = await server.addMember();
  const phone = createProtocolClient(server, token);
  const site = await phone.save('site', buildSite({ name: 'Café Luna' }));

  await runAdmin(
    'create-job',
    member.companyId,
    'cafe luna',
    '2027-01-08T10:30:00-05:00',
    '--assignee',
    member.email,
  );

  expect(await phone.pull('job')).toMatchObject([
    { siteId: site.id, assignee: member.userId, scheduledFor: '2027-01-08T15:30:00.000Z' },
  ]);
});

it('starts an epoch that invalidates cursors', async () => {
  const phone = createProtocolClient(server, (await server.addMember()).token);
  await phone.pullPage();

  await runAdmin('start-epoch');

  await expect(phone.pullPage()).rejects.toMatchObject({ code: 'epoch_changed' });
});

it('refuses a second company for one user', async () => {
  const { member } = await server.addMember();
  await runAdmin('create-company', 'Second Shop');

  await expect(runAdmin('add-member', 'Second Shop', member.email, 'Sam')).rejects.toThrow(
    `already a member of ${member.companyName}`,
  );
});

it('refuses a company id that is in use', async () => {
  const { companyId } = (await server.addMember()).member;

  await expect(runAdmin('create-company', 'Copy', '--id', companyId)).rejects.toThrow(
    `A company with the id ${companyId} already exists.`,
  );
});

it('asks for an id when two companies share a name', async () => {
  await runAdmin('create-company', 'Twin Air');
  await runAdmin('create-company', 'Twin Air');

  await expect(runAdmin('list-members', 'Twin Air')).rejects.toThrow('Use one of these ids');
});

it.each([
  [['list-members', 'Nobody Inc'], 'No company has the name or id "Nobody Inc"'],
  [['clear-lockout', 'nobody@shop.example'], 'nobody@shop.example is not a member'],
  [['remove-member', 'nobody'], 'Invalid email address'],
  [['set-role', 'sam@shop.example', 'boss'], 'tech, office, admin'],
])('names the cause of the failure of %j', async (args, expectedMessage) => {
  await expect(runAdmin(...args)).rejects.toThrow(expectedMessage);
});

import { randomUUID } from 'node:crypto';
import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { buildPushItem, createProtocolClient } from '../../../tests/support/server/createProtocolClient';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';

const server = setUpTestServer();

it('detects a conflict between two members who share one installation', async () => {
  const first = await server.addMember();
  const second = await server.addMember({ companyId: first.member.companyId });
  const site = await createProtocolClient(server, first.token).save('site', buildSite());
  const installationId = randomUUID();
  const pushName = ({ token }, name, overrides?) =>
    createProtocolClient(server, token).push([buildPushItem('site', { ...site, name }, overrides)], {
      installationId,
    });
  await pushName(second, 'Later');

  const results = await pushName(first, 'Earlier', { updatedAt: new Date(0).toISOString() });

  expect(results).toMatchObject([{ outcome: 'conflict', record: { name: 'Later' } }]);
});

it("does not let a technician requeue a set in a colleague's name", async () => {
  const { token, member } = await server.addMember();
  const readingSet = buildReadingSet({ createdBy: randomUUID() });

  const storedSet = await createProtocolClient(server, token).save('reading_set', readingSet, {
    clock: 'server',
  });

  expect(storedSet.createdBy).toBe(member.userId);
});

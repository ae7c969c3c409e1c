import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { MAX_PUSH_ITEM_COUNT } from '../../../common/sync/limits';
import { buildJob, buildSite } from '../../../tests/support/buildCompanyRecords';
import { buildPushItem, createProtocolClient } from '../../../tests/support/server/createProtocolClient';
import { interruptRequest } from '../../../tests/support/server/interruptRequest';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { matchMember } from '../companies/membership';
import { members } from '../companies/tables';
import { sites } from '../records/tables';
import { createInsertFields } from './companyLock';
import { startNewEpoch } from './epoch';
import { companyCounters, pushedItems } from './tables';

const server = setUpTestServer();

async function addPhone() {
  const { token, member } = await server.addMember();
  return { ...createProtocolClient(server, token), token, member };
}

it('delivers a slow transaction and a push that overlaps it, whenever a phone pulls', async () => {
  const phone = await addPhone();

  await interruptRequest(server.database, {
    companyId: phone.member.companyId,
    request: () => phone.save('site', buildSite({ name: 'Pushed' })),
    async whileBlocked(lock) {
      const fields = createInsertFields(lock, { id: randomUUID(), createdBy: phone.member.userId });
      await lock.transaction.insert(sites).values({ ...fields, name: 'Slow', address: '' });
      await phone.pullPage();
    },
  });

  expect(await phone.pull('site')).toMatchObject([{ name: 'Slow' }, { name: 'Pushed' }]);
});

it('misses no record of two tables while several phones push', async () => {
  const reader = await addPhone();
  await reader.pullPage();
  const batches = Array.from({ length: 100 }, () => buildSite()).map((site) => [
    buildPushItem('site', site),
    buildPushItem('job', buildJob({ siteId: site.id })),
  ]);
  const expectedIds = batches.flat().map(({ recordId }) => recordId);
  const pushBatches = async () => {
    const writer = createProtocolClient(server, reader.token);
    while (batches.length > 0) {
      await writer.push(batches.pop()!);
    }
  };
  const pulledIds: string[] = [];
  const pullIds = async () =>
    pulledIds.push(...(await reader.pullPage()).changes.map(({ record }) => record.id));

  const writers = Promise.all([pushBatches(), pushBatches(), pushBatches()]);
  while (batches.length > 0) {
    await pullIds();
  }
  await writers;
  await pullIds();

  expect(pulledIds.sort()).toEqual(expectedIds.sort());
});

it('refuses a member who is removed while the push waits for the lock', async () => {
  const phone = await addPhone();

  const push = interruptRequest(server.database, {
    companyId: phone.member.companyId,
    request: () => phone.save('site', buildSite()),
    whileBlocked: ({ transaction }) =>
      transaction.update(members).set({ deleted: true }).where(matchMember(phone.member)),
  });

  await expect(push).rejects.toMatchObject({ code: 'membership_ended' });
});

it('applies a request that arrives twice at the same time once', async () => {
  const phone = await addPhone();
  const items = [buildPushItem('site', buildSite())];

  const [first, second] = await Promise.all([phone.push(items), phone.push(items)]);

  expect(second).toEqual(first);
});

it('resolves the end of a full batch against its beginning', async () => {
  const phone = await addPhone();
  const siteItem = buildPushItem('site', buildSite());
  const jobItems = Array.from({ length: MAX_PUSH_ITEM_COUNT - 2 }, () =>
    buildPushItem('job', buildJob({ siteId: siteItem.recordId })),
  );

  const results = await phone.push([siteItem, ...jobItems, siteItem]);

  expect(results.filter(({ outcome }) => outcome === 'applied')).toHaveLength(MAX_PUSH_ITEM_COUNT);
});

it('rejects only the item with a value that PostgreSQL refuses', async () => {
  const phone = await addPhone();
  const siteFromYearZero = buildSite({ createdAt: '0000-01-01T00:00:00.000Z' });

  const results = await phone.push(
    [buildSite(), siteFromYearZero, buildSite()].map((site) => buildPushItem('site', site)),
  );

  expect(results.map(({ outcome }) => outcome)).toEqual(['applied', 'rejected', 'applied']);
  expect(await phone.pull('site')).toHaveLength(2);
});

it('keeps the payload of an item that loses, unstorable characters included', async () => {
  const phone = await addPhone();
  const site = await phone.save('site', buildSite({ deleted: true }));
  const item = buildPushItem('site', { ...site, deleted: false, name: 'Lost edit \u0000\ud83d' });

  await phone.push([item]);

  const entries = await server.database.select().from(pushedItems).where(eq(pushedItems.itemId, item.id));
  expect(entries).toMatchObject([{ result: { outcome: 'conflict' }, losingPayload: item.payload }]);
});

it('records who deleted a record', async () => {
  const author = await addPhone();
  const colleague = await server.addMember({ companyId: author.member.companyId });
  const site = await author.save('site', buildSite());

  await createProtocolClient(server, colleague.token).save('site', { ...site, deleted: true });

  const rows = await server.database.select().from(sites).where(eq(sites.id, site.id));
  expect(rows).toMatchObject([{ deletedBy: colleague.member.userId }]);
});

it('does not issue a version again in the epoch after a restore', async () => {
  const phone = await addPhone();
  const site = await phone.save('site', buildSite());
  await server.database.delete(sites).where(eq(sites.id, site.id));
  await server.database
    .update(companyCounters)
    .set({ version: site.version - 1 })
    .where(eq(companyCounters.companyId, phone.member.companyId));
  await startNewEpoch(server.database);

  const uploaded = await createProtocolClient(server, phone.token).save('site', site, { baseVersion: 0 });

  expect(uploaded.version).toBeGreaterThan(site.version);
});

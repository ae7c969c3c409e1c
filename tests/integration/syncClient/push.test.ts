import { MAX_PUSH_ITEM_COUNT } from '../../../common/sync/limits';
import { buildSite } from '../../support/buildCompanyRecords';
import { createTestAdapters } from '../../support/createTestAdapters';
import { createFailingDatabaseFiles } from '../../support/failingDatabaseFiles';
import { dropResponse } from '../../support/interceptedFetch';
import {
  editRecord,
  readIssues,
  readRecord,
  saveReadingSet,
  saveSite,
  startCrew,
  syncInOrder,
} from '../../support/phoneActions';
import { setUpTestServer } from '../../support/server/setUpTestServer';
import { startSignedInPhone } from '../../support/startPhone';

const server = setUpTestServer();

function limitBodyLength(maxLength) {
  return ({ body, forward }) =>
    body.length > maxLength ? new Response('<h1>Too large</h1>', { status: 413 }) : forward();
}

it('counts several edits of one record as one pending record', async () => {
  const phone = await startSignedInPhone(server);
  await editRecord(phone, 'reading_set', await saveReadingSet(phone), { notes: 'Cleaned the coil' });

  await phone.crew.sync.refreshState();

  expect(phone.syncState.pendingCount).toBe(1);
});

it('sends after a restart what was saved before it', async () => {
  const { phone, colleague } = await startCrew(server);
  const site = await saveSite(phone);

  await syncInOrder(await phone.restart(), colleague);

  expect(await readRecord(colleague, 'site', site)).not.toBeNull();
});

it('leaves the sender with exactly the record that the server holds', async () => {
  const { phone, colleague } = await startCrew(server);
  await saveReadingSet(phone);

  await syncInOrder(phone, colleague);

  expect(await phone.listRecords('reading_set')).toEqual(await colleague.listRecords('reading_set'));
});

it('does not download what an up-to-date phone has just pushed', async () => {
  const { phone } = await startCrew(server);
  await saveSite(phone);
  let page;
  phone.interceptor.intercept('/sync/pull', async ({ forward }) =>
    Response.json((page = await (await forward()).json())),
  );

  await phone.syncNow();

  expect(page.changes).toEqual([]);
});

it('pulls what a colleague pushed before its own push', async () => {
  const { phone, colleague } = await startCrew(server);
  const colleagueSite = await saveSite(colleague);
  await saveSite(phone);

  await syncInOrder(colleague, phone);

  expect(await readRecord(phone, 'site', colleagueSite)).not.toBeNull();
});

it('syncs more records than fit in two batches', async () => {
  const phone = await startSignedInPhone(server);
  const colleague = await startSignedInPhone(server, { colleagueOf: phone });
  const sites = Array.from({ length: 2 * MAX_PUSH_ITEM_COUNT + 1 }, () => buildSite());
  await phone.account.records.runTransaction((writer) =>
    Promise.all(sites.map((site) => writer.create('site', site))),
  );

  await syncInOrder(phone, colleague);

  expect(await colleague.listRecords('site')).toHaveLength(sites.length);
});

it('keeps an edit that is made during a push', async () => {
  const { phone, colleague, site } = await startCrew(server);
  await editRecord(phone, 'site', site, { name: 'Before the push' });
  phone.interceptor.interceptOnce('/sync/push', async ({ forward }) => {
    const response = await forward();
    await editRecord(phone, 'site', site, { name: 'During the push' });
    return response;
  });

  await syncInOrder(phone, colleague);

  expect(await readRecord(colleague, 'site', site)).toMatchObject({ name: 'During the push' });
});

it("does not overwrite a colleague's later edit when it repeats a push whose response was lost", async () => {
  const { phone, colleague, site } = await startCrew(server);
  await editRecord(phone, 'site', site, { name: 'First' });
  phone.interceptor.interceptOnce('/sync/push', dropResponse);
  await phone.crew.sync.trySync();
  await colleague.syncNow();
  await editRecord(colleague, 'site', site, { name: 'Second' });

  await syncInOrder(colleague, phone);

  expect(await readRecord(phone, 'site', site)).toMatchObject({ name: 'Second' });
});

it.each([
  ["a captive portal's page", () => new Response('<h1>Welcome</h1>')],
  ['a server error', () => Response.json({ code: 'unavailable', message: '' }, { status: 503 })],
  [
    'a response without its result',
    async ({ forward }) => Response.json({ ...(await (await forward()).json()), results: [] }),
  ],
])('keeps the item after %s', async (_name, handler) => {
  const phone = await startSignedInPhone(server);
  await saveSite(phone);
  phone.interceptor.intercept('/sync/push', handler);

  await phone.crew.sync.trySync();

  expect(phone.syncState.pendingCount).toBe(1);
});

it("halves a batch until it is within a proxy's body limit", async () => {
  const phone = await startSignedInPhone(server);
  await Promise.all(Array.from({ length: 9 }, () => saveSite(phone)));
  phone.interceptor.intercept('/sync/push', limitBodyLength(1500));

  await phone.syncNow();

  expect(phone.syncState).toMatchObject({ pendingCount: 0, issueCount: 0 });
});

it('keeps a single item over the body limit for review and sends the rest', async () => {
  const phone = await startSignedInPhone(server);
  const readingSet = await saveReadingSet(phone);
  await saveSite(phone);
  phone.interceptor.intercept('/sync/push', limitBodyLength(1500));

  await phone.syncNow();

  expect(phone.syncState.pendingCount).toBe(0);
  expect(await readIssues(phone)).toMatchObject([{ recordId: readingSet.id }]);
});

it('recovers after the phone could not store the results of a push', async () => {
  const { failure, databaseFiles } = createFailingDatabaseFiles(createTestAdapters().databaseFiles);
  const phone = await startSignedInPhone(server, { adapters: { databaseFiles } });
  await saveSite(phone);
  failure.isActive = true;
  await expect(phone.syncNow()).rejects.toThrow('disk is full');
  failure.isActive = false;

  await phone.syncNow();

  expect(phone.syncState).toMatchObject({ pendingCount: 0, issueCount: 0, error: null });
});

import { updateCheckpoint } from '../../../src/services/sync/checkpoint';
import { editRecord, readRecord, saveSite, startCrew } from '../../support/phoneActions';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();

function rewriteChanges(getChanges) {
  return async ({ forward }) => {
    const page = await (await forward()).json();
    return Response.json({ ...page, changes: getChanges(page.changes) });
  };
}

it('does not overwrite an edit that is made during a pull', async () => {
  const { phone, colleague, site } = await startCrew(server);
  await editRecord(colleague, 'site', site, { name: 'Pulled' });
  await colleague.syncNow();
  phone.interceptor.interceptOnce('/sync/pull', async ({ forward }) => {
    await editRecord(phone, 'site', site, { name: 'Pending' });
    return forward();
  });

  await phone.syncNow();

  expect(await readRecord(phone, 'site', site)).toMatchObject({ name: 'Pending' });
});

it('pulls a page again when its records could not be stored', async () => {
  const { phone, colleague } = await startCrew(server);
  const site = await saveSite(colleague);
  await colleague.syncNow();
  const { database } = phone.account;
  await database.runScript(
    `CREATE TRIGGER fail BEFORE INSERT ON sites BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );
  await expect(phone.syncNow()).rejects.toThrow('disk full');
  await database.runScript('DROP TRIGGER fail');

  await phone.syncNow();

  expect(await readRecord(phone, 'site', site)).not.toBeNull();
});

it("hides a record after a colleague's deletion", async () => {
  const { phone, colleague, site } = await startCrew(server);
  await colleague.account.records.remove('site', site.id);
  await colleague.syncNow();

  await phone.syncNow();

  expect(await readRecord(phone, 'site', site)).toBeNull();
});

it('stores the rest of a page that has a record from a newer app, and reports that record', async () => {
  const { phone, colleague } = await startCrew(server);
  const site = await saveSite(colleague);
  await colleague.syncNow();
  phone.interceptor.interceptOnce(
    '/sync/pull',
    rewriteChanges((changes) => [{ entity: 'invoice', record: {} }, ...changes]),
  );

  await phone.syncNow();

  expect(await readRecord(phone, 'site', site)).not.toBeNull();
  expect(phone.syncState.hasUnreadableRecords).toBe(true);
});

it('pulls everything again after an upgrade of the record schemas', async () => {
  const { phone, site } = await startCrew(server);
  await phone.account.database.run(`UPDATE sites SET record = json_remove(record, '$.address')`);
  await updateCheckpoint(phone.account.database, { schemaVersion: 0 });

  await phone.syncNow();

  expect(await readRecord(phone, 'site', site)).toMatchObject({ address: site.address });
});

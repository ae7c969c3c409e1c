import { sql } from 'drizzle-orm';
import { startNewEpoch } from '../../../server/src/sync/epoch';
import { editRecord, readRecord, saveReadingSet, startCrew, syncInOrder } from '../../support/phoneActions';
import { createProtocolClient } from '../../support/server/createProtocolClient';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const DAY_MS = 86_400_000;

const server = setUpTestServer();

/** Returns the company to its state before the first push, as the restore of an old backup does. */
async function restoreEmptyBackup({ member }) {
  for (const tableName of ['pushed_items', 'reading_sets', 'sites']) {
    await server.database.execute(
      sql`delete from ${sql.identifier(tableName)} where company_id = ${member.companyId}`,
    );
  }
  await startNewEpoch(server.database);
}

function listServerRecords({ credentials }, entity) {
  return createProtocolClient(server, credentials.token).pull(entity);
}

it('uploads the records that the backup lacks', async () => {
  const { phone, site, readingSet } = await startCrew(server);
  await restoreEmptyBackup(phone);

  await phone.syncNow();

  expect(await listServerRecords(phone, 'reading_set')).toMatchObject([
    { id: readingSet.id, siteId: site.id },
  ]);
});

it('sends a lost site before the pending set that points to it', async () => {
  const { phone, site } = await startCrew(server);
  await saveReadingSet(phone, { siteId: site.id });
  await restoreEmptyBackup(phone);

  await phone.syncNow();

  const lastPush = phone.interceptor.requests.findLast(({ path }) => path === '/sync/push');
  expect(JSON.parse(lastPush.body).items.map(({ entity }) => entity)).toEqual([
    'site',
    'reading_set',
    'reading_set',
  ]);
});

it('keeps the author of a set when a colleague syncs first', async () => {
  const { phone, colleague } = await startCrew(server);
  await restoreEmptyBackup(phone);

  await syncInOrder(colleague, phone);

  expect(await listServerRecords(phone, 'reading_set')).toMatchObject([{ createdBy: phone.member.userId }]);
});

it('repeats a deletion that a colleague had not pulled', async () => {
  const { phone, colleague, site } = await startCrew(server);
  await phone.account.records.remove('site', site.id);
  await phone.syncNow();
  await restoreEmptyBackup(phone);

  await syncInOrder(colleague, phone, colleague);

  expect(await readRecord(colleague, 'site', site)).toBeNull();
});

describe('an outdated copy on a phone whose clock is a day slow', () => {
  async function requeueOutdatedCopy() {
    const { phone, colleague, site } = await startCrew(server);
    await editRecord(phone, 'site', site, { name: 'Newest' });
    await phone.syncNow();
    await restoreEmptyBackup(phone);
    colleague.interceptor.intercept('/sync/push', ({ body, forward }) =>
      forward({ body: JSON.stringify({ ...JSON.parse(body), sentAt: new Date(Date.now() - DAY_MS) }) }),
    );
    await syncInOrder(phone, colleague);
    return colleague;
  }

  it('does not replace the newest version', async () => {
    const colleague = await requeueOutdatedCopy();

    expect(await listServerRecords(colleague, 'site')).toMatchObject([{ name: 'Newest' }]);
  });

  it('leaves nothing to review', async () => {
    const colleague = await requeueOutdatedCopy();

    expect(colleague.syncState).toMatchObject({ pendingCount: 0, issueCount: 0 });
  });
});

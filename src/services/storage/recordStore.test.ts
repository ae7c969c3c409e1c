import { randomUUID } from 'node:crypto';
import { openTestAccount } from '../../../tests/support/openTestAccount';
import { createRecordStore } from './recordStore';
import { findRecord, selectRecords } from './recordTables';

const SITE = { name: 'Harbor Dental', address: '', lat: null, lng: null };

async function openRecordStore({ companyId = randomUUID() } = {}) {
  const { database } = await openTestAccount();
  const records = createRecordStore({
    database,
    userId: randomUUID(),
    companyId,
    createId: randomUUID,
    onCommit: jest.fn(),
  });
  const getOutboxOps = async () =>
    (await database.getAll('SELECT op FROM outbox ORDER BY sequence')).map(({ op }) => op);
  return { database, records, getOutboxOps };
}

it("appends an Outbox item for each write of a company's record", async () => {
  const { records, getOutboxOps } = await openRecordStore();

  const site = await records.create('site', SITE);
  await records.remove('site', site.id);

  expect(await getOutboxOps()).toEqual(['upsert', 'delete']);
});

it('appends no Outbox item while signed out', async () => {
  const { records, getOutboxOps } = await openRecordStore({ companyId: null });

  await records.create('site', SITE);

  expect(await getOutboxOps()).toEqual([]);
});

it('stores no record when its Outbox item cannot be written', async () => {
  const { database, records } = await openRecordStore();
  await database.runScript('DROP TABLE outbox');

  await expect(records.create('site', SITE)).rejects.toThrow();

  expect(await selectRecords(database, 'site', '')).toEqual([]);
});

it('refuses a record that the server would reject', async () => {
  const { records } = await openRecordStore();

  await expect(records.create('site', { ...SITE, lat: 91 })).rejects.toThrow('lat');
});

it('keeps both of two concurrent updates to different fields', async () => {
  const { database, records } = await openRecordStore();
  const { id } = await records.create('site', SITE);

  await Promise.all([
    records.update('site', id, () => ({ name: 'Renamed' })),
    records.update('site', id, () => ({ address: '41 Dock Road' })),
  ]);

  expect(await findRecord(database, 'site', id)).toMatchObject({ name: 'Renamed', address: '41 Dock Road' });
});

it('keeps a tombstone of a removed record', async () => {
  const { database, records } = await openRecordStore();
  const { id } = await records.create('site', SITE);

  await records.remove('site', id);

  expect(await findRecord(database, 'site', id, { includeDeleted: true })).toMatchObject({ deleted: true });
});

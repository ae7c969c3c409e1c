import { buildEquipment, buildJob, buildSite } from '../../../tests/support/buildCompanyRecords';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { openAccountWithRecords } from '../../../tests/support/openTestAccount';
import { findRecord } from '../storage/recordTables';
import { deleteSite } from './deleteSite';

const site = buildSite();

/** Deletes the site, and returns `record` if it is still there. */
async function findAfterDeletion(entity, record) {
  const { database, records } = await openAccountWithRecords({ site: [site], [entity]: [record] });
  await deleteSite(records, site.id);
  return findRecord(database, entity, record.id);
}

it.each([
  ['the site', 'site', site],
  ['its equipment', 'equipment', buildEquipment({ siteId: site.id })],
  ['its planned job', 'job', buildJob({ siteId: site.id, status: 'planned' })],
])('deletes %s', async (_description, entity, record) => {
  expect(await findAfterDeletion(entity, record)).toBeNull();
});

it.each([
  ['its reading set', 'reading_set', buildReadingSet({ siteId: site.id })],
  ['its completed job', 'job', buildJob({ siteId: site.id, status: 'done' })],
  ["another site's job", 'job', buildJob({ siteId: buildSite().id })],
])('keeps %s', async (_description, entity, record) => {
  expect(await findAfterDeletion(entity, record)).toEqual(record);
});

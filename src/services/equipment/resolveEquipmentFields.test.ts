import { buildRecordFields, buildSite } from '../../../tests/support/buildCompanyRecords';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { openAccountWithRecords, openTestAccount } from '../../../tests/support/openTestAccount';
import { resolveEquipmentFields } from './resolveEquipmentFields';

it("detaches a draft from another account's site", async () => {
  const { database } = await openTestAccount();
  const setup = buildReadingSet({ siteId: buildSite().id, equipmentId: buildRecordFields().id });

  expect(await resolveEquipmentFields(database, setup, 1)).toMatchObject({ siteId: null, equipmentId: null });
});

it('keeps a site that was deleted during the measurement', async () => {
  const site = buildSite({ deleted: true });
  const { database } = await openAccountWithRecords({ site: [site] });

  expect(await resolveEquipmentFields(database, buildReadingSet({ siteId: site.id }), 1)).toMatchObject({
    siteId: site.id,
  });
});

import { putRecords } from '../../src/services/storage/recordTables';
import { buildEquipment, buildJob, buildSite } from './buildCompanyRecords';
import { buildReadingSetFromSignals } from './buildReadingSetFromSignals';
import { openTestAccount } from './openTestAccount';

/** `recordsByEntity` maps entity names to the records that the account starts with. */
export async function openAccountWithRecords(recordsByEntity) {
  const account = await openTestAccount();
  for (const [entity, records] of Object.entries(recordsByEntity)) {
    await putRecords(account.database, entity, records);
  }
  return account;
}

export function saveSite({ records }, overrides = {}) {
  return records.create('site', buildSite(overrides));
}

/** Saves a unit, at a new site unless `overrides` names one. */
export async function saveUnit(account, overrides = {}) {
  const siteId = overrides.siteId ?? (await saveSite(account)).id;
  return account.records.create('equipment', buildEquipment({ siteId, ...overrides }));
}

/** Saves a job for today that is assigned to the account's user. */
export function saveJob({ records, userId }, overrides) {
  return records.create(
    'job',
    buildJob({ scheduledFor: new Date().toISOString(), assignee: userId, ...overrides }),
  );
}

export function saveUnitReadingSet({ records }, unit, overrides = {}) {
  return records.create(
    'reading_set',
    buildReadingSetFromSignals({ siteId: unit.siteId, equipmentId: unit.id, ...overrides }),
  );
}

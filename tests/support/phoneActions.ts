import { randomUUID } from 'node:crypto';
import { reviseReading } from '../../src/services/history/updateReadingSet';
import { findRecord } from '../../src/services/storage/recordTables';
import { discardIssue, retryIssue } from '../../src/services/sync/resolveIssues';
import { listIssues } from '../../src/services/sync/syncIssues';
import { buildEquipment, buildJob, buildSite } from './buildCompanyRecords';
import { buildReadingSet } from './buildReadingSet';
import { buildReadingSetFromSignals } from './buildReadingSetFromSignals';
import { startSignedInPhone } from './startPhone';

export function saveSite(phone, overrides) {
  return phone.account.records.create('site', buildSite(overrides));
}

export function saveReadingSet(phone, overrides) {
  return phone.account.records.create('reading_set', buildReadingSet(overrides));
}

/** Saves a unit, at a new site unless `overrides` names one. */
export async function saveEquipment(phone, overrides = {}) {
  const siteId = overrides.siteId ?? (await saveSite(phone)).id;
  return phone.account.records.create('equipment', buildEquipment({ siteId, ...overrides }));
}

export function saveEquipmentReadingSet(phone, unit, overrides) {
  const readingSet = buildReadingSetFromSignals({ siteId: unit.siteId, equipmentId: unit.id, ...overrides });
  return phone.account.records.create('reading_set', readingSet);
}

/** Saves a job for today that is assigned to the phone's user. */
export function saveJob({ account }, overrides) {
  const job = buildJob({ scheduledFor: new Date().toISOString(), assignee: account.userId, ...overrides });
  return account.records.create('job', job);
}

export function editRecord(phone, entity, { id }, changes) {
  return phone.account.records.update(entity, id, () => changes);
}

export function correctReading(phone, readingSet, slot, valueSI) {
  return reviseReading(phone.account.records, readingSet.id, { id: randomUUID(), slot, valueSI });
}

export function readRecord(phone, entity, { id }) {
  return findRecord(phone.account.database, entity, id);
}

/** Makes the pending edits an hour old, so that request latency cannot decide which of two edits is later. */
export function backdatePendingEdits(phone) {
  return phone.account.database.run('UPDATE outbox SET updated_at = ?', [
    new Date(Date.now() - 3_600_000).toISOString(),
  ]);
}

export async function syncInOrder(...phones) {
  for (const phone of phones) {
    await phone.syncNow();
  }
}

/** Two synced phones of one company that both hold `site` and `readingSet`. Both may edit the set. */
export async function startCrew(api) {
  const phone = await startSignedInPhone(api);
  const colleague = await startSignedInPhone(api, {
    colleagueOf: phone,
    member: { name: 'Dana Okafor', role: 'office' },
  });
  const site = await saveSite(phone);
  const readingSet = await saveReadingSet(phone, { siteId: site.id });
  await syncInOrder(phone, colleague);
  return { phone, colleague, site, readingSet };
}

export function readIssues(phone) {
  return listIssues(phone.account.database);
}

export async function retryFirstIssue(phone) {
  const [issue] = await readIssues(phone);
  await phone.account.database.runTransaction((transaction) => retryIssue(transaction, issue, randomUUID));
}

export async function discardFirstIssue(phone) {
  const [issue] = await readIssues(phone);
  await phone.account.database.runTransaction((transaction) => discardIssue(transaction, issue));
}

/** Makes the server reject the pending site, as it would one from an app with looser rules. */
export function invalidatePendingSite(phone) {
  return phone.account.database.run(
    `UPDATE outbox SET payload = json_set(payload, '$.lat', 91) WHERE entity = 'site'`,
  );
}

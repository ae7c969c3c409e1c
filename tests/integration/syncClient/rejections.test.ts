import {
  discardFirstIssue,
  editRecord,
  invalidatePendingSite,
  readIssues,
  readRecord,
  retryFirstIssue,
  saveReadingSet,
  saveSite,
  startCrew,
} from '../../support/phoneActions';
import { setUpTestServer } from '../../support/server/setUpTestServer';
import { startSignedInPhone } from '../../support/startPhone';

const server = setUpTestServer();

describe('a rejected site', () => {
  async function pushInvalidSite() {
    const phone = await startSignedInPhone(server);
    const site = await saveSite(phone);
    const readingSet = await saveReadingSet(phone, { siteId: site.id });
    const unrelatedSet = await saveReadingSet(phone);
    await invalidatePendingSite(phone);
    await phone.syncNow();
    return { phone, site, readingSet, unrelatedSet };
  }

  async function expectSynced(phone, readingSet) {
    expect((await readRecord(phone, 'reading_set', readingSet)).version).toBeGreaterThan(0);
  }

  it('does not block the items behind it', async () => {
    const { phone, unrelatedSet } = await pushInvalidSite();

    await expectSynced(phone, unrelatedSet);
  });

  it('is kept for review together with its reading set', async () => {
    const { phone } = await pushInvalidSite();

    expect(await readIssues(phone)).toMatchObject([
      { entity: 'site', reason: 'invalid' },
      { entity: 'reading_set', reason: 'missing_parent' },
    ]);
  });

  it('requeues its reading set when it is retried', async () => {
    const { phone, readingSet } = await pushInvalidSite();

    await retryFirstIssue(phone);
    await phone.syncNow();

    await expectSynced(phone, readingSet);
  });

  it('leaves nothing to review after an edit that the server accepts', async () => {
    const { phone, site } = await pushInvalidSite();

    await editRecord(phone, 'site', site, { name: 'Corrected' });
    await phone.syncNow();

    expect(phone.syncState).toMatchObject({ pendingCount: 0, issueCount: 0 });
  });

  it('is removed from the phone when it is discarded', async () => {
    const { phone } = await pushInvalidSite();

    await discardFirstIssue(phone);

    expect(await phone.listRecords('site')).toEqual([]);
  });

  it('lets its reading set sync without it after it is discarded', async () => {
    const { phone, readingSet } = await pushInvalidSite();
    await discardFirstIssue(phone);

    await retryFirstIssue(phone);
    await phone.syncNow();

    await expectSynced(phone, readingSet);
  });
});

it("reverts a technician's edit of a colleague's set and keeps it for review", async () => {
  const { phone, readingSet } = await startCrew(server);
  const technician = await startSignedInPhone(server, { colleagueOf: phone });
  await technician.syncNow();
  await editRecord(technician, 'reading_set', readingSet, { notes: 'Not mine' });

  await technician.syncNow();

  expect(await readRecord(technician, 'reading_set', readingSet)).toMatchObject({ notes: '' });
  expect(await readIssues(technician)).toMatchObject([
    { reason: 'forbidden', payload: { notes: 'Not mine' } },
  ]);
});

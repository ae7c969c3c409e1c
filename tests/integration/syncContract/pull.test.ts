import { PULL_PAGE_SIZE } from '../../../common/sync/limits';
import { buildEquipment, buildJob, buildSite } from '../../support/buildCompanyRecords';
import { buildReadingSet } from '../../support/buildReadingSet';
import { buildPushItem } from '../../support/server/createProtocolClient';
import { SYNC_BACKENDS } from '../../support/server/syncBackends';

describe.each(SYNC_BACKENDS)('pull from $name', ({ setUpBackend }) => {
  const backend = setUpBackend();

  it('starts with the company and its members', async () => {
    const phone = await backend.addPhone();

    const { changes } = await phone.pullPage();

    expect(changes).toMatchObject([
      { entity: 'company', record: { id: phone.member.companyId, name: phone.member.companyName } },
      { entity: 'member', record: { id: phone.member.userId, name: phone.member.name } },
    ]);
  });

  it("returns a colleague's records as pushed, in version order", async () => {
    const author = await backend.addPhone();
    const colleague = await backend.addPhone({ colleagueOf: author });
    await colleague.pullPage();
    const site = await author.save('site', buildSite({ lat: 0.1 + 0.2, lng: -70.2497 }));
    const readingSet = await author.save(
      'reading_set',
      buildReadingSet({ siteId: site.id, values: { liquid_line: 45 } }),
    );
    const job = await author.save('job', buildJob({ siteId: site.id, assignee: colleague.member.userId }));
    const equipment = await author.save('equipment', buildEquipment({ siteId: site.id }));

    const { changes } = await colleague.pullPage();

    expect(changes.map(({ record }) => record)).toEqual([site, readingSet, job, equipment]);
  });

  it.each(['Café "Zoë" 100% \\ 🔧', 'line one\nline two', 'NULL', '{a,b}', "'); drop table sites; --"])(
    'returns the text %j unchanged',
    async (notes) => {
      const phone = await backend.addPhone();
      await phone.save('reading_set', buildReadingSet({ notes }));

      expect(await phone.pull('reading_set')).toMatchObject([{ notes }]);
    },
  );

  it('returns nothing when nothing has changed', async () => {
    const phone = await backend.addPhone();
    const { cursor } = await phone.pullPage();

    expect(await phone.pullPage()).toEqual({ changes: [], cursor, hasMore: false });
  });

  it('returns work that was saved before the last pull and pushed after it', async () => {
    const author = await backend.addPhone();
    const colleague = await backend.addPhone({ colleagueOf: author });
    await colleague.pullPage();

    const site = await author.save('site', buildSite(), { updatedAt: '2020-01-01T09:00:00.000Z' });

    expect(await colleague.pull('site')).toEqual([site]);
  });

  it('returns each record once when a page ends inside one batch', async () => {
    const phone = await backend.addPhone();
    const sites = Array.from({ length: PULL_PAGE_SIZE }, () => buildSite());
    await phone.push(sites.map((site) => buildPushItem('site', site)));

    const pulledSites = await phone.pull('site');

    expect(pulledSites.map(({ id }) => id)).toEqual(sites.map(({ id }) => id));
  });

  it('returns at most the requested number of records', async () => {
    const phone = await backend.addPhone();

    const page = await phone.sendRequest('/sync/pull?limit=1');

    expect(page).toMatchObject({ changes: [{ entity: 'company' }], hasMore: true });
  });

  it('returns a deleted record as a tombstone', async () => {
    const phone = await backend.addPhone();
    const site = await phone.save('site', buildSite());

    await phone.save('site', { ...site, deleted: true });

    expect(await phone.pull('site')).toMatchObject([{ id: site.id, deleted: true }]);
  });

  it('names the parameter of a malformed cursor', async () => {
    const phone = await backend.addPhone();

    const pull = phone.sendRequest('/sync/pull?since=2027-01-08');

    await expect(pull).rejects.toMatchObject({ status: 400, message: expect.stringContaining('since') });
  });

  it('refuses a cursor from an earlier epoch', async () => {
    const phone = await backend.addPhone();
    await phone.pullPage();

    await backend.startNewEpoch();

    await expect(phone.pullPage()).rejects.toMatchObject({ status: 409, code: 'epoch_changed' });
  });

  it('reports a new epoch to a phone that has pushed but never pulled', async () => {
    const phone = await backend.addPhone();
    await phone.save('site', buildSite());

    await backend.startNewEpoch();

    await expect(phone.push([])).rejects.toMatchObject({ code: 'epoch_changed' });
  });
});

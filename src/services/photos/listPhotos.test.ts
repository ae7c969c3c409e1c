import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { openTestAccount } from '../../../tests/support/openTestAccount';
import { addTestPhoto } from '../../../tests/support/testPhotos';
import { listPhotos } from './listPhotos';

let account, siteId, setId;

beforeEach(async () => {
  account = await openTestAccount();
  siteId = (await account.records.create('site', buildSite())).id;
  setId = (await account.records.create('reading_set', buildReadingSet({ siteId }))).id;
});

it('lists the photos of a site and of its reading sets, newest first', async () => {
  const sitePhoto = await addTestPhoto(account, { siteId, takenAt: '2027-01-04T09:00:00.000Z' });
  const setPhoto = await addTestPhoto(account, { setId, takenAt: '2027-01-04T10:00:00.000Z' });

  expect(await listPhotos(account.database, { siteId })).toMatchObject([setPhoto, sitePhoto]);
});

it("does not list a site's own photo for its reading set", async () => {
  await addTestPhoto(account, { siteId });

  expect(await listPhotos(account.database, { setIds: [setId] })).toEqual([]);
});

it('removes the photos of a detached reading set from the site', async () => {
  await addTestPhoto(account, { setId });

  await account.records.update('reading_set', setId, () => ({ siteId: null }));

  expect(await listPhotos(account.database, { siteId })).toEqual([]);
});

it('removes the photos of a deleted reading set from the site', async () => {
  await addTestPhoto(account, { setId });

  await account.records.remove('reading_set', setId);

  expect(await listPhotos(account.database, { siteId })).toEqual([]);
});

it("keeps a reading set's photos when its site is deleted", async () => {
  const photo = await addTestPhoto(account, { setId });

  await account.records.remove('site', siteId);

  expect(await listPhotos(account.database, { setIds: [setId] })).toMatchObject([photo]);
});

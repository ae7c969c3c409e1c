import { eq } from 'drizzle-orm';
import { removeMember } from '../../server/src/companies/members';
import { addUsedBytes } from '../../server/src/photos/photoQueries';
import { photos } from '../../server/src/photos/tables';
import { startNewEpoch } from '../../server/src/sync/epoch';
import { loadPhotoUri } from '../../src/services/photos/photoFiles';
import { buildSite } from '../support/buildCompanyRecords';
import { buildReadingSet } from '../support/buildReadingSet';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { waitUntil } from '../support/server/waitUntil';
import { startSignedInPhone } from '../support/startPhone';
import { addTestPhoto, findListedPhoto } from '../support/testPhotos';

const QUOTA_BYTES = 1e9;

const server = setUpTestServer({ PHOTO_QUOTA_GB: '1' });
let phone, siteId;
/** Receives the phone's `POST /photos` requests, so that a test can delay or drop one. */
let fetchUpload;

beforeEach(async () => {
  fetchUpload = jest.fn(fetch);
  const routeRequest = (url, init) => (url.includes('/photos?') ? fetchUpload : fetch)(url, init);
  phone = await startSignedInPhone(server, { adapters: { fetch: routeRequest } });
  siteId = (await phone.account.records.create('site', buildSite())).id;
});

const addSitePhoto = (bytes?) => addTestPhoto(phone.account, { siteId }, bytes);
const listServerPhotos = () =>
  server.database.select().from(photos).where(eq(photos.companyId, phone.member.companyId));

async function addUploadedPhoto() {
  const photo = await addSitePhoto();
  await phone.syncNow();
  return photo;
}

function runDuringNextUpload(action) {
  fetchUpload.mockImplementationOnce(async (url, init) => {
    await action();
    return fetch(url, init);
  });
}

async function syncWithLostUploadResponse() {
  fetchUpload.mockImplementationOnce(async (url, init) => {
    await fetch(url, init);
    throw new TypeError('Network request failed');
  });
  await phone.crew.sync.trySync();
}

describe('upload', () => {
  it('counts a photo as pending work until it is uploaded', async () => {
    await phone.syncNow();
    await addSitePhoto();
    await phone.crew.sync.refreshState();
    expect(phone.syncState.pendingCount).toBe(1);

    await phone.syncNow();

    expect(phone.syncState.pendingCount).toBe(0);
  });

  it('uploads a photo that was queued before a restart', async () => {
    const photo = await addSitePhoto();
    phone = await phone.restart();

    await phone.syncNow();

    expect(await findListedPhoto(phone.account, photo)).toMatchObject({ uploadState: 'uploaded' });
  });

  it('does not repeat an upload whose response was lost', async () => {
    const photo = await addSitePhoto();
    await syncWithLostUploadResponse();

    await phone.syncNow();

    expect(fetchUpload).toHaveBeenCalledTimes(1);
    expect(await findListedPhoto(phone.account, photo)).toMatchObject({ uploadState: 'uploaded' });
  });

  it('waits for the first sync of a reading set that is saved during an upload', async () => {
    let setPhoto;
    runDuringNextUpload(async () => {
      const readingSet = await phone.account.records.create('reading_set', buildReadingSet());
      setPhoto = await addTestPhoto(phone.account, { setId: readingSet.id });
    });

    await addUploadedPhoto();

    expect(await findListedPhoto(phone.account, setPhoto)).toMatchObject({ uploadState: 'pending' });
  });

  it('syncs a reading set while an upload is stalled', async () => {
    let syncedSet;
    runDuringNextUpload(async () => {
      await phone.account.records.create('reading_set', buildReadingSet());
      void phone.crew.sync.trySync();
      syncedSet = await waitUntil(async () =>
        (await phone.listRecords('reading_set')).find(({ version }) => version > 0),
      );
    });

    await addUploadedPhoto();

    expect(syncedSet).toBeDefined();
  });
});

describe('failed upload', () => {
  it('does not block the photos behind it', async () => {
    await addSitePhoto(Buffer.from('damaged'));

    const photo = await addUploadedPhoto();

    expect(await listServerPhotos()).toMatchObject([{ id: photo.id }]);
  });

  it.each([
    ['file_missing', () => phone.account.photos.files.removeAll()],
    ['quota_exceeded', () => addUsedBytes(server.database, phone.member.companyId, QUOTA_BYTES)],
    ['too_large', () => fetchUpload.mockResolvedValueOnce(new Response('<html>', { status: 413 }))],
  ])('has the reason %s', async (uploadFailure, arrangeFailure) => {
    const photo = await addSitePhoto();
    await arrangeFailure();

    await phone.syncNow();

    expect(await findListedPhoto(phone.account, photo)).toMatchObject({
      uploadState: 'failed',
      uploadFailure,
    });
  });

  it('stays pending after a server error', async () => {
    const photo = await addSitePhoto();
    fetchUpload.mockResolvedValueOnce(new Response('Bad gateway', { status: 502 }));

    await phone.crew.sync.trySync();

    expect(await findListedPhoto(phone.account, photo)).toMatchObject({ uploadState: 'pending' });
  });

  it('stops counting as pending when its site is deleted', async () => {
    await addSitePhoto(Buffer.from('damaged'));
    await phone.syncNow();
    expect(phone.syncState.pendingCount).toBe(1);

    await phone.account.records.remove('site', siteId);
    await phone.syncNow();

    expect(phone.syncState.pendingCount).toBe(0);
  });
});

describe('deletion', () => {
  it('hides the photo before the server knows', async () => {
    const photo = await addUploadedPhoto();

    await phone.account.photos.remove(photo.id);

    expect(await findListedPhoto(phone.account, photo)).toBeUndefined();
  });

  it('never uploads a photo that was deleted while it waited', async () => {
    const photo = await addSitePhoto();

    await phone.account.photos.remove(photo.id);
    await phone.syncNow();

    expect(fetchUpload).not.toHaveBeenCalled();
    expect(await findListedPhoto(phone.account, photo)).toBeUndefined();
  });

  it('leaves nothing pending for a photo that the server never had', async () => {
    const photo = await addSitePhoto();

    await phone.account.photos.remove(photo.id);
    await phone.syncNow();

    expect(phone.syncState.pendingCount).toBe(0);
  });

  it('reaches a photo whose upload was not acknowledged', async () => {
    const photo = await addSitePhoto();
    await syncWithLostUploadResponse();

    await phone.account.photos.remove(photo.id);
    await phone.syncNow();

    expect(await listServerPhotos()).toMatchObject([{ deleted: true }]);
  });

  it('reaches a photo that is deleted during its upload', async () => {
    const photo = await addSitePhoto();
    runDuringNextUpload(() => phone.account.photos.remove(photo.id));

    await phone.syncNow();

    expect(await listServerPhotos()).toMatchObject([{ deleted: true }]);
  });
});

describe("a teammate's phone", () => {
  let photo, teammate;

  beforeEach(async () => {
    photo = await addUploadedPhoto();
    teammate = await startSignedInPhone(server, { colleagueOf: phone });
    await teammate.syncNow();
  });

  const loadThumbnail = () =>
    loadPhotoUri({ files: teammate.account.photos.files, api: teammate.crew.api }, photo.id, 'thumbnail');

  it('lists the photo without downloading it', async () => {
    expect(await findListedPhoto(teammate.account, photo)).toMatchObject({ uploadState: 'uploaded' });
    expect(await teammate.account.photos.files.listFileNames()).toEqual([]);
  });

  it('keeps a downloaded image for offline use', async () => {
    const uri = await loadThumbnail();

    teammate.setConnected(false);

    expect(await loadThumbnail()).toBe(uri);
  });

  it('shows the photo again when the server refuses its deletion', async () => {
    await teammate.account.photos.remove(photo.id);

    await teammate.syncNow();

    expect(await findListedPhoto(teammate.account, photo)).toBeDefined();
  });
});

describe('after a server restore', () => {
  it('uploads only the photo that the backup lacks', async () => {
    await addUploadedPhoto();
    const lostPhoto = await addUploadedPhoto();
    await server.database.delete(photos).where(eq(photos.id, lostPhoto.id));
    await startNewEpoch(server.database);
    fetchUpload.mockClear();

    await phone.syncNow();

    expect(fetchUpload).toHaveBeenCalledTimes(1);
    expect(await listServerPhotos()).toHaveLength(2);
  });
});

describe('after removal from the company', () => {
  async function syncAsRemovedMember() {
    await removeMember(server.database, phone.member);
    await phone.crew.sync.trySync();
    await waitUntil(() => phone.services.sessionStore.state.getState().erasureNotice);
  }

  it("erases the company's photo files", async () => {
    const { files } = phone.account.photos;
    await addUploadedPhoto();

    await syncAsRemovedMember();

    expect(await files.listFileNames()).toEqual([]);
  });

  it('keeps the photo of a never-synced reading set in the signed-out history', async () => {
    const readingSet = await phone.account.records.create('reading_set', buildReadingSet());
    const photo = await addTestPhoto(phone.account, { setId: readingSet.id });

    await syncAsRemovedMember();

    expect(await findListedPhoto(phone.account, photo)).toMatchObject({ uploadState: 'local' });
  });
});

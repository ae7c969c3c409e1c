import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../../common/api/photos';
import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { createProtocolClient } from '../../../tests/support/server/createProtocolClient';
import { buildImage, buildUploadRequest, uploadTestPhoto } from '../../../tests/support/server/photoRequests';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { addUsedBytes, getUsedByteCount } from './photoQueries';

const QUOTA_BYTES = 1e9;

const server = setUpTestServer({ PHOTO_QUOTA_GB: '1' });
let token, member, client, site;

beforeEach(async () => {
  ({ token, member } = await server.addMember());
  client = createProtocolClient(server, token);
  site = await client.save('site', buildSite());
});

afterEach(() => jest.restoreAllMocks());

const uploadSitePhoto = (upload?: Buffer) => uploadTestPhoto(server, token, { siteId: site.id }, upload);

/** Returns the response body, which is a record or an error. */
async function postPhoto(query, upload?: Buffer) {
  return (
    await server.request('POST /photos', { ...(await buildUploadRequest(query, upload)), token })
  ).json();
}

describe('POST /photos', () => {
  it('publishes the record to the company', async () => {
    const photo = await uploadSitePhoto();

    expect(await client.pull('photo')).toEqual([photo]);
  });

  it('records who took the photo and when', async () => {
    const takenAt = '2027-01-04T09:41:00.000Z';

    expect(await postPhoto({ siteId: site.id, takenAt })).toMatchObject({
      createdBy: member.userId,
      takenAt,
    });
  });

  it('attaches a photo to a reading set that has no site', async () => {
    const readingSet = await client.save('reading_set', buildReadingSet());

    expect(await postPhoto({ setId: readingSet.id })).toMatchObject({ setId: readingSet.id, siteId: null });
  });

  it('accepts a photo of a site that was deleted meanwhile', async () => {
    await client.save('site', { ...site, deleted: true });

    expect(await postPhoto({ siteId: site.id })).toMatchObject({ siteId: site.id });
  });

  it('answers a retry with the stored record', async () => {
    const photo = await uploadSitePhoto();

    expect(await postPhoto({ id: photo.id, siteId: site.id })).toEqual(photo);
  });

  it('stores one record for concurrent retries', async () => {
    const query = { id: randomUUID(), siteId: site.id };

    const photos = await Promise.all([postPhoto(query), postPhoto(query), postPhoto(query)]);

    expect(photos).toEqual(Array(3).fill((await client.pull('photo'))[0]));
  });

  it('does not restore a deleted photo on a retry', async () => {
    const { id } = await uploadSitePhoto();
    await server.request(`DELETE /photos/${id}`, { token });

    expect(await postPhoto({ id, siteId: site.id })).toMatchObject({ deleted: true });
  });

  it('refuses another image under the same id', async () => {
    const { id } = await uploadSitePhoto();
    const otherImage = await buildImage({ background: 'red' }).toBuffer();

    expect(await postPhoto({ id, siteId: site.id }, otherImage)).toMatchObject({ code: 'id_conflict' });
  });

  it('refuses a body that does not match its checksum', async () => {
    const query = { siteId: site.id, checksum: '0'.repeat(64) };

    expect(await postPhoto(query)).toMatchObject({ code: 'checksum_mismatch' });
  });

  it("refuses another company's reading set", async () => {
    const outsider = createProtocolClient(server, (await server.addMember()).token);
    const readingSet = await outsider.save('reading_set', buildReadingSet());

    expect(await postPhoto({ setId: readingSet.id })).toMatchObject({ code: 'not_found' });
  });

  it('refuses a photo with no site or reading set', async () => {
    expect((await postPhoto({})).message).toMatch('Exactly one of siteId and setId');
  });

  it('refuses a takenAt that PostgreSQL cannot store', async () => {
    expect(await postPhoto({ siteId: site.id, takenAt: '0000-01-01T00:00:00.000Z' })).toEqual({
      code: 'invalid_request',
      message: 'querystring.takenAt: must be in 1970 or later',
    });
  });

  it('refuses a file that is not an image', async () => {
    expect(await postPhoto({ siteId: site.id }, Buffer.from('%PDF-1.7'))).toEqual({
      code: 'unsupported_media_type',
      message: 'body: must be a complete JPEG image',
    });
  });

  it('refuses a request without a body', async () => {
    const { query } = await buildUploadRequest({ siteId: site.id });

    const response = await server.request('POST /photos', { query, token });

    expect(response.json()).toEqual({ code: 'invalid_request', message: 'body: must be sent as image/jpeg' });
  });

  it('refuses a file above the byte limit', async () => {
    expect(await postPhoto({ siteId: site.id }, Buffer.alloc(MAX_PHOTO_BYTES + 1))).toEqual({
      code: 'payload_too_large',
      message: `body: the limit is ${MAX_PHOTO_BYTES} bytes`,
    });
  });

  it('refuses the photo after the one that fills the quota', async () => {
    await addUsedBytes(server.database, member.companyId, QUOTA_BYTES - 1);
    await uploadSitePhoto();

    expect(await postPhoto({ siteId: site.id })).toMatchObject({ code: 'quota_exceeded' });
  });

  it('does not count a retry against the quota', async () => {
    const { id } = await uploadSitePhoto();
    const expectedByteCount = await getUsedByteCount(server.database, member.companyId);

    await postPhoto({ id, siteId: site.id });

    expect(await getUsedByteCount(server.database, member.companyId)).toBe(expectedByteCount);
  });

  it('refuses the 601st request of a minute', async () => {
    for (let index = 0; index < 600; index += 1) {
      await server.request('POST /photos', { token });
    }

    expect(await postPhoto({ siteId: site.id })).toMatchObject({ code: 'rate_limited' });
  });

  it('publishes no record when the media store fails', async () => {
    jest.spyOn(server.dependencies.mediaStore, 'write').mockRejectedValue(new Error('ENOSPC'));

    expect(await postPhoto({ siteId: site.id })).toMatchObject({ code: 'internal_error' });
    expect(await client.pull('photo')).toEqual([]);
  });
});

describe('GET /photos/:id', () => {
  it.each([
    ['full', 1000],
    ['thumbnail', 480],
  ])('sends the %s variant to a teammate', async (variant, width) => {
    const { id } = await uploadSitePhoto(await buildImage({ width: 1000 }).toBuffer());
    const teammate = await server.addMember({ companyId: member.companyId });

    const response = await server.request(`GET /photos/${id}`, { query: { variant }, token: teammate.token });

    expect(response.headers['content-type']).toBe('image/jpeg');
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({ format: 'jpeg', width });
  });

  it('does not send a deleted photo', async () => {
    const { id } = await uploadSitePhoto();
    await server.request(`DELETE /photos/${id}`, { token });

    expect((await server.request(`GET /photos/${id}`, { token })).statusCode).toBe(404);
  });
});

describe('DELETE /photos/:id', () => {
  it('publishes a tombstone', async () => {
    const { id } = await uploadSitePhoto();
    await client.pull('photo');

    await server.request(`DELETE /photos/${id}`, { token });

    expect(await client.pull('photo')).toMatchObject([{ id, deleted: true }]);
  });

  it('answers a retry with the same tombstone', async () => {
    const { id } = await uploadSitePhoto();
    const firstResponse = await server.request(`DELETE /photos/${id}`, { token });

    const secondResponse = await server.request(`DELETE /photos/${id}`, { token });

    expect(secondResponse.json()).toEqual(firstResponse.json());
  });

  it.each([
    ['tech', 403],
    ['office', 200],
    ['admin', 200],
  ] as const)("answers a %s who deletes a teammate's photo with %d", async (role, expectedStatus) => {
    const { id } = await uploadSitePhoto();
    const teammate = await server.addMember({ companyId: member.companyId, role });

    const response = await server.request(`DELETE /photos/${id}`, { token: teammate.token });

    expect(response.statusCode).toBe(expectedStatus);
  });
});

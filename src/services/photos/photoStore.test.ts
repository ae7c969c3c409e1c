import { randomUUID } from 'node:crypto';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { createTestAdapters } from '../../../tests/support/createTestAdapters';
import { openTestAccount } from '../../../tests/support/openTestAccount';
import { addTestPhoto, findListedPhoto } from '../../../tests/support/testPhotos';
import { copyToCompany } from '../session/copyToCompany';
import { copySetPhotos } from './copySetPhotos';
import { listPhotos } from './listPhotos';

const COMPANY_IDENTITY = { userId: randomUUID(), companyId: randomUUID() };

async function openAccountWithSet(options?) {
  const account = await openTestAccount(options);
  const { id: setId } = await account.records.create('reading_set', buildReadingSet());
  return { account, setId, photos: account.photos };
}

it('does not queue a photo that is taken while signed out', async () => {
  const { account, setId } = await openAccountWithSet();

  const photo = await addTestPhoto(account, { setId });

  expect(await findListedPhoto(account, photo)).toMatchObject({ uploadState: 'local' });
});

it("keeps each account's files in its own directory", async () => {
  const adapters = createTestAdapters();
  const { account, setId } = await openAccountWithSet({ adapters, identity: COMPANY_IDENTITY });
  const localAccount = await openTestAccount({ adapters });

  await addTestPhoto(account, { setId });

  expect(await localAccount.photos.files.listFileNames()).toEqual([]);
});

it('saves no record if the file cannot be written', async () => {
  const { account, setId, photos } = await openAccountWithSet();
  jest.spyOn(photos.files, 'write').mockRejectedValue(new Error('ENOSPC'));

  await expect(addTestPhoto(account, { setId })).rejects.toThrow('ENOSPC');

  expect(await listPhotos(account.database, { setIds: [setId] })).toEqual([]);
});

it('removes the file of a deleted photo', async () => {
  const { account, setId, photos } = await openAccountWithSet();
  const photo = await addTestPhoto(account, { setId });

  await photos.remove(photo.id);

  expect(await photos.files.listFileNames()).toEqual([]);
});

describe('removeUnreferencedFiles', () => {
  it('removes only the file that an interrupted save left', async () => {
    const { account, setId, photos } = await openAccountWithSet();
    const photo = await addTestPhoto(account, { setId });
    await photos.files.write(`${randomUUID()}-full.jpg`, new Uint8Array(1));

    await photos.removeUnreferencedFiles();

    expect(await photos.files.listFileNames()).toEqual([`${photo.id}-full.jpg`]);
  });

  it('removes the files of a deleted reading set', async () => {
    const { account, setId, photos } = await openAccountWithSet();
    await addTestPhoto(account, { setId });
    await account.records.remove('reading_set', setId);

    await photos.removeUnreferencedFiles();

    expect(await photos.files.listFileNames()).toEqual([]);
  });

  it('keeps the file of a queued upload whose reading set is deleted', async () => {
    const { account, setId, photos } = await openAccountWithSet({ identity: COMPANY_IDENTITY });
    await addTestPhoto(account, { setId });
    await account.records.remove('reading_set', setId);

    await photos.removeUnreferencedFiles();

    expect(await photos.files.listFileNames()).toHaveLength(1);
  });
});

describe('copySetPhotos', () => {
  it("queues a set's photos, with their time, when the set is copied to the company", async () => {
    const { account: localAccount, setId } = await openAccountWithSet();
    const companyAccount = await openTestAccount({ identity: COMPANY_IDENTITY });
    const takenAt = '2027-01-04T09:00:00.000Z';
    await addTestPhoto(localAccount, { setId, takenAt });

    await copyToCompany({ localAccount, companyAccount }, buildReadingSet({ id: setId }), randomUUID);

    expect(await listPhotos(companyAccount.database, { setIds: [setId] })).toMatchObject([
      { takenAt, createdBy: COMPANY_IDENTITY.userId, uploadState: 'pending' },
    ]);
  });

  it('makes no duplicate when it is repeated for a set that kept its id', async () => {
    const source = await openAccountWithSet({ identity: COMPANY_IDENTITY });
    const target = { account: await openTestAccount(), setId: source.setId };
    await addTestPhoto(source.account, { setId: source.setId });

    await copySetPhotos(source, target);
    await copySetPhotos(source, target);

    expect(await listPhotos(target.account.database, { setIds: [target.setId] })).toHaveLength(1);
  });
});

import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { createNodeDatabaseFiles } from '../../../dev/device/nodeDatabaseFiles';
import { removeMember, updateMember } from '../../../server/src/companies/members';
import { requestSignInCode } from '../../../src/services/auth/authRequests';
import { copyToCompany } from '../../../src/services/session/copyToCompany';
import { buildReadingSet } from '../../support/buildReadingSet';
import { createTemporaryDirectory } from '../../support/cleanup';
import { editRecord, saveReadingSet, saveSite, startCrew } from '../../support/phoneActions';
import { setUpTestServer } from '../../support/server/setUpTestServer';
import { waitUntil } from '../../support/server/waitUntil';
import { startSignedInPhone } from '../../support/startPhone';

const server = setUpTestServer();

describe('an inactive seat', () => {
  async function deactivateSeat() {
    const phone = await startSignedInPhone(server);
    await saveSite(phone);
    await updateMember(server.database, phone.member, { seatActive: false });
    await phone.crew.sync.trySync();
    return phone;
  }

  it('keeps the Outbox and is remembered after a restart', async () => {
    const phone = await (await deactivateSeat()).restart();

    expect(phone.member.seatActive).toBe(false);
    expect(phone.syncState.pendingCount).toBe(1);
  });

  it('uploads nothing more', async () => {
    const phone = await deactivateSeat();
    phone.interceptor.requests.length = 0;

    await phone.crew.sync.trySync();

    expect(phone.interceptor.requests.map(({ path }) => path)).toEqual(['/auth/member']);
  });

  it('resumes sync after its renewal', async () => {
    const phone = await deactivateSeat();
    await updateMember(server.database, phone.member, { seatActive: true });

    await phone.syncNow();

    expect(phone.member.seatActive).toBe(true);
    expect(phone.syncState.pendingCount).toBe(0);
  });
});

it.each([401, 403])('keeps the session after a %d from a proxy', async (status) => {
  const phone = await startSignedInPhone(server);
  phone.interceptor.intercept('/sync/pull', () => new Response('<h1>Blocked</h1>', { status }));

  await phone.crew.sync.trySync();

  expect(phone.crew.membership.getState()).toMatchObject({
    isSignInRequired: false,
    member: { seatActive: true },
  });
});

it('learns of a new role from a pull', async () => {
  const phone = await startSignedInPhone(server);
  await updateMember(server.database, phone.member, { role: 'admin' });

  await phone.syncNow();

  expect(phone.member.role).toBe('admin');
});

describe('a removed member', () => {
  async function startObservedPhone() {
    const directory = createTemporaryDirectory();
    const phone = await startSignedInPhone(server, {
      adapters: { databaseFiles: createNodeDatabaseFiles(directory) },
    });
    const { member } = phone;
    const listCompanyFiles = () =>
      readdirSync(directory).filter((fileName) => fileName.includes(member.companyId));
    await saveSite(phone);
    expect(listCompanyFiles()).not.toEqual([]);
    return { phone, member, listCompanyFiles };
  }

  /** Returns the erasure notice. */
  async function removeAndSync(phone) {
    await removeMember(server.database, phone.member);
    await phone.crew.sync.trySync();
    return waitUntil(() => phone.services.sessionStore.state.getState().erasureNotice);
  }

  it("loses the company's database", async () => {
    const { phone, listCompanyFiles } = await startObservedPhone();

    await removeAndSync(phone);

    expect(listCompanyFiles()).toEqual([]);
  });

  it('keeps only the never-synced sets, without their company and site', async () => {
    const { phone, site, readingSet: syncedSet } = await startCrew(server);
    await editRecord(phone, 'reading_set', syncedSet, { notes: 'Pending edit' });
    const { id, readings } = await saveReadingSet(phone, { siteId: site.id });

    await removeAndSync(phone);

    expect(await phone.listRecords('reading_set')).toMatchObject([
      { id, readings, siteId: null, companyId: null, createdBy: 'local' },
    ]);
  });

  it('keeps the photos of a never-synced set', async () => {
    const phone = await startSignedInPhone(server);
    const readingSet = await saveReadingSet(phone);
    await phone.account.photos.create({ setId: readingSet.id }, new Uint8Array([1]));

    const notice = await removeAndSync(phone);

    expect(await phone.listRecords('photo')).toMatchObject([{ setId: readingSet.id }]);
    expect(notice.discardedChangeCount).toBe(0);
  });

  describe('with an unsynced copy of a signed-out set', () => {
    async function copyPersonalSet() {
      const phone = await startSignedInPhone(server);
      const { localAccount } = phone.services.sessionStore.state.getState().session;
      const original = await localAccount.records.create('reading_set', buildReadingSet({ notes: 'Copied' }));
      await copyToCompany({ localAccount, companyAccount: phone.account }, original, randomUUID);
      return { phone, localAccount, original };
    }

    it('gets no duplicate', async () => {
      const { phone } = await copyPersonalSet();

      await removeAndSync(phone);

      expect(await phone.listRecords('reading_set')).toHaveLength(1);
    });

    it('keeps both versions if the original was edited since', async () => {
      const { phone, localAccount, original } = await copyPersonalSet();
      await localAccount.records.update('reading_set', original.id, () => ({ notes: 'Edited' }));

      await removeAndSync(phone);

      const readingSets = await phone.listRecords('reading_set');
      expect(readingSets.map(({ notes }) => notes).sort()).toEqual(['Copied', 'Edited']);
    });
  });

  it('finishes an interrupted erasure without a duplicate set', async () => {
    const { phone, listCompanyFiles } = await startObservedPhone();
    await saveReadingSet(phone);
    jest.spyOn(phone.adapters.databaseFiles, 'remove').mockRejectedValueOnce(new Error('Interrupted'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await removeMember(server.database, phone.member);
    await phone.crew.sync.trySync();
    const restartedPhone = await phone.restart();

    await restartedPhone.crew.sync.trySync();

    await waitUntil(() => listCompanyFiles().length === 0);
    expect(await restartedPhone.listRecords('reading_set')).toHaveLength(1);
  });

  it("loses the company's database at the next sign-in after a sign-out", async () => {
    const { phone, member, listCompanyFiles } = await startObservedPhone();
    const { sessionStore, publicApi } = phone.services;
    await sessionStore.signOut();
    await removeMember(server.database, member);
    await requestSignInCode(publicApi, { email: member.email });
    const { signInCode } = await server.takeEmail(member.email);

    await expect(sessionStore.signIn({ email: member.email, code: signInCode })).rejects.toThrow(
      'membership_ended',
    );

    expect(listCompanyFiles()).toEqual([]);
  });

  it("loses the former company's database at a sign-in to a new company", async () => {
    const { phone, member, listCompanyFiles } = await startObservedPhone();
    await removeMember(server.database, member);

    await phone.services.sessionStore.startSession(await server.addMember({ email: member.email }));

    expect(listCompanyFiles()).toEqual([]);
  });
});

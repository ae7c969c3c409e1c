import { createSession, revokeMemberSessions } from '../../../server/src/auth/sessions';
import { createSetup } from '../../../src/services/measurement/measurementDraft';
import { readRecord, saveReadingSet, saveSite, startCrew, syncInOrder } from '../../support/phoneActions';
import { setUpTestServer } from '../../support/server/setUpTestServer';
import { waitUntil } from '../../support/server/waitUntil';
import { createConnectedAdapters, startPhone, startSignedInPhone } from '../../support/startPhone';

const server = setUpTestServer();

async function signInAgain({ services, credentials: { member } }) {
  await services.sessionStore.startSession({ member, token: await createSession(server.database, member) });
}

describe('sign-out', () => {
  it('keeps pending work for the next sign-in', async () => {
    const { phone, colleague } = await startCrew(server);
    const site = await saveSite(phone);

    await phone.services.sessionStore.signOut();
    await signInAgain(phone);
    await syncInOrder(phone, colleague);

    expect(await readRecord(colleague, 'site', site)).not.toBeNull();
  });

  it('revokes the token', async () => {
    const phone = await startSignedInPhone(server);
    const isTokenRefused = async () =>
      (await server.request('GET /auth/member', phone.credentials)).statusCode === 401;

    await phone.services.sessionStore.signOut();

    expect(await waitUntil(isTokenRefused)).toBe(true);
  });

  it('works offline and outlasts a restart', async () => {
    const phone = await startSignedInPhone(server);
    phone.setConnected(false);

    await phone.services.sessionStore.signOut();

    expect((await phone.restart()).crew).toBeNull();
  });

  it('aborts a sync that is running', async () => {
    const phone = await startSignedInPhone(server);
    phone.interceptor.interceptOnce('/sync/pull', async ({ forward }) => {
      void phone.services.sessionStore.signOut();
      await waitUntil(() => phone.crew === null);
      return forward();
    });

    await expect(phone.syncNow()).rejects.toMatchObject({ failure: { code: 'aborted' } });
  });

  it("removes the company's site from the measurement in progress", async () => {
    const { phone, site } = await startCrew(server);
    const { measurementStore, settingsStore, sessionStore } = phone.services;
    measurementStore.startDraft({
      ...createSetup(settingsStore.state.getState().rememberedSetup),
      siteId: site.id,
    });

    await sessionStore.signOut();

    expect(measurementStore.state.getState().draft.setup.siteId).toBeNull();
  });
});

describe('a second user on the same phone', () => {
  it("neither sees nor sends the first user's pending work", async () => {
    const phone = await startSignedInPhone(server);
    await saveSite(phone);

    await phone.services.sessionStore.startSession(
      await server.addMember({ companyId: phone.member.companyId }),
    );
    await phone.syncNow();

    expect(await phone.listRecords('site')).toEqual([]);
  });

  it('pulls from the beginning', async () => {
    const { phone, colleague, site } = await startCrew(server);

    await phone.services.sessionStore.startSession(colleague.credentials);
    await phone.syncNow();

    expect(await readRecord(phone, 'site', site)).not.toBeNull();
  });
});

it('does not upload the signed-out history at sign-in', async () => {
  const phone = await startPhone(createConnectedAdapters(server));
  await saveReadingSet(phone);

  await phone.services.sessionStore.startSession(await server.addMember());
  await phone.syncNow();

  expect(phone.interceptor.requests.map(({ path }) => path)).toEqual(['/sync/pull']);
});

it('asks for a sign-in after a 401 and keeps the pending work', async () => {
  const phone = await startSignedInPhone(server);
  await saveSite(phone);
  await revokeMemberSessions(server.database, phone.member);

  await phone.crew.sync.trySync();

  expect(phone.crew.membership.getState().isSignInRequired).toBe(true);
  expect(phone.syncState.pendingCount).toBe(1);
});

it('launches with its records and asks for a sign-in when the token cannot be read', async () => {
  const { phone, site } = await startCrew(server);
  phone.adapters.secureStorage.getItem = () => Promise.reject(new Error('Could not decrypt the value'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const restartedPhone = await phone.restart();

  expect(restartedPhone.crew.membership.getState().isSignInRequired).toBe(true);
  expect(await readRecord(restartedPhone, 'site', site)).not.toBeNull();
});

it('clears a token that the keychain kept through a reinstall', async () => {
  const { secureStorage } = (await startSignedInPhone(server)).adapters;
  expect(await secureStorage.getItem('bearerToken')).not.toBeNull();

  await startPhone(createConnectedAdapters(server, { secureStorage }));

  expect(await secureStorage.getItem('bearerToken')).toBeNull();
});

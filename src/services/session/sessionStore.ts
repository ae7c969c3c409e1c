import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CurrentMember, VerifyRequest, VerifyResponse } from '../../../common/api/auth';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { getApiFailure } from '../api/apiFailure';
import { endMembership, revokeToken, verifySignInCode } from '../auth/authRequests';
import { createTokenStore } from '../auth/tokenStore';
import type { DeviceAdapters } from '../device/deviceAdapters';
import { createAccountServices, getAccountId, LOCAL_IDENTITY, type AccountServices } from './accountServices';
import { createCrewServices, type CrewServices } from './crewServices';
import { eraseAccount } from './eraseAccount';
import { loadInstallation, type ErasureNotice, type Installation } from './installation';

export interface Session {
  /** The account that new records are saved to. While signed out it is `localAccount`. */
  account: AccountServices;
  localAccount: AccountServices;
  /** null while signed out. */
  crew: CrewServices | null;
}

interface SessionState {
  /** null until `load` resolves. */
  session: Session | null;
  erasureNotice: ErasureNotice | null;
}

export interface SessionStore {
  state: StoreApi<SessionState>;
  /** For the routes that need no token. */
  publicApi: ApiClient;
  /** Restores the stored session. It makes no network call. */
  load: () => Promise<void>;
  signIn: (request: VerifyRequest) => Promise<void>;
  /** The part of signIn that follows the verification of the code. */
  startSession: (credentials: VerifyResponse) => Promise<void>;
  /** Works offline. The account's records and Outbox stay on the phone for its next sign-in. */
  signOut: () => Promise<void>;
  leaveCompany: (crew: CrewServices) => Promise<void>;
  dismissErasureNotice: () => Promise<void>;
  close: () => Promise<void>;
}

export function createSessionStore(adapters: DeviceAdapters): SessionStore {
  const state = createStore<SessionState>(() => ({ session: null, erasureNotice: null }));
  const tokenStore = createTokenStore(adapters.secureStorage);
  const abortController = new AbortController();
  const createApi = (token?: string): ApiClient =>
    createApiClient({ ...adapters, token, signal: abortController.signal });
  const publicApi = createApi();
  /** Serializes the changes of account. */
  const mutex = new Mutex();

  let installation: Installation;
  let localAccount: AccountServices;
  let crew: CrewServices | null = null;

  function publishSession(): void {
    const session = { account: crew?.account ?? localAccount, localAccount, crew };
    state.setState({ session, erasureNotice: installation.getState().erasureNotice });
  }

  async function openAccount(member: CurrentMember): Promise<AccountServices> {
    return crew?.account.accountId === getAccountId(member)
      ? crew.account
      : createAccountServices(adapters, member);
  }

  async function openCrew(member: CurrentMember, token: string | undefined): Promise<CrewServices> {
    const openedCrew = createCrewServices(adapters, {
      account: await openAccount(member),
      member,
      token,
      installationId: installation.getState().installationId,
      onMembershipEnded: () => void eraseAccountById(getAccountId(member)).catch(console.error),
    });
    openedCrew.membership.subscribe(
      (current) => void installation.saveMember(current.member).catch(console.error),
    );
    // The counts are only displayed, and each sync reads them again.
    await openedCrew.sync.refreshState().catch(console.error);
    return openedCrew;
  }

  /** Shows `nextCrew` at once, then closes the services of the previous one. */
  async function replaceCrew(nextCrew: CrewServices | null): Promise<void> {
    const previousCrew = crew;
    crew = nextCrew;
    publishSession();
    await previousCrew?.close();
    if (previousCrew?.account !== nextCrew?.account) {
      await previousCrew?.account.close();
    }
  }

  /** Erases the company data of the stored member that matches `predicate`, if there is one. */
  async function eraseMember(predicate: (member: CurrentMember) => boolean): Promise<void> {
    const member = installation.getState().members.find(predicate);
    if (!member) {
      return;
    }
    const isSignedIn = member.userId === crew?.account.userId;
    if (isSignedIn) {
      await replaceCrew(null);
    }
    await eraseAccount(adapters, { member, localAccount, installation });
    // The token goes last: after an interrupted erasure, its next request gets membership_ended again.
    if (isSignedIn) {
      await clearSignIn();
    }
    publishSession();
  }

  function eraseAccountById(accountId: string): Promise<void> {
    return mutex.runExclusive(() => eraseMember((member) => getAccountId(member) === accountId));
  }

  async function clearSignIn(): Promise<void> {
    await tokenStore.clear();
    await installation.update({ signedInUserId: null });
  }

  async function load(): Promise<void> {
    installation = await loadInstallation(adapters, tokenStore);
    localAccount ??= await createAccountServices(adapters, LOCAL_IDENTITY);
    const { members, signedInUserId } = installation.getState();
    const member = members.find(({ userId }) => userId === signedInUserId);
    await replaceCrew(member ? await openCrew(member, await tokenStore.read(getAccountId(member))) : null);
  }

  function startSession({ member, token }: VerifyResponse): Promise<void> {
    return mutex.runExclusive(async () => {
      // A user has one company at a time, so their membership of any other has ended.
      await eraseMember(
        ({ userId, companyId }) => userId === member.userId && companyId !== member.companyId,
      );
      await installation.saveMember(member);
      await tokenStore.write(getAccountId(member), token);
      await replaceCrew(await openCrew(member, token));
      await installation.update({ signedInUserId: member.userId });
    });
  }

  async function signIn(request: VerifyRequest): Promise<void> {
    try {
      await startSession(await verifySignInCode(publicApi, request));
    } catch (error) {
      if (getApiFailure(error)?.code === 'membership_ended') {
        await mutex.runExclusive(() => eraseMember(({ email }) => email === request.email));
      }
      throw error;
    }
  }

  async function signOut(): Promise<void> {
    const token = crew && (await tokenStore.read(crew.account.accountId));
    await clearSignIn();
    await replaceCrew(null);
    if (token) {
      // Offline, the revocation fails. No copy of the token remains, and the server expires it.
      void Promise.allSettled([revokeToken(createApi(token))]);
    }
  }

  async function close(): Promise<void> {
    abortController.abort();
    await crew?.close();
    await crew?.account.close();
    await localAccount?.close();
  }

  return {
    state,
    publicApi,
    signIn,
    startSession,
    load: () => mutex.runExclusive(load),
    signOut: () => mutex.runExclusive(signOut),
    close: () => mutex.runExclusive(close),
    async leaveCompany({ api, account }) {
      await endMembership(api);
      await eraseAccountById(account.accountId);
    },
    async dismissErasureNotice() {
      state.setState({ erasureNotice: null });
      await installation.update({ erasureNotice: null });
    },
  };
}

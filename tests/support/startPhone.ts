import { createFakeNetwork } from '../../dev/device/fakeNetwork';
import { createDeviceServices } from '../../src/services/deviceServices';
import { selectRecords } from '../../src/services/storage/recordTables';
import { registerCleanup } from './cleanup';
import { createTestAdapters } from './createTestAdapters';
import { createInterceptedFetch } from './interceptedFetch';

/** The adapters of a fresh install that reaches `api`. `adapters.network.setConnected` switches coverage. */
export function createConnectedAdapters(api, { fetch = api.fetch ?? globalThis.fetch, ...overrides } = {}) {
  const interceptor = createInterceptedFetch(fetch);
  const network = createFakeNetwork(interceptor.fetch);
  return createTestAdapters({ ...network.adapters, network, interceptor, apiUrl: api.url, ...overrides });
}

/** Shortcuts to the services of the account that is current at the time of use. */
export function createPhoneControls(services, adapters) {
  const getSession = () => services.sessionStore.state.getState().session;
  return {
    services,
    adapters,
    get account() {
      return getSession().account;
    },
    get crew() {
      return getSession().crew;
    },
    get member() {
      return getSession().crew.membership.getState().member;
    },
    get syncState() {
      return getSession().crew.sync.state.getState();
    },
    interceptor: adapters.interceptor,
    setConnected: adapters.network.setConnected,
    syncNow: () => getSession().crew.sync.syncNow(),
    /** Includes tombstones. */
    listRecords: (entity) => selectRecords(getSession().account.database, entity, 'ORDER BY id'),
  };
}

/** Starts the app's services without React. It syncs only on `syncNow`. */
export async function startPhone(adapters) {
  const services = createDeviceServices(adapters);
  await services.load();
  await services.sharePublisher.load();
  let closing;
  const close = () => (closing ??= services.close());
  registerCleanup(close);

  async function restart() {
    await close();
    return startPhone(adapters);
  }

  return Object.assign(createPhoneControls(services, adapters), { close, restart });
}

/**
 * Signs a new member in on a new phone. `api` is from setUpApi or setUpTestServer. Without `colleagueOf`, which
 * is another phone, the member is in a new company. `member` and `adapters` hold overrides.
 */
export async function startSignedInPhone(api, { colleagueOf, member, adapters } = {}) {
  const phone = await startPhone(createConnectedAdapters(api, adapters));
  const credentials = await api.addMember({ companyId: colleagueOf?.member.companyId, ...member });
  await phone.services.sessionStore.startSession(credentials);
  return Object.assign(phone, { credentials });
}

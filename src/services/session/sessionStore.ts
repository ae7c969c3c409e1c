import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceAdapters } from '../device/deviceAdapters';
import { createAccountServices, LOCAL_IDENTITY, type AccountServices } from './accountServices';

export interface Session {
  /** The account that new records are saved to. While signed out it is `localAccount`. */
  account: AccountServices;
  localAccount: AccountServices;
}

export interface SessionStore {
  /** `session` is null until `load` resolves. */
  state: StoreApi<{ session: Session | null }>;
  load: () => Promise<void>;
  close: () => Promise<void>;
}

export function createSessionStore(adapters: DeviceAdapters): SessionStore {
  const state = createStore<{ session: Session | null }>(() => ({ session: null }));

  return {
    state,
    async load() {
      const localAccount = await createAccountServices(adapters, LOCAL_IDENTITY);
      state.setState({ session: { account: localAccount, localAccount } });
    },
    close: async () => state.getState().session?.localAccount.close(),
  };
}

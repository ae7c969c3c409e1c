import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Fetch } from '../../src/services/api/apiClient';
import type { Connectivity } from '../../src/services/device/connectivity';

export interface FakeNetwork {
  state: StoreApi<{ isConnected: boolean }>;
  setConnected: (isConnected: boolean) => void;
  adapters: { fetch: Fetch; connectivity: Connectivity };
}

/** Puts a switch in front of the real network. While it is off, every request fails as in airplane mode. */
export function createFakeNetwork(fetch: Fetch, connectivity?: Connectivity): FakeNetwork {
  const state = createStore(() => ({ isConnected: true }));

  const subscribe: Connectivity['subscribe'] = (listener) => {
    const unsubscribeFromSwitch = state.subscribe(({ isConnected }) => listener(isConnected));
    const unsubscribeFromNetwork = connectivity?.subscribe(listener);
    // NetInfo also reports an existing outage to a new listener.
    if (!state.getState().isConnected) {
      listener(false);
    }
    return () => {
      unsubscribeFromSwitch();
      unsubscribeFromNetwork?.();
    };
  };

  return {
    state,
    setConnected: (isConnected) => state.setState({ isConnected }),
    adapters: {
      connectivity: { subscribe },
      fetch: (url, init) =>
        state.getState().isConnected
          ? fetch(url, init)
          : Promise.reject(new TypeError('Network request failed')),
    },
  };
}

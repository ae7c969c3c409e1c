import NetInfo from '@react-native-community/netinfo';

/** Only a hint for when to sync: the result of a request decides whether the API is reachable. */
export interface Connectivity {
  /** Calls `listener` when the network changes. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

/** NetInfo sends no reachability request before the first subscription. */
export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // On iOS it is null until the reachability request completes, which is not an outage.
        if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      }),
  };
}

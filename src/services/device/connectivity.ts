import NetInfo from '@react-native-community/netinfo';

/** Only a hint for when to sync: the result of a request decides whether the API is reachable. */
export interface Connectivity {
  /** Calls `listener` with the first known state and with each change. Returns the unsubscribe function. */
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
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also reports changes of details, such as the signal strength on Android.
      return NetInfo.addEventListener(({ isInternetReachable: isConnected }) => {
        // On iOS it is null until the reachability request completes, which is not an outage.
        if (typeof isConnected === 'boolean' && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}

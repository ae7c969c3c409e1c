import NetInfo from '@react-native-community/netinfo';

/** Only a hint for when to sync: the result of a request decides whether the API is reachable. */
export interface Connectivity {
  /** Calls `listener` when the connection is gained or lost. Returns the unsubscribe function. */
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
      let wasConnected = false;
      // NetInfo also reports changes of details, such as the signal strength on Android.
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        const isConnected = isInternetReachable === true;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}

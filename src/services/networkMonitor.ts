import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default NetInfo probes a Google host with HEAD, and on Android it ignores the URL.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      addEventListener(({ isInternetReachable }) => {
        // Null means that a probe is still running.
        if (isInternetReachable !== null) listener(isInternetReachable);
      }),
    recheck: () => void refresh(),
  };
}

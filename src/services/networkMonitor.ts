import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

/** Longer than NetInfo's 15 s probe timeout, because each refresh cancels the running probe. */
const RECHECK_INTERVAL_MS = 20_000;

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default NetInfo probes a Google host with HEAD, and on Android it ignores the URL.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  let lastRecheckAt = -Infinity;

  return {
    subscribe: (listener) =>
      addEventListener(({ isInternetReachable }) => {
        // Null means that a probe is still running.
        if (isInternetReachable !== null) listener(isInternetReachable);
      }),
    recheck() {
      if (performance.now() - lastRecheckAt < RECHECK_INTERVAL_MS) return;
      lastRecheckAt = performance.now();
      void refresh();
    },
  };
}

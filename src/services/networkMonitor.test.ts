import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

const API_URL = 'http://127.0.0.1:8500';

beforeEach(() => jest.clearAllMocks());

test('reachability is a GET of our own /health on both platforms', () => {
  createNetworkMonitor(API_URL);
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${API_URL}/health`,
      reachabilityMethod: 'GET',
      useNativeReachability: false,
    }),
  );
});

test('an unknown reachability is not reported as offline', () => {
  const listener = jest.fn();
  createNetworkMonitor(API_URL).subscribe(listener);
  const [reportState] = addEventListener.mock.lastCall;
  [null, true, false].forEach((isInternetReachable) => reportState({ isInternetReachable }));
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('a burst of failed requests starts one probe', () => {
  const monitor = createNetworkMonitor(API_URL);
  monitor.recheck();
  monitor.recheck();
  expect(refresh).toHaveBeenCalledTimes(1);
});

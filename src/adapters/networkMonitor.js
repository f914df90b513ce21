import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetworkMonitor(apiUrl) {
  // The default reachability check calls a third party.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Only iOS sends these requests, by default each minute, and every 5 s after a failure.
    reachabilityLongTimeout: 5 * 60_000,
    reachabilityShortTimeout: 15_000,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    /** Calls `listener(isOnline)` on each change. `isInternetReachable` is null until it has been checked. */
    subscribe: (listener) =>
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}

import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    // Android would otherwise report its own internet check and never request reachabilityUrl.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      // Both fields are null until the first check ends; that counts as online, so start-up shows no offline banner.
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}

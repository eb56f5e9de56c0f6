import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from './types';

export function createNetwork(apiUrl: string): NetworkService {
  // NetInfo's default probe, and Android's own verdict, test a third-party host instead of the API.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    // Both fields are null while they are unknown.
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

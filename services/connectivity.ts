// Reports whether the server is reachable. NetInfo probes Lanyard's server in place of its default host.
import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './types';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any answer from the server proves the connection; a request reports the server's own errors.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

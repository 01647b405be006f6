import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './Connectivity';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // The default reachability check would contact a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    // `isConnected` is null while unknown. A request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

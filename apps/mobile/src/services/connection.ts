import { endpoints } from '@moving-quotes/core';
import NetInfo from '@react-native-community/netinfo';

import { apiOrigin } from '@/config/settings';

NetInfo.configure({
  reachabilityUrl: apiOrigin + endpoints.health.path,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

/** Reports at once and on every change. An unknown state counts as online. */
export function watchConnection(report: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false),
  );
}

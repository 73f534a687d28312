import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/platform/device';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google host to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => isConnected(await NetInfo.fetch()),
    onConnectionChanged: listener =>
      NetInfo.addEventListener(state => listener(isConnected(state))),
  };
}

/** An unknown state (null) counts as connected, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected ?? true;
}

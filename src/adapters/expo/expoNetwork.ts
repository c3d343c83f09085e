import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../network';

export function createExpoNetworkAdapter(): NetworkAdapter {
  // By default NetInfo probes a Google server, and this app contacts nothing except iCloud.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown; a sync attempt then finds out.
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from './types';

export function createNetworkAdapter(): NetworkAdapter {
  // The default reachability probe polls a Google host. The app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity: (listener) =>
      // isConnected is null while the state is unknown.
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

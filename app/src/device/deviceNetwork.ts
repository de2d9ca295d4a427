import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/types';

export function createDeviceNetwork(): NetworkMonitor {
  // By default NetInfo polls a Google address. A failed API call already tells us what it would.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

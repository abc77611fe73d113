import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '../lib/platform/network';

/** An unknown state counts as online, so that requests are tried. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const nativeNetwork: NetworkService = {
  watchConnectivity(listener) {
    getNetworkStateAsync()
      .then((state) => listener(isOnline(state)))
      .catch((error: unknown) => console.warn('Network state is unavailable', error));
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};

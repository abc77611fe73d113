import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '../lib/platform/network';
import { nativeSystem } from './system';

/** An unknown state counts as online, so that requests are tried. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const nativeNetwork: NetworkService = {
  watchConnectivity(listener) {
    function reportCurrentState(): void {
      getNetworkStateAsync()
        .then((state) => listener(isOnline(state)))
        .catch((error: unknown) => console.warn('Network state is unavailable', error));
    }

    reportCurrentState();
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    // Android reports no network while it blocks a background app, and expo-network misses the end.
    const stopWatchingForeground = nativeSystem.watchForeground(reportCurrentState);
    return () => {
      subscription.remove();
      stopWatchingForeground();
    };
  },
};

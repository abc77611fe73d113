import axios from 'axios';

import type { FakeNetwork } from '../fakes/network';

/** Makes the app's requests fail while the fake network is offline, as they would on a phone. */
export function blockRequestsWhileOffline(network: FakeNetwork): void {
  axios.interceptors.request.use((request) => {
    if (!network.store.getState().isOnline) throw new Error('The preview is offline');
    return request;
  });
}

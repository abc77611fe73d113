import type { Services } from '@lodgepole/mobile/lib/services';
import { noop } from 'es-toolkit';

import type { FakeClock } from './clock';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeSystem, type FakeSystem } from './system';

/** `Services` with the controls of each fake. */
export interface FakeServices extends Services {
  clock: FakeClock;
  network: FakeNetwork;
  system: FakeSystem;
}

/** The services that outlive the app's process, and that differ between Node and the browser. */
export type HostServices = Pick<
  FakeServices,
  'apiBaseUrl' | 'clock' | 'database' | 'keyValueStore' | 'secureStore'
>;

/** Used by both the tests and the browser preview, so it imports nothing from Node or the DOM. */
export function createFakeServices(host: HostServices): FakeServices {
  return {
    ...host,
    haptics: { playEffect: noop },
    network: createFakeNetwork(),
    system: createFakeSystem(),
  };
}

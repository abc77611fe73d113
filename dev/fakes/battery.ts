import type { BatteryService, BatteryStatus } from '@lodgepole/mobile/lib/platform/battery';
import { createStore, type StoreApi } from 'zustand';

export interface FakeBattery extends BatteryService {
  store: StoreApi<BatteryStatus>;
  setStatus(status: Partial<BatteryStatus>): void;
}

export function createFakeBattery(): FakeBattery {
  const store = createStore<BatteryStatus>(() => ({ level: 0.82, isCharging: false }));
  return {
    store,
    getStatus: async () => store.getState(),
    setStatus: (status) => store.setState(status),
  };
}

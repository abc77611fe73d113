import type { PedometerService } from '@lodgepole/mobile/lib/platform/pedometer';

import { createFakePermission, type FakePermission } from './permission';

export interface FakePedometer extends PedometerService {
  permission: FakePermission;
  addSteps(stepCount: number): void;
}

/** Like Android's pedometer, it keeps no history: steps that nobody watches are lost. */
export function createFakePedometer(): FakePedometer {
  const permission = createFakePermission();
  const watchers = new Set<(stepCount: number) => void>();

  return {
    permission,
    getStepCount: async () => null,

    watchSteps(listener) {
      watchers.add(listener);
      return () => void watchers.delete(listener);
    },

    addSteps(stepCount) {
      if (permission.store.getState().state !== 'granted') return;
      watchers.forEach((watcher) => watcher(stepCount));
    },
  };
}

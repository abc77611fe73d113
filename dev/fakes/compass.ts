import type { CompassService } from '@lodgepole/mobile/lib/platform/compass';
import { createStore, type StoreApi } from 'zustand';

interface CompassState {
  hasCompass: boolean;
  headingDeg: number;
}

export interface FakeCompass extends CompassService {
  store: StoreApi<CompassState>;
}

export function createFakeCompass(): FakeCompass {
  const store = createStore(() => ({ hasCompass: true, headingDeg: 270 }));
  return {
    store,
    watchHeading(listener) {
      function reportHeading({ hasCompass, headingDeg }: CompassState): void {
        listener(hasCompass ? headingDeg : null);
      }
      reportHeading(store.getState());
      return store.subscribe(reportHeading);
    },
  };
}

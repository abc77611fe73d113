import type { AudioService } from '@lodgepole/mobile/lib/platform/audio';
import { createStore, type StoreApi } from 'zustand';

export interface FakeAudio extends AudioService {
  store: StoreApi<{ isAlarmPlaying: boolean }>;
}

export function createFakeAudio(): FakeAudio {
  const store = createStore(() => ({ isAlarmPlaying: false }));
  return {
    store,
    startAlarm: async () => store.setState({ isAlarmPlaying: true }),
    stopAlarm: () => store.setState({ isAlarmPlaying: false }),
  };
}

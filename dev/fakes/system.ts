import type { ColorScheme } from '@lodgepole/core/design/colors';
import type { SystemService } from '@lodgepole/mobile/lib/platform/system';
import { createStore, type StoreApi } from 'zustand';

interface SystemState {
  appearance: ColorScheme | 'system';
  clipboardText: string | null;
  openedUrls: string[];
  isKeyboardVisible: boolean;
}

export interface FakeSystem extends SystemService {
  store: StoreApi<SystemState>;
  /** Simulates the hiker's return to the app, for example from the phone's settings. */
  enterForeground(): void;
}

export function createFakeSystem(): FakeSystem {
  const store = createStore<SystemState>(() => ({
    appearance: 'system',
    clipboardText: null,
    openedUrls: [],
    isKeyboardVisible: false,
  }));
  const foregroundListeners = new Set<() => void>();

  async function openUrl(url: string): Promise<void> {
    store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  return {
    store,
    appVersion: '1.0.0-dev',
    openUrl,
    openAppSettings: () => openUrl('app-settings:'),
    openLocationSettings: () => openUrl('location-settings:'),
    setAppearance: (appearance) => store.setState({ appearance }),
    createUuid: () => crypto.randomUUID(),
    copyText: async (clipboardText) => store.setState({ clipboardText }),
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),

    watchForeground(listener) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },

    watchKeyboard: (listener) =>
      store.subscribe(({ isKeyboardVisible }, previous) => {
        if (isKeyboardVisible !== previous.isKeyboardVisible) listener(isKeyboardVisible);
      }),
  };
}

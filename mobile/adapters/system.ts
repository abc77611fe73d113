import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { AppState } from 'react-native';

import type { SystemService } from '../lib/platform/system';

export const nativeSystem: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  createUuid: randomUUID,
  openAppSettings: openSettings,

  async copyText(text) {
    await setStringAsync(text);
  },

  async openUrl(url) {
    await openURL(url);
  },

  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

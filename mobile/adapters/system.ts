import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Appearance, AppState, Keyboard, Platform } from 'react-native';

import type { SystemService } from '../lib/platform/system';

export const nativeSystem: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  createUuid: randomUUID,
  openAppSettings: openSettings,

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },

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

  watchKeyboard(listener) {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => listener(true)),
      Keyboard.addListener('keyboardDidHide', () => listener(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

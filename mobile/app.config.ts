import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.lodgepole.hiking';

const config: ExpoConfig = {
  name: 'Lodgepole',
  slug: 'lodgepole',
  version: '1.0.0',
  scheme: 'lodgepole',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    permissions: [],
    // Expo's project template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    '@maplibre/maplibre-react-native',
    ['expo-secure-store', { faceIDPermission: false }],
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
  extra: { apiBaseUrl: getApiBaseUrl() },
};

function getApiBaseUrl(): string {
  const apiBaseUrl = String(process.env.API_BASE_URL);
  if (!/^https?:\/\//.test(apiBaseUrl)) {
    throw new Error(`API_BASE_URL must be the server's http(s) address, got "${apiBaseUrl}"`);
  }
  return apiBaseUrl.replace(/\/$/, '');
}

export default config;

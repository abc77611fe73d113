import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.lodgepole.hiking';
/** The accent color. Expo evaluates this file alone, so it cannot import the design tokens. */
const BRAND_COLOR = '#AD5A33';

const LOCATION_USAGE = 'Lodgepole shows where you are on the map and records your hikes.';
const BACKGROUND_LOCATION_USAGE =
  'Lodgepole keeps your recording, safety check-in and live share going while the screen is off.';
const MOTION_USAGE = 'Lodgepole counts your steps while you record a hike.';
const MICROPHONE_USAGE = 'Lodgepole listens to your question while you hold the Ask button.';

/** Apple's codes for why React Native, SQLite, MapLibre and the Expo modules call these APIs. */
const REASON_CODES_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What the server receives. docs/phone-builds.md names the feature that sends each. */
const COLLECTED_DATA_TYPES = [
  'DeviceID',
  'Fitness',
  'OtherUserContent',
  'PhotosorVideos',
  'PreciseLocation',
  'SearchHistory',
];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
    ([category, reasonCodes]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasonCodes,
    }),
  ),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    // Every request carries the install ID.
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

/** `mobileDirectory` is the relative path to mobile/ from the Expo project that is being built. */
export function createAppConfig(mobileDirectory: string): ExpoConfig {
  const assetDirectory = `${mobileDirectory}/assets`;
  return {
    name: 'Lodgepole',
    slug: 'lodgepole',
    version: '1.0.0',
    scheme: 'lodgepole',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: `${assetDirectory}/brand/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        // The check-in alarm and the narration play while the screen is off.
        UIBackgroundModes: ['audio'],
        // AsyncStorage holds the settings and the install ID, which the plan belongs to.
        RCTAsyncStorageExcludeFromBackup: false,
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APPLICATION_ID,
      permissions: [
        // Without these, Android delays the check-in notification. Android 13 replaces the first.
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.USE_EXACT_ALARM',
        'android.permission.health.WRITE_EXERCISE',
        'android.permission.health.WRITE_EXERCISE_ROUTE',
        'android.permission.health.WRITE_DISTANCE',
        'android.permission.health.WRITE_STEPS',
        'android.permission.health.WRITE_ELEVATION_GAINED',
      ],
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/brand/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/brand/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // Expo's project template and libraries declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    plugins: [
      // Expo applies the first plugin's changes last, so this one can undo those of the others.
      `${mobileDirectory}/plugins/withoutUnusedIosCapabilities`,
      `${mobileDirectory}/plugins/withoutAndroidRtl`,
      `${mobileDirectory}/plugins/withAndroidBackupRules`,
      `${mobileDirectory}/plugins/withIosBackupExclusion`,
      'expo-router',
      'expo-sqlite',
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/brand/splash.png`,
          imageWidth: 200,
          backgroundColor: BRAND_COLOR,
        },
      ],
      '@maplibre/maplibre-react-native',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_USAGE,
          locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
          locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
          motionUsagePermission: MOTION_USAGE,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
        },
      ],
      ['expo-sensors', { motionPermission: MOTION_USAGE }],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/brand/notification-icon.png`,
          color: BRAND_COLOR,
          sounds: [`${assetDirectory}/sounds/check_in_alarm.wav`],
        },
      ],
      // Background playback would add a lock-screen media service, which an alarm does not use.
      ['expo-audio', { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
      [
        'expo-speech-recognition',
        {
          microphonePermission: MICROPHONE_USAGE,
          speechRecognitionPermission:
            'Lodgepole turns your spoken question into text on this phone.',
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Lodgepole uses your photo to identify a find or to name the peaks around you.',
          photosPermission:
            'Lodgepole uses the photo you choose to identify a find or to name peaks.',
          // `false` would remove the microphone permission from the whole app.
          microphonePermission: MICROPHONE_USAGE,
        },
      ],
      [
        '@kingstinct/react-native-healthkit',
        {
          background: false,
          NSHealthUpdateUsageDescription:
            'Lodgepole adds the hikes you save to Health, with their route, distance, steps and climb.',
          NSHealthShareUsageDescription:
            'Lodgepole checks the hikes it has added, so that none is added twice.',
        },
      ],
      'react-native-health-connect',
      // Health Connect needs API level 26.
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ],
    extra: { apiBaseUrl: getApiBaseUrl() },
  };
}

function getApiBaseUrl(): string {
  const apiBaseUrl = String(process.env.API_BASE_URL);
  if (!/^https?:\/\//.test(apiBaseUrl)) {
    throw new Error(`API_BASE_URL must be the server's http(s) address, got "${apiBaseUrl}"`);
  }
  return apiBaseUrl.replace(/\/$/, '');
}

export default createAppConfig('.');

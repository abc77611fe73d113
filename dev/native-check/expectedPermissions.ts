/** What the generated projects must declare, exactly. A new entry needs a feature that uses it. */

/** The app's own manifest. Gradle later adds those of its libraries, which docs/phone-builds.md lists. */
export const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
  'health.WRITE_DISTANCE',
  'health.WRITE_ELEVATION_GAINED',
  'health.WRITE_EXERCISE',
  'health.WRITE_EXERCISE_ROUTE',
  'health.WRITE_STEPS',
];

export const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

export const IOS_BACKGROUND_MODES = ['audio', 'location'];

export const IOS_ENTITLEMENTS = [
  'com.apple.developer.healthkit',
  'com.apple.developer.usernotifications.time-sensitive',
];

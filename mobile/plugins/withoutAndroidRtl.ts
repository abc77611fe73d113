import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * The app is in English only. Under a right-to-left system language, Android would still mirror
 * its layout, including what is positioned over a map or a photo.
 */
export default function withoutAndroidRtl(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
}

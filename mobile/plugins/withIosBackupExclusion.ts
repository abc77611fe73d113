import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

/** "regions" is `PACK_DIRECTORY` in lib/regions/packFiles.ts. */
const EXCLUSION_SWIFT = `    var regionsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("regions", isDirectory: true)
    var regionsResourceValues = URLResourceValues()
    regionsResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: regionsURL, withIntermediateDirectories: true)
    try? regionsURL.setResourceValues(regionsResourceValues)`;

/**
 * Keeps region packs out of iCloud backups, as Apple requires for data that can be downloaded
 * again. expo-file-system cannot set the flag, and iOS may purge the cache directory on a trail.
 */
export default function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'lodgepole-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

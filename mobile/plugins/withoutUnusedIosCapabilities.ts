import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** expo-notifications always adds push, and expo-task-manager background fetch. */
export default function withoutUnusedIosCapabilities(config: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const infoPlist = modConfig.modResults;
    const backgroundModes = infoPlist.UIBackgroundModes as string[];
    infoPlist.UIBackgroundModes = backgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

/**
 * The app database and AsyncStorage. Region packs would exceed the cloud quota of 25 MB, which
 * cancels the whole backup, and another phone cannot decrypt the secure store.
 */
const INCLUDE_RULES = '<include domain="file" path="SQLite"/><include domain="database" path="."/>';

const RULE_RESOURCES = [
  // Up to Android 11.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_RULES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULES}</cloud-backup>
  <device-transfer>${INCLUDE_RULES}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRuleResources(androidDirectory: string): Promise<void> {
  const xmlDirectory = path.join(androidDirectory, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  for (const { name, xml } of RULE_RESOURCES) {
    await writeFile(path.join(xmlDirectory, `${name}.xml`), xml);
  }
}

export default function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  const configWithAttributes = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });
  return withDangerousMod(configWithAttributes, [
    'android',
    async (modConfig) => {
      await writeRuleResources(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
}

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';
import { z } from 'zod';

import {
  ANDROID_PERMISSIONS,
  IOS_BACKGROUND_MODES,
  IOS_ENTITLEMENTS,
  IOS_USAGE_KEYS,
} from './expectedPermissions';

/** expo-dev-client adds it, and a build phase removes it from release builds. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

async function readPlist(filePath: string): Promise<Record<string, unknown>> {
  return z.looseObject({}).parse(plist.parse(await readFile(filePath, 'utf8')));
}

export async function checkAndroidPermissions(projectDirectory: string): Promise<string> {
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  return `${permissions.length} permissions`;
}

export async function checkIosPermissions(projectDirectory: string): Promise<string> {
  const appDirectory = path.join(projectDirectory, 'ios/Lodgepole');
  const info = await readPlist(path.join(appDirectory, 'Info.plist'));
  const entitlements = await readPlist(path.join(appDirectory, 'Lodgepole.entitlements'));
  const usageKeys = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
  );

  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);
  for (const key of usageKeys)
    assert.match(String(info[key]), /Lodgepole/, `${key} has a library's default text`);
  assert.deepEqual(z.array(z.string()).parse(info.UIBackgroundModes).sort(), IOS_BACKGROUND_MODES);
  assert.deepEqual(Object.keys(entitlements).sort(), IOS_ENTITLEMENTS);
  return `${usageKeys.length} usage strings, background modes and entitlements`;
}

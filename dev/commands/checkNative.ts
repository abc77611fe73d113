import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '@lodgepole/server/commands/runCommand';
import { reportToTerminal } from '@lodgepole/server/importers/progress';

import { checkBackups } from '../native-check/checkBackups';
import { checkBundles } from '../native-check/checkBundles';
import { checkAndroidPermissions, checkIosPermissions } from '../native-check/checkPermissions';
import { generateNativeProjects } from '../native-check/prebuild';

await runCommand(async () => {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'lodgepole-native-'));
  const projectDirectory = path.join(temporaryDirectory, 'project');
  try {
    await reportToTerminal('Native projects', () => generateNativeProjects(projectDirectory));
    await reportToTerminal('Android', () => checkAndroidPermissions(projectDirectory));
    await reportToTerminal('iOS', () => checkIosPermissions(projectDirectory));
    await reportToTerminal('Backups', () => checkBackups(projectDirectory));
    await reportToTerminal('Bundles', () => checkBundles(path.join(temporaryDirectory, 'export')));
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
});

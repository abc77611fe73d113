import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import { MOBILE_DIRECTORY, runExpoTool } from './expoCli';

/** Generates the iOS and Android projects from a copy of the app's config. It compiles nothing. */
export async function generateNativeProjects(projectDirectory: string): Promise<string> {
  for (const entryName of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    await cp(path.join(MOBILE_DIRECTORY, entryName), path.join(projectDirectory, entryName), {
      recursive: true,
    });
  }
  await symlink(
    path.resolve(MOBILE_DIRECTORY, '../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpoTool(projectDirectory, 'expo', ['prebuild', '--no-install']);
  return 'generated';
}

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { glob } from 'tinyglobby';
import { z } from 'zod';

import { MOBILE_DIRECTORY, runExpoTool } from './expoCli';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Source paths start at the repository root. */
const UNSHIPPED_SOURCE = /^\/(dev|server|watcher|e2e|bench)\/|^\/(core|mobile)\/.*__tests__/;

/** Exports the iOS and Android bundles, and asserts that they hold shipped code only. */
export async function checkBundles(outputDirectory: string): Promise<string> {
  // Hermes' compiler has no binary for Linux on Arm.
  await runExpoTool(MOBILE_DIRECTORY, 'expo', [
    'export',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  for (const platform of ['ios', 'android']) {
    const [mapPath] = await glob(`**/${platform}/*.map`, { cwd: outputDirectory, absolute: true });
    assert.ok(mapPath, `the ${platform} export has no source map`);
    const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(mapPath, 'utf8')));
    assert.ok(
      sources.includes('/mobile/index.tsx'),
      `the ${platform} bundle lacks /mobile/index.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
      [],
    );
  }
  return 'iOS and Android export with no dev/ file';
}

import { cp } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { runCommand } from '@lodgepole/server/commands/runCommand';
import { reportToTerminal } from '@lodgepole/server/importers/progress';
import pRetry from 'p-retry';

import { readDevConfig, runDevStack } from './devStack';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const METRO_POLL_INTERVAL_MS = 250;

/** Metro cannot bundle sqlite-wasm, so Expo serves its files from `public/`. */
async function publishSqliteFiles(): Promise<void> {
  const wasmPath = fileURLToPath(import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
    await cp(
      path.join(path.dirname(wasmPath), fileName),
      path.join(PROJECT_DIRECTORY, 'public/vendor', fileName),
    );
  }
}

/** Requests the bundle once, so that the printed URL opens without a wait. */
async function buildBundle(previewUrl: string): Promise<string> {
  const page = await pRetry(() => fetch(previewUrl), {
    retries: Infinity,
    factor: 1,
    minTimeout: METRO_POLL_INTERVAL_MS,
  });
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) throw new Error(`${previewUrl} returned status ${page.status} with no script`);
  const bundle = await fetch(new URL(bundlePath, previewUrl));
  await bundle.arrayBuffer();
  return bundle.ok ? 'bundled' : 'served with a build error, which the page shows';
}

await runCommand(async () => {
  const config = readDevConfig('dev');
  const apiUrl = `http://127.0.0.1:${config.apiPort}`;
  const previewUrl = `http://localhost:${config.metroPort}`;
  await publishSqliteFiles();
  await runDevStack(config, {
    host: '127.0.0.1',
    apiUrl,
    metro: {
      projectDirectory: PROJECT_DIRECTORY,
      expoArguments: ['--localhost', '--port', String(config.metroPort)],
      environment: {
        // Headless Expo neither advertises itself over Bonjour nor downloads its debugger.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_BASE_URL: process.env.API_BASE_URL ?? apiUrl,
        EXPO_PUBLIC_START_POSITION: JSON.stringify(config.dataSource.startPosition),
      },
      isInteractive: false,
    },
    waitForApp: () => reportToTerminal('App', () => buildBundle(previewUrl)),
    readyMessage: `\nLodgepole is ready: ${previewUrl}\nThe API is at ${apiUrl}. Ctrl-C stops both.`,
  });
});

import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { execaNode } from 'execa';
import { onTestFinished, vi } from 'vitest';

import type { TestServer } from './testServer';

async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs the production entry on the test server's database and files, until the test ends. */
export async function startServerProcess({ databaseUrl, dependencies }: TestServer) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  // A scheduled feed job gets a 404 from the process itself.
  const feedUrl = `${url}/no-feed`;
  const subprocess = execaNode(path.resolve(import.meta.dirname, '../../main.ts'), {
    nodeOptions: ['--import', 'tsx'],
    ipc: false,
    all: true,
    reject: false,
    env: {
      DATABASE_URL: databaseUrl,
      STORAGE_DIR: dependencies.storageDirectory,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_BASE_URL: url,
      NWS_ALERTS_URL: feedUrl,
      WFIGS_PERIMETERS_URL: feedUrl,
      HMS_SMOKE_URL: feedUrl,
      AIRNOW_AREAS_URL: feedUrl,
    },
  });
  onTestFinished(async () => {
    subprocess.kill('SIGKILL');
    await subprocess;
  });
  await vi.waitFor(() => fetch(`${url}/health`), { timeout: 120_000, interval: 200 });
  return { url, subprocess };
}

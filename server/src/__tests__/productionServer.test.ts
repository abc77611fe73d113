import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { delay } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, it, vi } from 'vitest';

import { getDatabaseName } from '../database/localDatabase';
import { runMaintenanceStatement } from '../database/setup';
import { buildGeoJson, buildLineFeature } from '../importers/trails/__tests__/support/grid';
import { startServerProcess } from './support/serverProcess';
import { createTestServer } from './support/testServer';
import { startWriteLoad } from './support/writeLoad';

const OUTAGE_DURATION_MS = 1500;

vi.setConfig({ testTimeout: 240_000 });

const testServer = await createTestServer();
afterAll(testServer.close);
const { server, dependencies, databaseUrl } = testServer;
const trailsFile = buildGeoJson([buildLineFeature({ TRAIL_NAME: 'VALLEY' }, '0,0 0,2000')]);
await testServer.importDatasets([
  await testServer.writeDataset('usfs-trails', 'trails.geojson', trailsFile),
]);
const [trail] = (await server.inject('/search?q=valley')).json().trails;

async function startShare() {
  const headers = await createInstallHeaders(dependencies, 'pro');
  const response = await server.inject({ method: 'POST', url: '/share', headers, body: {} });
  return { ...response.json(), headers };
}

/** What a restart of PostgreSQL does to its clients, limited to this test's database. */
async function interruptDatabase() {
  const name = getDatabaseName(databaseUrl);
  await runMaintenanceStatement(databaseUrl, `ALTER DATABASE "${name}" ALLOW_CONNECTIONS false`);
  await runMaintenanceStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  await delay(OUTAGE_DURATION_MS);
  await runMaintenanceStatement(databaseUrl, `ALTER DATABASE "${name}" ALLOW_CONNECTIONS true`);
}

async function readStoredWrites(shareId: string) {
  const { rows } = await sql`
    SELECT
      ARRAY(SELECT id::text FROM reports) AS report_ids,
      ARRAY(SELECT install_id::text FROM ratings) AS rating_install_ids,
      ARRAY(SELECT t FROM share_fixes WHERE share_id = shares.id) AS fix_times,
      ARRAY(SELECT generate_series(0, sos_sequence::integer)) AS sos_sequences
    FROM shares
    WHERE id = ${shareId}
  `.execute(dependencies.database);
  return rows[0];
}

it('loses no acknowledged write through a database outage and a killed instance', async () => {
  const share = await startShare();
  const instances = await Promise.all([
    startServerProcess(testServer),
    startServerProcess(testServer),
  ]);
  const load = startWriteLoad(
    instances.map(({ url }) => url),
    trail.id,
    share,
  );
  await load.waitForProgress();

  await interruptDatabase();
  await load.waitForProgress();
  instances[0].subprocess.kill('SIGKILL');
  await load.waitForProgress();
  const acknowledged = await load.stopLoad();

  expect(await readStoredWrites(share.id)).toEqual({
    reportIds: expect.arrayContaining(acknowledged.reportIds),
    ratingInstallIds: expect.arrayContaining(acknowledged.ratingInstallIds),
    fixTimes: expect.arrayContaining(acknowledged.fixTimes),
    sosSequences: expect.arrayContaining(acknowledged.sosSequences),
  });
});

it('exits with status 0 on SIGTERM', async () => {
  const { subprocess } = await startServerProcess(testServer);

  subprocess.kill('SIGTERM');

  expect((await subprocess).exitCode).toBe(0);
});

it('logs route patterns, and no install ID, token or position', async () => {
  const { token, headers } = await startShare();
  const { url, subprocess } = await startServerProcess(testServer);

  await fetch(`${url}/watcher/${token}/state`);
  await fetch(`${url}/watcher/${token}/no-such-route`);
  await fetch(`${url}/trails/nearby?lat=38.01234&lon=-120`, { headers });
  subprocess.kill('SIGTERM');
  const { all: log } = await subprocess;

  expect(log).toContain('/watcher/:token/state');
  expect(
    [token, headers['x-install-id'], '38.01234'].filter((secret) => log.includes(secret)),
  ).toEqual([]);
});

import { readdir, rm } from 'node:fs/promises';

import { startBuilderProcess } from '@lodgepole/dev/packs/builderProcess';
import { createPackClient, type PackClient } from '@lodgepole/dev/packs/packClient';
import { addDays, addHours, addMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTestServer, type TestServer } from '../../__tests__/support/testServer';
import { startJobWorker } from '../../jobs/worker';
import { buildRegionPackJob } from '../buildJob';
import { claimNextPack, completeAttempt, MAX_ATTEMPT_COUNT, renewLease } from '../buildQueue';
import { evictPacks, getPackDirectory } from '../packStorage';
import { upsertPack } from '../queries';
import { CREATE_LIMIT, MAX_QUEUED_PACK_COUNT } from '../routes';
import { REGION_BBOX, toGridBbox } from './support/regionFixture';

const OTHER_BBOX = toGridBbox('50000,0 51000,1000');
const WAIT_OPTIONS = { timeout: 45_000 };

let testServer: TestServer;
let client: PackClient;
let now = new Date();

beforeAll(async () => {
  testServer = await createTestServer({ getNow: () => now });
  await testServer.importDatasets([]);
});

beforeEach(async () => {
  await sql`DELETE FROM region_packs`.execute(testServer.dependencies.database);
  client = await createPackClient(testServer, 'pro');
});

afterAll(() => testServer.close());

function postRegion(bbox: unknown) {
  const { headers } = client;
  return testServer.server.inject({ method: 'POST', url: '/regions', headers, body: { bbox } });
}

async function getStatusCode(url: string) {
  return (await testServer.server.inject(url)).statusCode;
}

function listAttemptDirectories(packId: string) {
  return readdir(getPackDirectory(testServer.dependencies.storageDirectory, packId));
}

function runBuildJob() {
  return buildRegionPackJob.run(testServer.dependencies);
}

async function claimPack() {
  const pack = await claimNextPack(testServer.dependencies.database);
  if (!pack) throw new Error('no pack is queued');
  return pack;
}

/** Leases use the database's clock, so this stands in for half a minute passing. */
async function expireLeases() {
  await sql`
    UPDATE region_packs SET lease_expires_at = lease_expires_at - interval '30 seconds'
  `.execute(testServer.dependencies.database);
}

/** A table lock holds the builder within its first file until it is killed. */
async function killServerDuringBuild(packId: string) {
  const { database, catalogs } = testServer.dependencies;
  const catalog = await catalogs.getLive();
  await database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE ${catalog.getTable('place_labels')}`.execute(transaction);
    const builder = startBuilderProcess(testServer);
    await expect.poll(() => listAttemptDirectories(packId), WAIT_OPTIONS).toEqual(['1']);
    builder.child.kill('SIGKILL');
    await expect(builder).rejects.toMatchObject({ signal: 'SIGKILL' });
  });
}

describe('POST /regions', () => {
  it('has the job worker build more packs than it runs at once', async () => {
    const bboxes = [REGION_BBOX, OTHER_BBOX, toGridBbox('90000,0 91000,1000')];
    const packs = await Promise.all(bboxes.map((bbox) => client.requestPack(bbox)));

    const worker = await startJobWorker(testServer.dependencies);
    onTestFinished(() => worker.stop());

    const listStatuses = () =>
      Promise.all(packs.map(async ({ id }) => (await client.getPack(id)).status));
    await expect.poll(listStatuses, WAIT_OPTIONS).toEqual(['ready', 'ready', 'ready']);
  });

  it('gives concurrent equal requests one pack', async () => {
    const packs = await Promise.all(range(5).map(() => client.requestPack(REGION_BBOX)));

    expect(new Set(packs.map(({ id }) => id)).size).toBe(1);
  });

  it('reuses a ready pack for a bbox with the same tiles', async () => {
    const pack = await client.buildPack(REGION_BBOX);

    expect(await client.requestPack(toGridBbox('-1001,-501 4001,5501'))).toEqual(pack);
  });

  it('queues a new pack after two hours, for fresh reports', async () => {
    await client.buildPack(REGION_BBOX);
    now = addHours(now, 2);

    expect((await client.requestPack(REGION_BBOX)).status).toBe('queued');
  });

  it('keeps the old pack unchanged beside that of a new dataVersion', async () => {
    const oldPack = await client.buildPack(REGION_BBOX);
    const { catalog } = await testServer.importDatasets([]);

    const newPack = await client.buildPack(REGION_BBOX);

    expect(newPack.dataVersion).toBe(catalog.dataVersion);
    expect(await client.getPack(oldPack.id)).toEqual(oldPack);
  });

  it.each([
    ['over 40,000 km²', [-122, 37, -119, 39]],
    ['without area', [-120, 38, -120, 39]],
    ['with west and east swapped', [-119, 38, -120, 39]],
    ['of too many tiles', [-180, 85, 180, 85.05]],
    ['that is text', '-120,38,-119,39'],
  ])('answers 400 to a bbox %s', async (_description, bbox) => {
    expect((await postRegion(bbox)).statusCode).toBe(400);
  });

  it('answers 429 past the hourly limit of an install', async () => {
    await Promise.all(range(CREATE_LIMIT.maxCount).map(() => client.requestPack(REGION_BBOX)));

    expect((await postRegion(REGION_BBOX)).statusCode).toBe(429);
  });

  it('answers 503 while the queue is full', async () => {
    const { database } = testServer.dependencies;
    const dataVersions = range(MAX_QUEUED_PACK_COUNT).map(String);
    await Promise.all(
      dataVersions.map((version) => upsertPack(database, version, OTHER_BBOX, now)),
    );

    expect((await postRegion(REGION_BBOX)).statusCode).toBe(503);
  });
});

describe('a build', () => {
  it('reports its progress', async () => {
    const { id } = await client.requestPack(REGION_BBOX);

    await renewLease(testServer.dependencies.database, await claimPack(), 0.5);

    expect(await client.getPack(id)).toMatchObject({ status: 'building', progress: 0.5 });
  });

  it('serves no file before it ends', async () => {
    const { id } = await client.requestPack(REGION_BBOX);
    await claimPack();

    expect(await getStatusCode(`/regions/${id}/pack?file=basemap`)).toBe(409);
  });

  it('is retried from the start after its server was killed', async () => {
    const { id } = await client.requestPack(REGION_BBOX);
    await killServerDuringBuild(id);
    await expireLeases();

    await runBuildJob();

    expect((await client.getPack(id)).status).toBe('ready');
    expect(await listAttemptDirectories(id)).toEqual(['2']);
  });

  it('is not taken over while its lease lasts', async () => {
    await client.requestPack(REGION_BBOX);
    await claimPack();

    expect(await claimNextPack(testServer.dependencies.database)).toBeNull();
  });

  it('cannot publish its files after it was taken over', async () => {
    await client.requestPack(REGION_BBOX);
    const stalledAttempt = await claimPack();
    await expireLeases();
    await claimPack();

    const completion = completeAttempt(testServer.dependencies.database, stalledAttempt, []);

    await expect(completion).rejects.toThrow('lost its lease');
  });

  it('is queued again after an error', async () => {
    const { id } = await client.requestPack(REGION_BBOX);
    vi.spyOn(testServer.dependencies.catalogs, 'getByVersion').mockRejectedValueOnce(
      new Error('EIO'),
    );

    await expect(runBuildJob()).rejects.toThrow('EIO');

    expect((await client.getPack(id)).status).toBe('queued');
  });

  describe('whose last attempt has died', () => {
    let packId: string;

    beforeEach(async () => {
      ({ id: packId } = await client.requestPack(REGION_BBOX));
      for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
        await claimPack();
        await expireLeases();
      }
      await runBuildJob();
    });

    it('has the status failed', async () => {
      expect((await client.getPack(packId)).status).toBe('failed');
    });

    it('does not block an equal request', async () => {
      expect((await client.buildPack(REGION_BBOX)).status).toBe('ready');
    });
  });
});

describe('eviction', () => {
  it('deletes the least recently used pack beyond the disk limit', async () => {
    const usedPack = await client.buildPack(REGION_BBOX);
    const unusedPack = await client.buildPack(OTHER_BBOX);
    now = addMinutes(now, 1);
    await client.openFile(usedPack.id, 'basemap');

    await evictPacks({ ...testServer.dependencies, maxPackStorageBytes: usedPack.sizeBytes + 1 });

    expect(await getStatusCode(`/regions/${usedPack.id}`)).toBe(200);
    expect(await getStatusCode(`/regions/${unusedPack.id}`)).toBe(404);
  });

  it('keeps the newest pack even if it alone exceeds the limit', async () => {
    const { id } = await client.buildPack(REGION_BBOX);

    await evictPacks({ ...testServer.dependencies, maxPackStorageBytes: 1 });

    expect(await getStatusCode(`/regions/${id}`)).toBe(200);
  });

  it('deletes the files of a pack that was unused for 11 days', async () => {
    const { id } = await client.buildPack(REGION_BBOX);
    now = addDays(now, 11);

    await runBuildJob();

    await expect(listAttemptDirectories(id)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('rebuilds a pack whose files are missing under a new id', async () => {
    const { id } = await client.buildPack(REGION_BBOX);
    await rm(getPackDirectory(testServer.dependencies.storageDirectory, id), { recursive: true });

    expect(await getStatusCode(`/regions/${id}/pack?file=basemap`)).toBe(404);
    expect((await client.requestPack(REGION_BBOX)).id).not.toBe(id);
  });
});

import { rm } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';
import { claimNextPack, completeAttempt, failAttempt, renewLease } from './buildQueue';
import {
  evictPacks,
  getAttemptDirectory,
  getPackDirectory,
  type PackDependencies,
} from './packStorage';
import { countQueuedPacks, type PackRecord } from './queries';
import { buildPackFiles } from './writers/buildPackFiles';

/** Per server. A small pack need not wait for a large one, and other jobs keep a worker. */
const MAX_CONCURRENT_BUILD_COUNT = 2;

const PROGRESS_INTERVAL_MS = 250;

const getWorkload = memoizeWeakly((_dependencies: PackDependencies) => ({ buildCount: 0 }));

/**
 * Builds the next queued pack. The queue is `region_packs` and not the job table, where the job of
 * a killed server stays locked for 4 hours. The scheduled run finds such a build by its lease.
 */
export const buildRegionPackJob = {
  name: 'buildRegionPack',
  schedule: '* * * * *',
  async run(dependencies: PackDependencies): Promise<void> {
    const { database } = dependencies;
    const workload = getWorkload(dependencies);
    if (workload.buildCount >= MAX_CONCURRENT_BUILD_COUNT) return;
    workload.buildCount++;
    try {
      const pack = await claimNextPack(database);
      if (pack) await buildPack(dependencies, pack);
    } finally {
      workload.buildCount--;
      await evictPacks(dependencies);
      if ((await countQueuedPacks(database)) > 0) await enqueueBuildJob(database);
    }
  },
} satisfies Job;

export async function enqueueBuildJob(database: Database): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(${buildRegionPackJob.name}, max_attempts => 1)
  `.execute(database);
}

async function buildPack(
  { database, catalogs, storageDirectory, getNow }: PackDependencies,
  pack: PackRecord,
): Promise<void> {
  const outputDirectory = getAttemptDirectory(storageDirectory, pack);
  let reportedAtMs = performance.now();
  const reportProgress = async (progress: number): Promise<void> => {
    // SQLite calls are synchronous, so requests would otherwise wait for a whole file.
    await setImmediate();
    if (performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
    reportedAtMs = performance.now();
    await renewLease(database, pack, progress);
  };
  try {
    await rm(getPackDirectory(storageDirectory, pack.id), { recursive: true, force: true });
    const catalog = await catalogs.getByVersion(pack.dataVersion);
    const area = { database, catalog, bounds: pack.bounds };
    const files = await buildPackFiles(area, outputDirectory, getNow(), reportProgress);
    await completeAttempt(database, pack, files);
  } catch (error) {
    await failAttempt(database, pack);
    await rm(outputDirectory, { recursive: true, force: true });
    throw error;
  }
}

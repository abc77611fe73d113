import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { PackFileName } from '@lodgepole/core/api/regions';
import { subDays } from 'date-fns';
import { sql } from 'kysely';

import type { ServerDependencies } from '../dependencies';
import type { PackRecord } from './queries';

/** A download that was paused for a week-long trip can still resume. */
const MAX_UNUSED_DAYS = 10;

export type PackDependencies = Pick<
  ServerDependencies,
  'database' | 'catalogs' | 'storageDirectory' | 'maxPackStorageBytes' | 'getNow'
>;

export function getPackDirectory(storageDirectory: string, packId: string): string {
  return path.join(storageDirectory, 'regions', packId);
}

/** Each attempt has its own, so a stalled build cannot write into the files of its successor. */
export function getAttemptDirectory(storageDirectory: string, pack: PackRecord): string {
  return path.join(getPackDirectory(storageDirectory, pack.id), String(pack.attemptNumber));
}

export function getPackFilePath(attemptDirectory: string, fileName: PackFileName): string {
  return path.join(attemptDirectory, `${fileName}.sqlite`);
}

/** The files go first, so that a crash in between leaves none without a row. */
export async function deletePack(
  { database, storageDirectory }: PackDependencies,
  packId: string,
): Promise<void> {
  await rm(getPackDirectory(storageDirectory, packId), { recursive: true, force: true });
  await sql`DELETE FROM region_packs WHERE id = ${packId}`.execute(database);
}

/** Deletes the packs that are long unused, and the least recently used beyond the disk limit. */
export async function evictPacks(dependencies: PackDependencies): Promise<void> {
  const { database, maxPackStorageBytes, getNow } = dependencies;
  const { rows } = await sql<{ id: string }>`
    WITH finished_packs AS (
      SELECT
        id, last_used_at, size_bytes,
        sum(size_bytes) OVER (ORDER BY last_used_at DESC, id) AS running_size_bytes
      FROM region_packs
      WHERE status IN ('ready', 'failed')
    )
    SELECT id
    FROM finished_packs
    WHERE last_used_at < ${subDays(getNow(), MAX_UNUSED_DAYS)}
      -- The most recently used pack stays even if it alone exceeds the limit.
      OR running_size_bytes > greatest(${maxPackStorageBytes}, size_bytes)
  `.execute(database);
  for (const { id } of rows) await deletePack(dependencies, id);
}

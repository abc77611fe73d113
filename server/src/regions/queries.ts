import type { RegionPack } from '@lodgepole/core/api/regions';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { PACK_FORMAT_VERSION } from '@lodgepole/core/regions/packFormat';
import { subHours } from 'date-fns';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

/** A pack has the reports and ratings of its build time, so a later request gets a new one. */
const MAX_REUSE_AGE_HOURS = 1;

export interface PackRecord extends Omit<RegionPack, 'sizeBytes'> {
  attemptNumber: number;
}

export const PACK_COLUMNS = sql`
  id, status, progress, data_version, format_version, bounds, files, attempt_number
`;

/** Also counts as a use of the pack, which postpones its eviction. */
export async function touchPack(
  database: Database,
  packId: string,
  now: Date,
): Promise<PackRecord | null> {
  const { rows } = await sql<PackRecord>`
    UPDATE region_packs SET last_used_at = ${now} WHERE id = ${packId} RETURNING ${PACK_COLUMNS}
  `.execute(database);
  return rows[0] ?? null;
}

/** Returns the recent pack of an equal request, or else a new queued one. */
export async function upsertPack(
  database: Database,
  dataVersion: string,
  bounds: Bbox,
  now: Date,
): Promise<PackRecord> {
  const requestKey = [PACK_FORMAT_VERSION, dataVersion, ...bounds].join();
  await sql`
    UPDATE region_packs
    SET request_key = NULL
    WHERE request_key = ${requestKey}
      AND (
        status = 'failed'
        OR (status = 'ready' AND created_at < ${subHours(now, MAX_REUSE_AGE_HOURS)})
      )
  `.execute(database);
  const { rows } = await sql<PackRecord>`
    INSERT INTO region_packs
      (request_key, data_version, format_version, bounds, created_at, last_used_at)
    VALUES
      (${requestKey}, ${dataVersion}, ${PACK_FORMAT_VERSION}, ${JSON.stringify(bounds)}, ${now}, ${now})
    ON CONFLICT (request_key) DO UPDATE SET last_used_at = excluded.last_used_at
    RETURNING ${PACK_COLUMNS}
  `.execute(database);
  if (!rows[0]) throw new Error('the upsert into region_packs returned no row');
  return rows[0];
}

export async function countQueuedPacks(database: Database): Promise<number> {
  const { rows } = await sql<{ packCount: number }>`
    SELECT count(*)::integer AS pack_count FROM region_packs WHERE status = 'queued'
  `.execute(database);
  return rows[0]?.packCount ?? 0;
}

import type { PackFile } from '@lodgepole/core/api/regions';
import { sumBy } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import { PACK_COLUMNS, type PackRecord } from './queries';

/** Also stops a pack whose build crashes the server from doing so forever. */
export const MAX_ATTEMPT_COUNT = 3;

/** By the database's clock, which all replicas share. */
const LEASE_EXPIRY = sql`now() + interval '20 seconds'`;

const END_FAILED_ATTEMPT = sql`
  status = CASE WHEN attempt_number < ${MAX_ATTEMPT_COUNT} THEN 'queued' ELSE 'failed' END,
  progress = 0
`;

/** Requeues the builds whose lease has expired, and then leases the oldest queued pack. */
export async function claimNextPack(database: Database): Promise<PackRecord | null> {
  await sql`
    UPDATE region_packs
    SET ${END_FAILED_ATTEMPT}
    WHERE status = 'building' AND lease_expires_at < now()
  `.execute(database);
  const { rows } = await sql<PackRecord>`
    WITH next_pack AS (
      SELECT id
      FROM region_packs
      WHERE status = 'queued'
      ORDER BY created_at
      LIMIT 1
      -- Not SKIP LOCKED: a status request also locks the row for a moment.
      FOR UPDATE
    )
    UPDATE region_packs
    SET status = 'building', attempt_number = attempt_number + 1, lease_expires_at = ${LEASE_EXPIRY}
    WHERE id = (SELECT id FROM next_pack)
    RETURNING ${PACK_COLUMNS}
  `.execute(database);
  return rows[0] ?? null;
}

/** Returns false, and changes nothing, when the attempt has lost its lease. */
async function updateAttempt(
  database: Database,
  { id, attemptNumber }: PackRecord,
  assignments: RawBuilder<unknown>,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    UPDATE region_packs
    SET ${assignments}
    WHERE id = ${id} AND attempt_number = ${attemptNumber} AND status = 'building'
  `.execute(database);
  return numAffectedRows === 1n;
}

function createLeaseError({ id, attemptNumber }: PackRecord): Error {
  return new Error(`attempt ${attemptNumber} lost its lease on pack ${id}`);
}

export async function renewLease(
  database: Database,
  pack: PackRecord,
  progress: number,
): Promise<void> {
  const assignments = sql`progress = ${progress}, lease_expires_at = ${LEASE_EXPIRY}`;
  if (!(await updateAttempt(database, pack, assignments))) throw createLeaseError(pack);
}

export async function completeAttempt(
  database: Database,
  pack: PackRecord,
  files: PackFile[],
): Promise<void> {
  const assignments = sql`
    status = 'ready',
    progress = 1,
    files = ${JSON.stringify(files)},
    size_bytes = ${sumBy(files, (file) => file.sizeBytes)}
  `;
  if (!(await updateAttempt(database, pack, assignments))) throw createLeaseError(pack);
}

export async function failAttempt(database: Database, pack: PackRecord): Promise<void> {
  await updateAttempt(database, pack, END_FAILED_ATTEMPT);
}

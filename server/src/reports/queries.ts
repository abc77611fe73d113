import { type ConditionReport, REPORT_LIFETIME_MS } from '@lodgepole/core/api/reports';
import { subMilliseconds } from 'date-fns';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

const MAX_LISTED_COUNT_PER_TRAIL = 50;
/** Keeps one install from pushing the others' reports off the list. */
const MAX_LISTED_COUNT_PER_INSTALL = 5;

export interface ReportRecord extends Omit<ConditionReport, 'createdAt'> {
  installId: string;
  observedAt: Date;
  receivedAt: Date;
}

export function toConditionReport(record: ReportRecord): ConditionReport {
  const { id, trailId, tags, note, observedAt } = record;
  return { id, trailId, tags, note, createdAt: observedAt.toISOString() };
}

/** The reports of `trailIds` that have not expired at `now`, newest first. */
export async function listRecentReports(
  database: Database,
  trailIds: string[],
  now: Date,
): Promise<ConditionReport[]> {
  const { rows } = await sql<ReportRecord>`
    WITH recent_reports AS (
      SELECT
        *,
        row_number() OVER (PARTITION BY trail_id, install_id ORDER BY observed_at DESC) AS install_rank
      FROM reports
      WHERE trail_id = ANY (${trailIds})
        AND observed_at >= ${subMilliseconds(now, REPORT_LIFETIME_MS)}
    ),
    ranked_reports AS (
      SELECT *, row_number() OVER (PARTITION BY trail_id ORDER BY observed_at DESC, id) AS trail_rank
      FROM recent_reports
      WHERE install_rank <= ${MAX_LISTED_COUNT_PER_INSTALL}
    )
    SELECT *
    FROM ranked_reports
    WHERE trail_rank <= ${MAX_LISTED_COUNT_PER_TRAIL}
    ORDER BY observed_at DESC, id
  `.execute(database);
  return rows.map(toConditionReport);
}

export async function findReport(database: Database, id: string): Promise<ReportRecord | null> {
  const { rows } = await sql<ReportRecord>`SELECT * FROM reports WHERE id = ${id}`.execute(
    database,
  );
  return rows[0] ?? null;
}

export async function listInstallReports(
  database: Database,
  installId: string,
  trailId: string,
): Promise<ReportRecord[]> {
  const { rows } = await sql<ReportRecord>`
    SELECT * FROM reports WHERE trail_id = ${trailId} AND install_id = ${installId}
  `.execute(database);
  return rows;
}

/** Makes other transactions that lock `installId` wait until `transaction` ends. */
export async function lockInstallReports(transaction: Database, installId: string): Promise<void> {
  const lockName = `reports:${installId}`;
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

/** Returns false when a report with `record.id` exists. */
export async function insertReport(database: Database, record: ReportRecord): Promise<boolean> {
  const { id, trailId, installId, tags, note, observedAt, receivedAt } = record;
  const { rows } = await sql`
    INSERT INTO reports (id, trail_id, install_id, tags, note, observed_at, received_at)
    VALUES (${id}, ${trailId}, ${installId}, ${tags}, ${note}, ${observedAt}, ${receivedAt})
    ON CONFLICT (id) DO NOTHING
    RETURNING id
  `.execute(database);
  return rows.length > 0;
}

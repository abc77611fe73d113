import { ApiError } from '@lodgepole/core/api/errors';
import type { SharedCourse, ShareFix, SosCause } from '@lodgepole/core/api/share';
import type { WatcherState } from '@lodgepole/core/api/watcher';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { LINK_LIFETIME_MS, selectEndedAt } from '../share/lifetime';
import { hashToken } from '../share/token';

/** The end of the track matters most to a search, so it is never thinned. */
const RECENT_FIX_COUNT = 250;
const MAX_OLDER_FIX_COUNT = 750;

export interface ShareRecord extends Pick<
  WatcherState,
  'units' | 'latestFix' | 'isPaused' | 'battery' | 'mapRevision'
> {
  id: string;
  lastContactAt: Date;
  clockOffsetMs: number;
  expectedReturnAt: Date | null;
  isSosActive: boolean;
  sosCause: SosCause;
  sosChangedAt: Date | null;
  endedAt: Date | null;
  /** Null for a share that timed out after the last run of the job. */
  endReason: 'stopped' | 'inactivity' | null;
}

/** Throws `gone` for an expired link, and `not_found` once its share has been deleted. */
export async function getShareByToken(
  database: Database,
  token: string,
  now: Date,
): Promise<ShareRecord> {
  const { rows } = await sql<ShareRecord>`
    SELECT id, units, last_contact_at, clock_offset_ms, expected_return_at, is_paused, battery,
      is_sos_active, sos_cause, sos_changed_at, latest_fix, map_revision, end_reason,
      ${selectEndedAt(now)} AS ended_at
    FROM shares
    WHERE token_hash = ${hashToken(token)}
  `.execute(database);
  const [share] = rows;
  if (!share) throw new ApiError('not_found', 'No share has this token');
  if (share.endedAt && now.getTime() - share.endedAt.getTime() >= LINK_LIFETIME_MS) {
    throw new ApiError('gone', 'The link has expired');
  }
  return share;
}

/** From the first fix to `latestFix`, with the older part thinned evenly. */
export async function listTrackFixes(database: Database, share: ShareRecord): Promise<ShareFix[]> {
  if (!share.latestFix) return [];
  const { rows } = await sql<Omit<ShareFix, 't'> & { t: Date }>`
    WITH numbered_fixes AS (
      SELECT t, lat, lon, accuracy_m,
        row_number() OVER (ORDER BY t) - 1 AS fix_index,
        greatest(count(*) OVER () - ${RECENT_FIX_COUNT}, 0) AS older_count
      FROM share_fixes
      WHERE share_id = ${share.id} AND t <= ${share.latestFix.t}
    )
    SELECT t, lat, lon, accuracy_m
    FROM numbered_fixes
    WHERE fix_index >= older_count OR fix_index % (older_count / ${MAX_OLDER_FIX_COUNT} + 1) = 0
    ORDER BY t
  `.execute(database);
  return rows.map((row) => ({ ...row, t: row.t.toISOString() }));
}

export async function findCourse(
  database: Database,
  share: ShareRecord,
): Promise<SharedCourse | null> {
  const { rows } = await sql<{ course: SharedCourse | null }>`
    SELECT course FROM shares WHERE id = ${share.id}
  `.execute(database);
  return rows[0]?.course ?? null;
}

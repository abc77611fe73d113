import type { FixUpload, ShareFix } from '@lodgepole/core/api/share';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { maxBy } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import { getClockOffsetMs } from './clockOffset';
import { executeShareWrite, matchWritableShare, type ShareWrite } from './queries';

/** 69 days at one fix a minute. Past it the track stops growing, and the marker still moves. */
const MAX_STORED_FIX_COUNT = 100_000;

/** Longer than any request can be under way. */
const MAX_REQUEST_DELAY_MS = 5 * MS_PER_MINUTE;

/**
 * The later of the stored fix and the upload's newest. A stored fix from the phone's future gives
 * way too: its clock was set back, and the marker would freeze until that clock caught up.
 */
function selectLatestFix({ fixes, status }: FixUpload, now: Date): RawBuilder<ShareFix | null> {
  const newestFix = maxBy(fixes, ({ t }) => Date.parse(t));
  if (!newestFix) return sql`latest_fix`;
  const futureFrom = new Date(new Date(status?.sentAt ?? now).getTime() + MAX_REQUEST_DELAY_MS);
  const storedTime = sql`(latest_fix ->> 't')::timestamptz`;
  return sql`
    CASE
      WHEN latest_fix IS NULL
        OR ${storedTime} < ${newestFix.t}
        OR ${futureFrom}::timestamptz BETWEEN ${newestFix.t} AND ${storedTime}
      THEN ${newestFix}::jsonb
      ELSE latest_fix
    END
  `;
}

async function saveFixes(database: Database, write: ShareWrite, upload: FixUpload): Promise<void> {
  await executeShareWrite(
    database,
    write,
    sql`
      WITH locked_share AS (
        SELECT id, fix_count FROM shares WHERE ${matchWritableShare(write)} FOR NO KEY UPDATE
      ),
      inserted_fixes AS (
        INSERT INTO share_fixes (share_id, t, lat, lon, accuracy_m)
        SELECT locked_share.id, fix.t, fix.lat, fix.lon, fix."accuracyM"
        FROM locked_share,
          json_to_recordset(${JSON.stringify(upload.fixes)})
            AS fix (t timestamptz, lat float8, lon float8, "accuracyM" float8)
        WHERE locked_share.fix_count < ${MAX_STORED_FIX_COUNT}
        ON CONFLICT DO NOTHING
        RETURNING t
      )
      UPDATE shares
      SET last_contact_at = ${write.now},
        latest_fix = ${selectLatestFix(upload, write.now)},
        fix_count = fix_count + (SELECT count(*) FROM inserted_fixes),
        map_revision = map_revision + (SELECT count(*) FROM inserted_fixes)
      WHERE id = (SELECT id FROM locked_share)
      RETURNING id
    `,
  );
}

/** Safe to repeat and to reorder: fixes are keyed by `t`, and the status by its sequence. */
export async function saveUpload(
  database: Database,
  write: ShareWrite,
  upload: FixUpload,
): Promise<void> {
  await saveFixes(database, write, upload);
  const { status } = upload;
  if (!status) return;
  await sql`
    UPDATE shares
    SET status_sequence = ${status.sequence},
      clock_offset_ms = ${getClockOffsetMs(status.sentAt, write.now)},
      expected_return_at = ${status.expectedReturnAt},
      is_paused = ${status.isPaused},
      battery = ${status.battery}
    WHERE ${matchWritableShare(write)} AND status_sequence < ${status.sequence}
  `.execute(database);
}

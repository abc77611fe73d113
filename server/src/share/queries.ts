import { ApiError } from '@lodgepole/core/api/errors';
import type {
  SharedCourse,
  SosAcknowledgement,
  SosRequest,
  StartShareRequest,
} from '@lodgepole/core/api/share';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import { getClockOffsetMs } from './clockOffset';
import { selectEndedAt } from './lifetime';
import { createToken, hashToken } from './token';

/** Who writes to which share, and when. */
export interface ShareWrite {
  shareId: string;
  installId: string;
  now: Date;
}

export function matchWritableShare({ shareId, installId, now }: ShareWrite): RawBuilder<boolean> {
  return sql`id = ${shareId} AND install_id = ${installId} AND ${selectEndedAt(now)} IS NULL`;
}

/** Another install's share is reported like one that does not exist. */
async function assertOwnership(database: Database, write: ShareWrite): Promise<void> {
  const { rows } = await sql`
    SELECT 1 FROM shares WHERE id = ${write.shareId} AND install_id = ${write.installId}
  `.execute(database);
  if (rows.length === 0) throw new ApiError('not_found', 'X-Install-Id owns no share with this id');
}

/** Runs a `statement` that returns a row only where `matchWritableShare` holds, or throws why not. */
export async function executeShareWrite<Row>(
  database: Database,
  write: ShareWrite,
  statement: RawBuilder<Row>,
): Promise<Row> {
  const [row] = (await statement.execute(database)).rows;
  if (row) return row;
  await assertOwnership(database, write);
  throw new ApiError('gone', 'The share has ended');
}

export async function insertShare(
  database: Database,
  { shareId, installId, now }: ShareWrite,
  { sentAt, expectedReturnAt, units }: StartShareRequest,
): Promise<{ token: string }> {
  const token = createToken();
  await sql`
    INSERT INTO shares (
      id, token_hash, install_id, units, last_contact_at, clock_offset_ms, expected_return_at
    )
    VALUES (
      ${shareId}, ${hashToken(token)}, ${installId}, ${units}, ${now},
      ${getClockOffsetMs(sentAt, now)}, ${expectedReturnAt ?? null}
    )
  `.execute(database);
  return { token };
}

/** Applies `sos` only if its sequence is the highest so far, and returns the resulting state. */
export async function saveSos(
  database: Database,
  write: ShareWrite,
  sos: SosRequest,
): Promise<SosAcknowledgement> {
  await sql`
    UPDATE shares
    SET sos_sequence = ${sos.sequence},
      is_sos_active = ${sos.isActive},
      sos_cause = ${sos.cause},
      sos_changed_at = ${write.now}::timestamptz - make_interval(secs => ${sos.delayS}),
      last_contact_at = ${write.now}
    WHERE ${matchWritableShare(write)} AND sos_sequence < ${sos.sequence}
  `.execute(database);
  return executeShareWrite(
    database,
    write,
    sql<SosAcknowledgement>`
      SELECT is_sos_active AS is_active, sos_sequence::double precision AS sequence
      FROM shares
      WHERE ${matchWritableShare(write)}
    `,
  );
}

export async function saveCourse(
  database: Database,
  write: ShareWrite,
  course: SharedCourse | null,
): Promise<void> {
  await executeShareWrite(
    database,
    write,
    sql`
      UPDATE shares
      SET course = ${course}, map_revision = map_revision + 1
      WHERE ${matchWritableShare(write)}
      RETURNING id
    `,
  );
}

/** Also cancels SOS. A repeat changes nothing, so it does not extend the link's life. */
export async function endShare(database: Database, write: ShareWrite): Promise<void> {
  await assertOwnership(database, write);
  await sql`
    UPDATE shares
    SET ended_at = ${write.now},
      end_reason = 'stopped',
      last_contact_at = ${write.now},
      is_sos_active = false,
      sos_changed_at = CASE WHEN is_sos_active THEN ${write.now} ELSE sos_changed_at END
    WHERE ${matchWritableShare(write)}
  `.execute(database);
}

import { MS_PER_DAY, MS_PER_SECOND } from '@lodgepole/core/units/time';
import { type RawBuilder, sql } from 'kysely';

import type { Job } from '../jobs/job';

/** A share with no upload for this long ends. */
const MAX_SILENCE_MS = 7 * MS_PER_DAY;

/** The link works for this long after the end. */
export const LINK_LIFETIME_MS = MS_PER_DAY;

/** When a row of `shares` ended, or NULL. Requests use it too, so no rule waits for the job. */
export function selectEndedAt(now: Date): RawBuilder<Date | null> {
  const timeoutAt = sql`last_contact_at + make_interval(secs => ${MAX_SILENCE_MS / MS_PER_SECOND})`;
  return sql`coalesce(ended_at, CASE WHEN ${timeoutAt} <= ${now} THEN ${timeoutAt} END)`;
}

export const expireSharesJob: Job = {
  name: 'expireShares',
  schedule: '*/5 * * * *',
  async run({ database, getNow }) {
    const now = getNow();
    await sql`
      UPDATE shares
      SET ended_at = ${selectEndedAt(now)}, end_reason = 'inactivity'
      WHERE ended_at IS NULL AND ${selectEndedAt(now)} IS NOT NULL
    `.execute(database);
    await sql`
      DELETE FROM shares WHERE ended_at <= ${new Date(now.getTime() - LINK_LIFETIME_MS)}
    `.execute(database);
  },
};

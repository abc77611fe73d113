import { ApiError } from '@lodgepole/core/api/errors';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { sql } from 'kysely';

import type { ServerDependencies } from '../dependencies';
import type { Job } from '../jobs/job';

export interface RateLimit {
  name: string;
  maxCount: number;
  /** The window opens at a subject's first request. */
  windowMs: number;
}

/** Counts one request by `subject`, such as an install ID, and throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  { database, getNow }: Pick<ServerDependencies, 'database' | 'getNow'>,
  { name, maxCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const now = getNow();
  const { rows } = await sql<{ requestCount: number }>`
    INSERT INTO rate_limits AS stored (name, subject, request_count, window_ends_at)
    VALUES (${name}, ${subject}, 1, ${new Date(now.getTime() + windowMs)})
    ON CONFLICT (name, subject) DO UPDATE SET
      request_count = CASE WHEN stored.window_ends_at > ${now}
        THEN stored.request_count + 1 ELSE 1 END,
      window_ends_at = CASE WHEN stored.window_ends_at > ${now}
        THEN stored.window_ends_at ELSE excluded.window_ends_at END
    RETURNING request_count
  `.execute(database);
  if (rows.some(({ requestCount }) => requestCount > maxCount)) {
    throw new ApiError(
      'rate_limited',
      `Rate limit ${name} allows ${maxCount} requests per ${windowMs / MS_PER_SECOND} s`,
    );
  }
}

export const deleteExpiredRateLimitsJob: Job = {
  name: 'deleteExpiredRateLimits',
  schedule: '17 * * * *',
  async run({ database, getNow }) {
    await sql`DELETE FROM rate_limits WHERE window_ends_at <= ${getNow()}`.execute(database);
  },
};

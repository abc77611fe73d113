import { REPORT_LIFETIME_MS } from '@lodgepole/core/api/reports';
import { subMilliseconds } from 'date-fns';
import { sql } from 'kysely';

import type { Job } from '../jobs/job';

export const deleteExpiredReportsJob: Job = {
  name: 'deleteExpiredReports',
  schedule: '41 9 * * *',
  async run({ database, getNow }) {
    // By received_at, because a hidden report still answers retries and counts toward the limits.
    const cutoff = subMilliseconds(getNow(), REPORT_LIFETIME_MS);
    await sql`DELETE FROM reports WHERE received_at < ${cutoff}`.execute(database);
  },
};

import { FEED_JOBS } from '../alerts/ingestion';
import { deleteExpiredRateLimitsJob } from '../rateLimits/rateLimit';
import { buildRegionPackJob } from '../regions/buildJob';
import { deleteExpiredReportsJob } from '../reports/deleteExpiredReportsJob';
import { expireSharesJob } from '../share/lifetime';
import type { Job } from './job';

export const JOBS: Job[] = [
  buildRegionPackJob,
  expireSharesJob,
  ...FEED_JOBS,
  deleteExpiredRateLimitsJob,
  deleteExpiredReportsJob,
];

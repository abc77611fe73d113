import { deleteExpiredRateLimitsJob } from '../rateLimits/rateLimit';
import { buildRegionPackJob } from '../regions/buildJob';
import { deleteExpiredReportsJob } from '../reports/deleteExpiredReportsJob';
import { expireSharesJob } from '../share/lifetime';
import type { Job } from './job';

export const JOBS: Job[] = [
  buildRegionPackJob,
  expireSharesJob,
  deleteExpiredRateLimitsJob,
  deleteExpiredReportsJob,
];

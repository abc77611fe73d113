import { deleteExpiredRateLimitsJob } from '../rateLimits/rateLimit';
import { deleteExpiredReportsJob } from '../reports/deleteExpiredReportsJob';
import { expireSharesJob } from '../share/lifetime';
import type { Job } from './job';

export const JOBS: Job[] = [expireSharesJob, deleteExpiredRateLimitsJob, deleteExpiredReportsJob];

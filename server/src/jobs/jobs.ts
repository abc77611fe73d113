import { deleteExpiredRateLimitsJob } from '../rateLimits/rateLimit';
import { deleteExpiredReportsJob } from '../reports/deleteExpiredReportsJob';
import type { Job } from './job';

export const JOBS: Job[] = [deleteExpiredRateLimitsJob, deleteExpiredReportsJob];

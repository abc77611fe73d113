import { deleteExpiredRateLimitsJob } from '../rateLimits/rateLimit';
import type { Job } from './job';

export const JOBS: Job[] = [deleteExpiredRateLimitsJob];

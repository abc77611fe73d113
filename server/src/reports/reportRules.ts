import { ApiError } from '@lodgepole/core/api/errors';
import type { ReportRequest } from '@lodgepole/core/api/reportRequest';
import { REPORT_LIFETIME_DAYS, REPORT_LIFETIME_MS } from '@lodgepole/core/api/reports';
import { MS_PER_DAY, MS_PER_HOUR } from '@lodgepole/core/units/time';
import { differenceInMilliseconds, subMilliseconds } from 'date-fns';

import type { ReportRecord } from './queries';

/** Enough for a trip with no signal. Unlimited, one install could fill all 336 past hours at once. */
const MAX_BACKDATED_COUNT_PER_DAY = 4;

/** `createdAt` on the server's clock, and never after `now`. Throws if the report has expired. */
export function resolveObservedAt({ createdAt, sentAt }: ReportRequest, now: Date): Date {
  const ageMs = Math.max(0, differenceInMilliseconds(sentAt ?? now, createdAt));
  if (ageMs > REPORT_LIFETIME_MS) {
    throw new ApiError(
      'unprocessable',
      `createdAt ${createdAt} is more than ${REPORT_LIFETIME_DAYS} days old`,
    );
  }
  return subMilliseconds(now, ageMs);
}

function isBackdated({ observedAt, receivedAt }: ReportRecord): boolean {
  return differenceInMilliseconds(receivedAt, observedAt) >= MS_PER_HOUR;
}

/** `storedReports` are those of the same install and trail as `report`. */
export function assertWithinLimits(report: ReportRecord, storedReports: ReportRecord[]): void {
  const hasReportWithinHour = storedReports.some(
    ({ observedAt }) =>
      Math.abs(differenceInMilliseconds(report.observedAt, observedAt)) < MS_PER_HOUR,
  );
  if (hasReportWithinHour) {
    throw new ApiError(
      'rate_limited',
      'An install may report once per trail and hour of createdAt',
    );
  }

  const backdatedCount = storedReports
    .filter(isBackdated)
    .filter(
      ({ receivedAt }) => differenceInMilliseconds(report.receivedAt, receivedAt) < MS_PER_DAY,
    ).length;
  if (isBackdated(report) && backdatedCount >= MAX_BACKDATED_COUNT_PER_DAY) {
    throw new ApiError(
      'rate_limited',
      `An install may send ${MAX_BACKDATED_COUNT_PER_DAY} backdated reports per trail and day`,
    );
  }
}

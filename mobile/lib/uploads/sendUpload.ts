import { ApiError, STATUS_BY_ERROR_CODE } from '@lodgepole/core/api/errors';
import { ratingSchema } from '@lodgepole/core/api/ratings';
import type { ReportRequest } from '@lodgepole/core/api/reportRequest';
import { conditionReportSchema } from '@lodgepole/core/api/reports';

import { requestApi } from '../api/apiClient';
import type { Services } from '../services';
import type { RatingUpload, ReportUpload, SyncStatus, Upload } from './upload';

async function postReport(services: Services, report: ReportUpload): Promise<void> {
  const { id, trailId, tags, note, createdAtMs, installId } = report;
  const createdAt = new Date(createdAtMs).toISOString();
  const sentAt = new Date(services.clock.getNowMs()).toISOString();
  await requestApi(services, {
    method: 'POST',
    path: '/reports',
    body: { id, trailId, tags, note, createdAt, sentAt } satisfies ReportRequest,
    responseSchema: conditionReportSchema,
    installId,
  });
}

async function postRating(
  services: Services,
  { trailId, stars, installId }: RatingUpload,
): Promise<void> {
  await requestApi(services, {
    method: 'POST',
    path: '/ratings',
    body: { trailId, stars },
    responseSchema: ratingSchema,
    installId,
  });
}

/** Makes one attempt. Only the API's own acknowledgement or 4xx refusal ends the queued state. */
export async function sendUpload(services: Services, upload: Upload): Promise<SyncStatus> {
  try {
    await (upload.kind === 'report' ? postReport(services, upload) : postRating(services, upload));
    return { syncState: 'sent' };
  } catch (error) {
    const isRefusal = error instanceof ApiError && STATUS_BY_ERROR_CODE[error.code] < 500;
    return isRefusal ? { syncState: 'failed', errorCode: error.code } : { syncState: 'queued' };
  }
}

import type { ReportDraft } from '@lodgepole/core/api/reportRequest';
import { REPORT_LIFETIME_MS } from '@lodgepole/core/api/reports';

import type { Services } from '../services';
import type { Upload } from './upload';
import { flushUploads } from './uploadQueue';
import { updateUploads } from './uploadStore';

/** True for a rating that `added` replaces, and for a sent report that has expired. */
function isObsolete(stored: Upload, added: Upload): boolean {
  if (stored.kind === 'rating') return added.kind === 'rating' && added.trailId === stored.trailId;
  return stored.syncState === 'sent' && added.createdAtMs - stored.createdAtMs > REPORT_LIFETIME_MS;
}

async function queueUpload(services: Services, added: Upload): Promise<void> {
  await updateUploads(services, (uploads) => [
    ...uploads.filter((stored) => !isObsolete(stored, added)),
    added,
  ]);
  await flushUploads(services);
}

/** Resolves after the first attempt to send it. */
export function queueReport(
  services: Services,
  trailId: string,
  { tags, note }: ReportDraft,
): Promise<void> {
  return queueUpload(services, {
    kind: 'report',
    id: services.system.createUuid(),
    trailId,
    tags,
    note,
    createdAtMs: services.clock.getNowMs(),
    syncState: 'queued',
  });
}

/** Resolves after the first attempt to send it. */
export function queueRating(services: Services, trailId: string, stars: number): Promise<void> {
  return queueUpload(services, {
    kind: 'rating',
    id: services.system.createUuid(),
    trailId,
    stars,
    createdAtMs: services.clock.getNowMs(),
    syncState: 'queued',
  });
}

export function removeUpload(services: Services, uploadId: string): Promise<void> {
  return updateUploads(services, (uploads) => uploads.filter(({ id }) => id !== uploadId));
}

/** Removes the sent uploads, and leaves the others to be sent under `previousInstallId`. */
export function detachUploads(services: Services, previousInstallId: string): Promise<void> {
  return updateUploads(services, (uploads) =>
    uploads
      .filter(({ syncState }) => syncState !== 'sent')
      .map((upload) => ({ ...upload, installId: upload.installId ?? previousInstallId })),
  );
}

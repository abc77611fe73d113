import type { ApiErrorCode } from '@lodgepole/core/api/errors';
import type { ReportDraft } from '@lodgepole/core/api/reportRequest';

export type SyncStatus =
  { syncState: 'queued' | 'sent' } | { syncState: 'failed'; errorCode: ApiErrorCode };

type UploadBase = SyncStatus & {
  id: string;
  trailId: string;
  /** On the phone's clock. */
  createdAtMs: number;
  /** The ID that it was queued under, once that has been reset. The server may already hold it. */
  installId?: string;
};

export type ReportUpload = UploadBase & ReportDraft & { kind: 'report' };
export type RatingUpload = UploadBase & { kind: 'rating'; stars: number };
export type Upload = ReportUpload | RatingUpload;

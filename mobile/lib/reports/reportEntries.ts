import type { ReportDraft } from '@lodgepole/core/api/reportRequest';
import {
  type ConditionReport,
  type ConditionTag,
  REPORT_LIFETIME_MS,
} from '@lodgepole/core/api/reports';
import { sortBy, uniqBy } from 'es-toolkit';

import type { ReportUpload } from '../uploads/upload';

export interface ReportEntry extends ReportDraft {
  id: string;
  ageMs: number;
  /** Present for the hiker's own report. */
  upload?: ReportUpload;
}

function isUnsent({ upload }: ReportEntry): boolean {
  return upload !== undefined && upload.syncState !== 'sent';
}

/** The hiker's unsent reports, then all others that have not expired. Each group is newest first. */
export function listReportEntries(
  reports: ConditionReport[],
  uploads: ReportUpload[],
  nowMs: number,
): ReportEntry[] {
  const ownEntries = uploads.map((upload): ReportEntry => {
    const { id, tags, note, createdAtMs } = upload;
    return { id, tags, note, ageMs: nowMs - createdAtMs, upload };
  });
  const servedEntries = reports.map(({ id, tags, note, createdAt }): ReportEntry => ({
    id,
    tags,
    note,
    ageMs: nowMs - Date.parse(createdAt),
  }));
  const entries = uniqBy([...ownEntries, ...servedEntries], ({ id }) => id).filter(
    (entry) => isUnsent(entry) || entry.ageMs <= REPORT_LIFETIME_MS,
  );
  return sortBy(entries, [(entry) => (isUnsent(entry) ? 0 : 1), 'ageMs']);
}

/** Each reported tag with the age of its latest report, newest first. Failed reports do not count. */
export function summarizeConditions(
  entries: ReportEntry[],
): { tag: ConditionTag; ageMs: number }[] {
  const conditions = entries
    .filter(({ upload }) => upload?.syncState !== 'failed')
    .flatMap(({ tags, ageMs }) => tags.map((tag) => ({ tag, ageMs })));
  return uniqBy(sortBy(conditions, ['ageMs']), ({ tag }) => tag);
}

import type { ConditionReport, ConditionTag } from '@lodgepole/core/api/reports';
import { MS_PER_DAY } from '@lodgepole/core/units/time';
import { expect, it } from 'vitest';

import type { ReportUpload, SyncStatus } from '../../uploads/upload';
import { listReportEntries, summarizeConditions } from '../reportEntries';

const NOW_MS = Date.parse('2027-07-17');
const FAILED_STATUS: SyncStatus = { syncState: 'failed', errorCode: 'rate_limited' };

function buildReport(id: string, ageDays: number, tags: ConditionTag[] = ['mud']): ConditionReport {
  const createdAt = new Date(NOW_MS - ageDays * MS_PER_DAY).toISOString();
  return { id, trailId: 'summit', tags, note: '', createdAt };
}

function buildUpload(id: string, ageDays: number, status: SyncStatus): ReportUpload {
  const createdAtMs = NOW_MS - ageDays * MS_PER_DAY;
  return { kind: 'report', id, trailId: 'summit', tags: ['mud'], note: '', createdAtMs, ...status };
}

it('hides reports older than 14 days', () => {
  const entries = listReportEntries([buildReport('new', 14), buildReport('old', 15)], [], NOW_MS);

  expect(entries).toMatchObject([{ id: 'new' }]);
});

it('lists a sent report once when the server returns it too', () => {
  const upload = buildUpload('own', 1, { syncState: 'sent' });

  expect(listReportEntries([buildReport('own', 1)], [upload], NOW_MS)).toMatchObject([{ upload }]);
});

it('lists an unsent report first, whatever its age', () => {
  const entries = listReportEntries(
    [buildReport('other', 1)],
    [buildUpload('own', 20, FAILED_STATUS)],
    NOW_MS,
  );

  expect(entries.map(({ id }) => id)).toEqual(['own', 'other']);
});

it('summarizes each tag by its latest report', () => {
  const reports = [buildReport('new', 2, ['snow']), buildReport('old', 5, ['bugs', 'snow'])];

  expect(summarizeConditions(listReportEntries(reports, [], NOW_MS))).toEqual([
    { tag: 'snow', ageMs: 2 * MS_PER_DAY },
    { tag: 'bugs', ageMs: 5 * MS_PER_DAY },
  ]);
});

it('leaves a failed report out of the summary', () => {
  const entries = listReportEntries([], [buildUpload('own', 1, FAILED_STATUS)], NOW_MS);

  expect(summarizeConditions(entries)).toEqual([]);
});

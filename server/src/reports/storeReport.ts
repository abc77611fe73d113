import { ApiError } from '@lodgepole/core/api/errors';
import type { ReportRequest } from '@lodgepole/core/api/reportRequest';
import type { ConditionReport } from '@lodgepole/core/api/reports';

import type { ServerDependencies } from '../dependencies';
import { assertTrailExists } from '../trails/assertTrailExists';
import {
  findReport,
  insertReport,
  listInstallReports,
  lockInstallReports,
  toConditionReport,
} from './queries';
import { assertWithinLimits, resolveObservedAt } from './reportRules';

/** Stores a new report. A retry by the same install returns the stored one, before any rule applies. */
export async function storeReport(
  { database, catalogs, getNow }: ServerDependencies,
  installId: string,
  request: ReportRequest,
): Promise<ConditionReport> {
  const { id, trailId, tags, note } = request;
  const receivedAt = getNow();
  const catalog = await catalogs.getLive();

  return database.transaction().execute(async (transaction) => {
    await lockInstallReports(transaction, installId);
    const storedRecord = await findReport(transaction, id);
    if (storedRecord?.installId === installId) return toConditionReport(storedRecord);

    await assertTrailExists(transaction, catalog, trailId);
    const observedAt = resolveObservedAt(request, receivedAt);
    const record = { id, trailId, installId, tags, note, observedAt, receivedAt };
    assertWithinLimits(record, await listInstallReports(transaction, installId, trailId));

    const isInserted = await insertReport(transaction, record);
    if (!isInserted) throw new ApiError('conflict', `Report id ${id} is already in use`);
    return toConditionReport(record);
  });
}

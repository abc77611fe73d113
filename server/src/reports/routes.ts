import { reportRequestSchema } from '@lodgepole/core/api/reportRequest';
import { conditionReportSchema } from '@lodgepole/core/api/reports';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { requireInstallId } from '../http/installId';
import { storeReport } from './storeReport';

export function registerReportRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  server.post(
    '/reports',
    {
      schema: {
        summary: 'Stores a condition report. A retry returns the stored report',
        body: reportRequestSchema,
        response: { 200: conditionReportSchema },
      },
    },
    async (request) => storeReport(dependencies, requireInstallId(request), request.body),
  );
}

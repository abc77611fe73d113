import { entitlementSchema } from '@lodgepole/core/api/entitlement';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { requireInstallId } from '../http/installId';
import { getEntitlement } from './queries';

export function registerEntitlementRoutes(
  server: ApiServer,
  { database, getNow }: ServerDependencies,
): void {
  server.get(
    '/entitlement',
    {
      schema: { summary: 'The tier of the calling install', response: { 200: entitlementSchema } },
    },
    (request, reply) => {
      reply.header('cache-control', 'no-store');
      return getEntitlement(database, requireInstallId(request), getNow());
    },
  );
}

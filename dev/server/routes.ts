import { entitlementSchema } from '@lodgepole/core/api/entitlement';
import { tierSchema } from '@lodgepole/core/tiers/features';
import type { ServerDependencies } from '@lodgepole/server/dependencies';
import { getEntitlement, saveEntitlement } from '@lodgepole/server/entitlements/queries';
import type { ApiServer } from '@lodgepole/server/http/apiServer';
import { requireInstallId } from '@lodgepole/server/http/installId';
import { z } from 'zod';

export function registerDevRoutes(
  server: ApiServer,
  { database, getNow }: ServerDependencies,
): void {
  server.put(
    '/dev/entitlement',
    {
      schema: {
        summary: 'Gives the calling install any tier',
        body: z.object({ tier: tierSchema }),
        response: { 200: entitlementSchema },
      },
    },
    async (request) => {
      const installId = requireInstallId(request);
      await saveEntitlement(database, installId, { tier: request.body.tier, activeUntil: null });
      return getEntitlement(database, installId, getNow());
    },
  );
}

import { randomUUID } from 'node:crypto';

import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import type { Tier } from '@lodgepole/core/tiers/features';
import type { ServerDependencies } from '@lodgepole/server/dependencies';
import { saveEntitlement } from '@lodgepole/server/entitlements/queries';

/** The request headers of a new install on `tier`, for tests and benchmarks. */
export async function createInstallHeaders(
  { database }: Pick<ServerDependencies, 'database'>,
  tier: Tier,
): Promise<Record<typeof INSTALL_ID_HEADER, string>> {
  const installId = randomUUID();
  await saveEntitlement(database, installId, { tier, activeUntil: null });
  return { [INSTALL_ID_HEADER]: installId };
}

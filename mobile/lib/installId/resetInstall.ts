import { getQueryClient } from '../api/queryClient';
import { getEntitlementStore } from '../billing/entitlementStore';
import { authorizeTileRequests } from '../map/tileAuthorization';
import type { Services } from '../services';
import { detachUploads } from '../uploads/uploadActions';
import { getInstallId, resetInstallId } from './installId';

/** Replaces the install ID, and forgets what belonged to the old one. Hikes and maps stay. */
export async function resetInstall(services: Services): Promise<void> {
  const previousInstallId = await getInstallId(services);
  await resetInstallId(services);
  getEntitlementStore(services).setState({ entitlement: null });
  await detachUploads(services, previousInstallId);
  await authorizeTileRequests(services);
  void getQueryClient(services).invalidateQueries();
}

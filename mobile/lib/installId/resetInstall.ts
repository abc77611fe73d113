import { getQueryClient } from '../api/queryClient';
import { getEntitlementStore } from '../billing/entitlementStore';
import { authorizeTileRequests } from '../map/tileAuthorization';
import type { Services } from '../services';
import { removeSentUploads } from '../uploads/uploadActions';
import { resetInstallId } from './installId';

/** Replaces the install ID, and forgets what belonged to the old one. Hikes and maps stay. */
export async function resetInstall(services: Services): Promise<void> {
  await resetInstallId(services);
  getEntitlementStore(services).setState({ entitlement: null });
  await removeSentUploads(services);
  await authorizeTileRequests(services);
  void getQueryClient(services).invalidateQueries();
}

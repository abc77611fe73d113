import { tryWrite } from '../database/tryWrite';
import { deleteDraft } from '../planner/draftStore';
import type { Services } from '../services';
import { showToast } from '../toast/toastStore';
import { invalidateRouteList } from './routeQueries';
import { deleteRouteRow, updateRouteName } from './routeRepository';

export function renameRoute(services: Services, routeId: string, name: string): void {
  tryWrite(services, 'Couldn’t save the name.', () => updateRouteName(services, routeId, name));
  void invalidateRouteList(services);
}

/** Returns false if the route could not be deleted. */
export function deleteRoute(services: Services, routeId: string): boolean {
  return tryWrite(services, 'Couldn’t delete this route.', () => {
    deleteRouteRow(services, routeId);
    deleteDraft(services, routeId);
    showToast(services, 'Route deleted');
    void invalidateRouteList(services);
  });
}

import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { buildRouteGpxPath } from '../../lib/gpx/gpxPaths';
import { useExportGpx } from '../../lib/gpx/useExportGpx';
import { goBack } from '../../lib/navigation/goBack';
import { buildUnsavedRoute, saveDraft, type UnsavedRoute } from '../../lib/planner/saveDraft';
import type { Routing } from '../../lib/planner/useRouting';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { SaveRouteSheet } from './SaveRouteSheet';

interface PlannerActionsProps {
  routing: Routing;
  savedRoute: PlannedRoute | null;
}

export function PlannerActions({ routing, savedRoute }: PlannerActionsProps): ReactElement {
  const services = useServices();
  const exportGpx = useExportGpx();
  const [isNaming, setIsNaming] = useState(false);
  const { status, result } = routing;
  const route =
    status === 'settled' && result?.route
      ? buildUnsavedRoute(result.request, result.route, savedRoute?.name)
      : null;

  function handleSave(namedRoute: UnsavedRoute): boolean {
    const routeId = saveDraft(services, namedRoute, savedRoute?.id);
    if (routeId === null) return false;
    setIsNaming(false);
    if (savedRoute) goBack();
    else router.replace(`/routes/${routeId}`);
    return true;
  }

  function handleSavePress(): void {
    if (route && savedRoute) handleSave(route);
    else setIsNaming(true);
  }

  return (
    <>
      <Button
        label="Export GPX"
        icon="share-outline"
        variant="secondary"
        isDisabled={!route}
        onPress={() => route && exportGpx(buildRouteGpxPath(route))}
        style={styles.exportButton}
      />
      <Button
        label={savedRoute ? 'Save changes' : 'Save route'}
        isDisabled={!route}
        onPress={handleSavePress}
        style={styles.saveButton}
      />
      {isNaming && route && (
        <SaveRouteSheet route={route} onSave={handleSave} onClose={() => setIsNaming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  exportButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
});

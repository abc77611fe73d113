import { getBbox } from '@lodgepole/core/geo/bbox';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { buildRouteCourse } from '@lodgepole/core/routes/routeCourse';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { buildRouteGpxPath } from '../../lib/gpx/gpxPaths';
import { useExportGpx } from '../../lib/gpx/useExportGpx';
import { useNameDraft } from '../../lib/naming/useNameDraft';
import { goBack } from '../../lib/navigation/goBack';
import { useStartHike } from '../../lib/recording/useStartHike';
import { deleteRoute, renameRoute } from '../../lib/routes/routeActions';
import { useServices } from '../../lib/services';
import { ROUTE_TYPE_LABELS } from '../../lib/trails/trailLabels';
import { RouteAlerts } from '../alerts/RouteAlerts';
import { RouteLandSection } from '../land/LandSection';
import { EditRouteRow } from '../planner/PlannerRows';
import { SaveMapRow } from '../regions/SaveMapRow';
import { NameField } from '../summary/NameField';
import { SummaryHeader } from '../summary/SummaryHeader';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen, ScreenContent } from '../ui/Screen';
import { SendToWatchRow } from '../watch/SendToWatchRow';
import { RouteOverview } from './RouteOverview';

export function RouteDetail({ route }: { route: PlannedRoute }): ReactElement {
  const services = useServices();
  const exportGpx = useExportGpx();
  const startHike = useStartHike();
  const nameDraft = useNameDraft(route.name, (name) => renameRoute(services, route.id, name));
  const course = useMemo(() => buildRouteCourse(route), [route]);
  const bbox = useMemo(() => getBbox(route.geometry.coordinates), [route]);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { name } = nameDraft;

  function handleDelete(): void {
    setIsConfirmingDeletion(false);
    if (deleteRoute(services, route.id)) goBack();
  }

  return (
    <Screen>
      <SummaryHeader overline={`Route · ${ROUTE_TYPE_LABELS[course.routeType]}`} />
      <ScreenContent>
        <NameField label="Route name" draft={nameDraft} />
        {/* The key frames the map anew after an edit. */}
        <RouteOverview key={bbox.join()} route={route} />
        <RouteAlerts positions={route.geometry.coordinates} />
        <RouteLandSection route={route} />
        <ListGroup>
          <SaveMapRow name={name} bbox={bbox} />
          {route.stops.length > 0 && <EditRouteRow route={route} />}
          <SendToWatchRow buildPath={() => buildRouteGpxPath({ ...route, name })} />
          <ListRow
            icon="share-outline"
            title="Export GPX"
            subtitle="Open this route in another app"
            onPress={() => exportGpx(buildRouteGpxPath({ ...route, name }))}
          />
          <ListRow
            icon="trash-outline"
            tone="error"
            title="Delete"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </ListGroup>
      </ScreenContent>
      <ActionBar>
        <Button
          label="Start hike"
          icon="navigate"
          onPress={() => startHike({ ...course, name })}
          style={styles.startButton}
        />
      </ActionBar>
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title="Delete this route?"
          message={`“${name}” will be removed from this phone. Hikes you recorded on it stay.`}
          confirmLabel="Delete route"
          cancelLabel="Keep route"
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ startButton: { flexGrow: 1 } });

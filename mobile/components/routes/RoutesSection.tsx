import { RADIUS } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';

import { useImportGpx } from '../../lib/gpx/useImportGpx';
import { useDraft } from '../../lib/planner/draftStore';
import { openPlanner } from '../../lib/planner/openPlanner';
import { useRouteSummaries } from '../../lib/routes/routeQueries';
import { useServices } from '../../lib/services';
import { PlanRouteRow } from '../planner/PlannerRows';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { StorageFailure } from '../ui/StorageFailure';
import { ImportNotice } from './ImportNotice';
import { RouteList } from './RouteList';

export function RoutesSection(): ReactElement {
  const services = useServices();
  const importer = useImportGpx();
  const { data: routes, isPending, isError, refetch } = useRouteSummaries();
  const hasDraft = useDraft(null).request.stops.length > 0;
  return (
    <Section title="Routes" action={{ label: 'Import GPX', onPress: importer.startImport }}>
      <ImportNotice importer={importer} />
      {isPending && <Skeleton height={102} borderRadius={RADIUS.card} />}
      {isError && <StorageFailure subject="your routes" onRetry={() => void refetch()} />}
      {routes?.length === 0 && !hasDraft ? (
        <Card>
          <EmptyState
            icon="git-branch-outline"
            title="No routes yet"
            message="Tap a few stops on the map, and we’ll join them along the trails."
            action={{ label: 'Plan a route', onPress: () => openPlanner(services) }}
          />
        </Card>
      ) : (
        <ListGroup>
          <PlanRouteRow />
        </ListGroup>
      )}
      {routes && <RouteList routes={routes} />}
    </Section>
  );
}

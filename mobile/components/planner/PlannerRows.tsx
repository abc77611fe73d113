import { differsFromSaved } from '@lodgepole/core/routes/draft';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import type { ReactElement } from 'react';

import { useHasFeature } from '../../lib/billing/useTier';
import { useDraft } from '../../lib/planner/draftStore';
import { openPlanner, openRouteEditor } from '../../lib/planner/openPlanner';
import { useServices } from '../../lib/services';
import { TierLock } from '../billing/TierLock';
import { ListRow } from '../ui/ListRow';

export function PlanRouteRow(): ReactElement {
  const services = useServices();
  const isUnlocked = useHasFeature('routePlanner');
  const stopCount = useDraft(null).request.stops.length;
  const draftLabel = `${stopCount} ${stopCount === 1 ? 'stop' : 'stops'} · Not saved yet`;
  return (
    <ListRow
      icon="git-branch-outline"
      title={stopCount > 0 ? 'Continue planning' : 'Plan a route'}
      subtitle={stopCount > 0 ? draftLabel : 'Join stops along the trails'}
      accessory={!isUnlocked && <TierLock feature="routePlanner" />}
      onPress={() => openPlanner(services)}
    />
  );
}

export function EditRouteRow({ route }: { route: PlannedRoute }): ReactElement {
  const services = useServices();
  const isUnlocked = useHasFeature('routePlanner');
  const hasChanges = differsFromSaved(useDraft(route), route);
  return (
    <ListRow
      icon="git-branch-outline"
      title="Edit route"
      subtitle={hasChanges ? 'You have changes that aren’t saved' : `${route.stops.length} stops`}
      accessory={!isUnlocked && <TierLock feature="routePlanner" />}
      onPress={() => openRouteEditor(services, route.id)}
    />
  );
}

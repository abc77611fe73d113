import { noop } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useHasFeature } from '../../lib/billing/useTier';
import { useRoute } from '../../lib/routes/routeQueries';
import { useServices } from '../../lib/services';
import { SummaryHeader } from '../summary/SummaryHeader';
import { SummaryPlaceholder } from '../summary/SummaryPlaceholder';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { RoutePlanner } from './RoutePlanner';

/** Shown after a link to the planner, or when Pro lapses while it is open. */
function LockedPlanner(): ReactElement {
  const services = useServices();
  return (
    <Screen>
      <SummaryHeader overline="Route planner" />
      <EmptyState
        icon="lock-closed-outline"
        title="Planning routes needs Pro"
        message="You can still open and follow the routes you’ve saved."
        action={{
          label: 'See plans',
          onPress: () => openPaidFeature(services, 'routePlanner', noop),
        }}
      />
    </Screen>
  );
}

export function NewRouteScreen(): ReactElement {
  return useHasFeature('routePlanner') ? <RoutePlanner savedRoute={null} /> : <LockedPlanner />;
}

export function EditRouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(id);
  if (!useHasFeature('routePlanner')) return <LockedPlanner />;
  if (!query.data) return <SummaryPlaceholder subject="route" query={query} />;
  return <RoutePlanner key={id} savedRoute={query.data} />;
}

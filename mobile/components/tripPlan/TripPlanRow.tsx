import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useHasFeature } from '../../lib/billing/useTier';
import { formatDayCount, useTripPlan } from '../../lib/companion/tripPlan';
import { useServices } from '../../lib/services';
import { TierLock } from '../billing/TierLock';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function TripPlanRow(): ReactElement {
  const services = useServices();
  const isUnlocked = useHasFeature('tripPlan');
  const request = useTripPlan()?.request;
  return (
    <ListGroup>
      <ListRow
        icon="sparkles-outline"
        title="Plan a trip with AI"
        subtitle={
          request
            ? `${formatDayCount(request.dayCount)} · ${request.region.name}`
            : 'A day-by-day plan on real trails'
        }
        accessory={isUnlocked ? undefined : <TierLock feature="tripPlan" />}
        onPress={() => openPaidFeature(services, 'tripPlan', () => router.push('/trip-plan'))}
      />
    </ListGroup>
  );
}

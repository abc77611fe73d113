import type { LandStretch } from '@lodgepole/core/api/land';
import type { TrailDetail } from '@lodgepole/core/api/trails';
import { RADIUS } from '@lodgepole/core/design/layout';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { formatDistance } from '@lodgepole/core/units/length';
import type { UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { PropsWithChildren, ReactElement } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useHasFeature } from '../../lib/billing/useTier';
import {
  MAX_CHECKED_ROUTE_LENGTH_M,
  useRouteStretches,
  useTrailStretches,
} from '../../lib/land/landQueries';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { TierLock } from '../billing/TierLock';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { LandSummary } from './LandSummary';

const TITLE = 'Land along the way';

/** Shows `children` on a tier with land ownership, and a lock on the free tier. */
function LandSection({ caption, children }: PropsWithChildren<{ caption?: string }>): ReactElement {
  const services = useServices();
  if (useHasFeature('landOwnership')) {
    return (
      <Section title={TITLE} caption={caption}>
        {children}
      </Section>
    );
  }
  return (
    <Section title={TITLE}>
      <ListGroup>
        <ListRow
          icon="grid-outline"
          title="See whose land it crosses"
          subtitle="Warns of private land"
          accessory={<TierLock feature="landOwnership" />}
          onPress={() => openPaidFeature(services, 'landOwnership', noop)}
        />
      </ListGroup>
    </Section>
  );
}

function StretchesResult({ query }: { query: UseQueryResult<LandStretch[]> }): ReactElement {
  const isOnline = useIsOnline();
  if (query.data) return <LandSummary stretches={query.data} />;
  if (query.isPending) return <Skeleton height={160} borderRadius={RADIUS.card} />;
  return (
    <Notice
      tone="warning"
      icon={isOnline ? undefined : 'cloud-offline-outline'}
      title={isOnline ? 'Couldn’t check the land' : 'Connect to check the land'}
      message="The way may cross private or closed land."
      action={{ label: 'Check again', onPress: () => void query.refetch() }}
    />
  );
}

export function TrailLandSection({ trail }: { trail: TrailDetail }): ReactElement {
  const query = useTrailStretches(trail);
  return (
    <LandSection caption={trail.routeType === 'out_and_back' ? 'One way' : undefined}>
      <StretchesResult query={query} />
    </LandSection>
  );
}

export function RouteLandSection({ route }: { route: PlannedRoute }): ReactElement {
  const units = useUnits();
  const query = useRouteStretches(route);
  return (
    <LandSection>
      {route.distanceM > MAX_CHECKED_ROUTE_LENGTH_M ? (
        <Notice
          tone="neutral"
          title="This route is too long to check"
          message={`Split it into parts of up to ${formatDistance(MAX_CHECKED_ROUTE_LENGTH_M, units)}.`}
        />
      ) : (
        <StretchesResult query={query} />
      )}
    </LandSection>
  );
}

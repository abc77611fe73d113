import { FIRE_TRAIL_MARGIN_M } from '@lodgepole/core/alerts/feeds';
import { expandBbox, getBbox } from '@lodgepole/core/geo/bbox';
import type { Position } from '@lodgepole/core/geo/coordinates';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';

import { deriveTrailSnapshot } from '../../lib/alerts/alertEntries';
import { fetchSnapshot } from '../../lib/alerts/fetchSnapshot';
import { getRequestBbox } from '../../lib/alerts/requestBbox';
import { useSavedSnapshots } from '../../lib/alerts/snapshotStore';
import { useHasFeature } from '../../lib/billing/useTier';
import { useServices } from '../../lib/services';
import { AlertBanners } from './AlertBanners';

function UnlockedRouteAlerts({ positions }: { positions: Position[] }): ReactElement | null {
  const services = useServices();
  const savedSnapshots = useSavedSnapshots();
  const bbox = useMemo(
    () => getRequestBbox(expandBbox(getBbox(positions), FIRE_TRAIL_MARGIN_M), 0),
    [positions],
  );
  const { data, isFetched } = useQuery({
    queryKey: ['alerts', 'route', bbox],
    queryFn: async () => ({ ...(await fetchSnapshot(services, '/alerts', bbox)), bbox }),
  });
  const snapshot = useMemo(
    () => (isFetched ? deriveTrailSnapshot(data ? [data] : savedSnapshots, positions) : undefined),
    [isFetched, data, savedSnapshots, positions],
  );
  return isFetched ? <AlertBanners snapshot={snapshot} subject="route" /> : null;
}

export function RouteAlerts({ positions }: { positions: Position[] }): ReactElement | null {
  return useHasFeature('alerts') ? <UnlockedRouteAlerts positions={positions} /> : null;
}

import type { TrailDetail } from '@lodgepole/core/api/trails';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';

import { deriveTrailSnapshot } from '../../lib/alerts/alertEntries';
import { fetchSnapshot } from '../../lib/alerts/fetchSnapshot';
import { useSavedSnapshots } from '../../lib/alerts/snapshotStore';
import { useHasFeature } from '../../lib/billing/useTier';
import { useServices } from '../../lib/services';
import { AlertBanners } from './AlertBanners';

function UnlockedTrailAlerts({ trail }: { trail: TrailDetail }): ReactElement | null {
  const services = useServices();
  const savedSnapshots = useSavedSnapshots();
  const { data, isFetched } = useQuery({
    queryKey: ['alerts', 'trail', trail.id],
    queryFn: () => fetchSnapshot(services, `/alerts/trails/${encodeURIComponent(trail.id)}`),
  });
  const snapshot = useMemo(
    () =>
      isFetched && !data ? deriveTrailSnapshot(savedSnapshots, trail.geometry.coordinates) : data,
    [isFetched, data, savedSnapshots, trail.geometry],
  );
  return isFetched ? <AlertBanners snapshot={snapshot} subject="trail" /> : null;
}

export function TrailAlerts({ trail }: { trail: TrailDetail }): ReactElement | null {
  return useHasFeature('alerts') ? <UnlockedTrailAlerts trail={trail} /> : null;
}

import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { type ReactElement, useEffect } from 'react';

import { refreshAlerts, useWatchedAreas } from '../../lib/alerts/watchedAreas';
import { useHasFeature } from '../../lib/billing/useTier';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { useServices } from '../../lib/services';

/** Well inside the 15 minutes after which weather alerts count as stale. */
const REFRESH_INTERVAL_MS = 3 * MS_PER_MINUTE;

function UnlockedAlertSync(): null {
  const services = useServices();
  useWatchedAreas(useUserLocation());
  useEffect(
    () => services.clock.startInterval(() => refreshAlerts(services), REFRESH_INTERVAL_MS),
    [services],
  );
  useEffect(() => services.system.watchForeground(() => refreshAlerts(services)), [services]);
  return null;
}

/** Keeps alerts current, and saved for offline use even if the Safety tab is never opened. */
export function AlertSync(): ReactElement | null {
  return useHasFeature('alerts') ? <UnlockedAlertSync /> : null;
}

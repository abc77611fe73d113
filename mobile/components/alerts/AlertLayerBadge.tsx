import { formatAge } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';

import { formatFailureTitle } from '../../lib/alerts/alertWording';
import type { MapAlerts } from '../../lib/alerts/useMapAlerts';
import { refreshAlerts } from '../../lib/alerts/watchedAreas';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import { MapBadge } from '../land/MapBadge';
import { LoadingBadge } from '../layers/LoadingBadge';
import { Icon } from '../ui/Icon';

/** Says why the map may lack alerts. Renders nothing while it has them all. */
export function AlertLayerBadge({ mapAlerts }: { mapAlerts: MapAlerts }): ReactElement | null {
  const { isLoading, isTruncated, failure } = mapAlerts;
  const services = useServices();
  const isOnline = useIsOnline();
  if (isLoading) return <LoadingBadge title="Checking for alerts…" />;
  if (failure) {
    return (
      <MapBadge
        tone="warning"
        symbol={
          <Icon
            name={isOnline ? 'refresh' : 'cloud-offline-outline'}
            size={18}
            color="warningText"
          />
        }
        title={formatFailureTitle(failure)}
        detail={
          failure.ageMs === null
            ? 'Some may be missing or old'
            : `Last checked ${formatAge(failure.ageMs)}`
        }
        onPress={isOnline ? () => refreshAlerts(services) : undefined}
      />
    );
  }
  if (!isTruncated) return null;
  return (
    <MapBadge
      symbol={<Icon name="search-outline" size={16} />}
      title="Zoom in to see every alert"
    />
  );
}

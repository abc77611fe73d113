import { isInBbox } from '@lodgepole/core/geo/bbox';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../lib/network/connectivityStore';
import { useSavedPacks } from '../../lib/regions/regionStore';
import { MapBadge } from '../land/MapBadge';
import { Icon } from '../ui/Icon';

/** Shows offline while the middle of the map is outside every saved region. */
export function NotDownloadedBadge({ center }: { center: LatLon }): ReactElement | null {
  const isOnline = useIsOnline();
  const packs = useSavedPacks();
  if (isOnline || packs.some(({ bounds }) => isInBbox(center, bounds))) return null;
  return (
    <MapBadge symbol={<Icon name="cloud-offline-outline" size={18} />} title="Not downloaded" />
  );
}

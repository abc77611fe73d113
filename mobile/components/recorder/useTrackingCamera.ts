import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { type RefObject, useEffect, useRef } from 'react';

import type { TopoMapHandle } from '../map/TopoMap';

/** Shows the next few hundred meters of trail. */
export const TRACKING_ZOOM = 14;
/** About 10 points at TRACKING_ZOOM. A move for each fix would keep the map animating all day. */
const RECENTER_DISTANCE_M = 40;

/** Keeps `position` near the center of the map while `isEnabled`. */
export function useTrackingCamera(
  mapRef: RefObject<TopoMapHandle | null>,
  position: LatLon | null,
  isEnabled: boolean,
): void {
  const centerRef = useRef<LatLon | null>(null);
  const hasZoomedIn = useRef(false);

  useEffect(() => {
    if (!isEnabled || !position) {
      centerRef.current = null;
      return;
    }
    if (centerRef.current && getDistanceM(centerRef.current, position) < RECENTER_DISTANCE_M)
      return;

    mapRef.current?.moveCamera(
      { center: position, zoom: TRACKING_ZOOM },
      { isAnimated: hasZoomedIn.current },
    );
    centerRef.current = position;
    hasZoomedIn.current = true;
  }, [isEnabled, mapRef, position]);
}

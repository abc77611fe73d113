import type { RouteResponse } from '@lodgepole/core/api/routing';
import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { buildLineOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import { buildScrubOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { buildStopOverlay } from '@lodgepole/core/map/overlays/stopOverlay';
import { compact, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useStretchWarningOverlay } from '../land/useStretchWarningOverlay';
import { useTheme } from '../theme/theme';
import type { Planner } from './usePlanner';

/** The point that was last touched on the profile of `route`. */
export interface Scrub {
  route: RouteResponse;
  distanceM: number;
}

export function usePlannerOverlays(planner: Planner, scrub: Scrub | null): MapOverlay[] {
  const { scheme, colors } = useTheme();
  const { markers } = planner;
  const { route, failure } = planner.routing.result ?? {};
  const selectedIndex = planner.selection?.stopIndex ?? null;
  const line = useMemo(() => measureLine(route?.geometry.coordinates ?? []), [route]);

  const warningOverlay = useStretchWarningOverlay(line.positions, route?.landStretches);
  const lineOverlay = useMemo(
    () =>
      buildLineOverlay({
        id: 'route',
        segments: failure?.segments ?? [line.positions],
        color: colors.accent,
        scheme,
        hasStartMarker: false,
        hasFinishMarker: false,
      }),
    [failure, line, colors, scheme],
  );
  const stopOverlay = useMemo(() => {
    // Stops at one position share a marker: that of the selected stop, else that of the first.
    const selectedMarkers = markers.filter(({ stopIndex }) => stopIndex === selectedIndex);
    const visibleMarkers = uniqBy(
      [...selectedMarkers, ...markers],
      ({ lat, lon }) => `${lat},${lon}`,
    );
    return buildStopOverlay(visibleMarkers, selectedIndex, scheme);
  }, [markers, selectedIndex, scheme]);
  const scrubOverlay = useMemo(() => {
    if (!scrub || scrub.route !== route) return null;
    const fraction = scrub.distanceM / scrub.route.distanceM;
    return buildScrubOverlay(getPositionAlong(line, fraction * line.lengthM));
  }, [scrub, route, line]);

  return compact([warningOverlay, lineOverlay, stopOverlay, scrubOverlay]);
}

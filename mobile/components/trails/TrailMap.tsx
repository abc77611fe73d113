import type { TrailDetail } from '@lodgepole/core/api/trails';
import { isInBbox } from '@lodgepole/core/geo/bbox';
import { type Bbox, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import type { MapPadding } from '@lodgepole/core/map/camera';
import { buildTrailOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import { buildScrubOverlay, buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import { compact } from 'es-toolkit';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import { useTrailStretches } from '../../lib/land/landQueries';
import { useStretchWarningOverlay } from '../../lib/land/useStretchWarningOverlay';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { useTheme } from '../../lib/theme/theme';
import { TopoMap, type TopoMapHandle } from '../map/TopoMap';

interface TrailMapProps {
  trail: TrailDetail;
  /** The position on the elevation profile to mark on the line. */
  scrubDistanceM: number | null;
  padding: Partial<MapPadding>;
  onPress?: () => void;
}

export function TrailMap({ trail, scrubDistanceM, padding, onPress }: TrailMapProps): ReactElement {
  const { scheme } = useTheme();
  const userLocation = useUserLocation();
  const mapRef = useRef<TopoMapHandle>(null);
  /** What the hiker has panned or zoomed to, or null while the whole trail is framed. */
  const pannedBbox = useRef<Bbox>(null);
  const line = useMemo(() => measureLine(getHikePositions(trail)), [trail]);
  const scrubPosition = useMemo(
    // The drawn line can be slightly shorter than `lengthM`, which the profile spans.
    () =>
      scrubDistanceM === null
        ? null
        : getPositionAlong(line, (scrubDistanceM / trail.lengthM) * line.lengthM),
    [line, scrubDistanceM, trail.lengthM],
  );

  useEffect(() => {
    if (!scrubPosition || !pannedBbox.current) return;
    if (isInBbox(toLatLon(scrubPosition), pannedBbox.current)) return;
    pannedBbox.current = null;
    mapRef.current?.moveCamera({ bbox: trail.bbox });
  }, [scrubPosition, trail.bbox]);

  const stretches = useTrailStretches(trail).data;
  const warningOverlay = useStretchWarningOverlay(trail.geometry.coordinates, stretches);
  const trailOverlay = useMemo(() => buildTrailOverlay(trail, scheme), [trail, scheme]);
  const userOverlay = useMemo(() => userLocation && buildUserOverlay(userLocation), [userLocation]);
  const scrubOverlay = useMemo(
    () => scrubPosition && buildScrubOverlay(scrubPosition),
    [scrubPosition],
  );

  return (
    <TopoMap
      ref={mapRef}
      initialCamera={{ bbox: trail.bbox }}
      overlays={compact([warningOverlay, trailOverlay, userOverlay, scrubOverlay])}
      padding={padding}
      accessibilityLabel={`Map of ${trail.name}`}
      onPress={onPress}
      onViewportChange={({ bbox }, { isUserGesture }) => {
        if (isUserGesture) pannedBbox.current = bbox;
      }}
    />
  );
}

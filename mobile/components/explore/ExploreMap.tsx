import type { CameraTarget, MapPadding } from '@lodgepole/core/map/camera';
import { buildTrailOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import { buildPinOverlay, buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import type { Fix } from '@lodgepole/core/track/fix';
import { compact } from 'es-toolkit';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';

import type { MapInspector } from '../../lib/layers/useMapInspector';
import type { MapPress } from '../../lib/map/mapPress';
import { useShownRegionOverlay } from '../../lib/regions/useShownRegionOverlay';
import { useServices } from '../../lib/services';
import { useTheme } from '../../lib/theme/theme';
import { useExplore } from '../../lib/trails/exploreStore';
import { useTrail } from '../../lib/trails/trailQueries';
import { usePublishSelectedTrail } from '../../lib/trails/usePublishSelectedTrail';
import type { TrailCards } from '../../lib/trails/useTrailCards';
import { LayeredMap } from '../layers/LayeredMap';
import type { TopoMapHandle } from '../map/TopoMap';

/** Keeps a framed trail above the Record button and the credits. */
const BOTTOM_CLEARANCE = 44;

interface ExploreMapProps {
  cards: TrailCards;
  userLocation: Fix | null;
  inspector: MapInspector;
  padding: Pick<MapPadding, 'top' | 'bottom'>;
}

export function ExploreMap({
  cards,
  userLocation,
  inspector,
  padding,
}: ExploreMapProps): ReactElement {
  const { trails, selectedTrail } = cards;
  const { scheme } = useTheme();
  const { haptics } = useServices();
  const { cameraTarget, place, openAtLocation, frameOpeningTrail, selectLine, followViewport } =
    useExplore();
  const mapRef = useRef<TopoMapHandle>(null);
  // A card's line is simplified. The detail has the full line, and then opens without a wait.
  const highlightedTrail = useTrail(selectedTrail?.id ?? null).data ?? selectedTrail;
  usePublishSelectedTrail(highlightedTrail);

  const moveCamera = useEffectEvent((target: CameraTarget) =>
    mapRef.current?.moveCamera(target, { padding: { bottom: padding.bottom + BOTTOM_CLEARANCE } }),
  );
  useEffect(() => moveCamera(cameraTarget), [cameraTarget]);

  // A search result or the Locate button moves the map away from the inspected point.
  const { clearSelection } = inspector;
  useEffect(() => clearSelection(), [cameraTarget, clearSelection]);

  useEffect(() => {
    if (userLocation) openAtLocation(userLocation);
  }, [openAtLocation, userLocation]);

  useEffect(() => {
    if (selectedTrail) frameOpeningTrail(selectedTrail);
  }, [frameOpeningTrail, selectedTrail]);

  const regionOverlay = useShownRegionOverlay();
  const trailOverlay = useMemo(
    () => highlightedTrail && buildTrailOverlay(highlightedTrail, scheme),
    [highlightedTrail, scheme],
  );
  const pinOverlay = useMemo(() => place && buildPinOverlay(place, scheme), [place, scheme]);
  const userOverlay = useMemo(() => userLocation && buildUserOverlay(userLocation), [userLocation]);

  function handlePress({ trailId }: MapPress): void {
    if (trailId === null) return;
    haptics.playEffect('selection');
    selectLine(trailId, { hasCard: trails.some(({ id }) => id === trailId) });
  }

  return (
    <LayeredMap
      ref={mapRef}
      inspector={inspector}
      userLocation={userLocation}
      initialCamera={cameraTarget}
      overlays={compact([regionOverlay, trailOverlay, userOverlay, pinOverlay])}
      padding={padding}
      accessibilityLabel={selectedTrail ? `Map showing ${selectedTrail.name}` : undefined}
      onPress={handlePress}
      onViewportChange={(viewport, { isUserGesture }) => {
        if (isUserGesture) followViewport(viewport, selectedTrail);
      }}
    />
  );
}

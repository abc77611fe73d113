import type { CameraTarget, MapPadding } from '@lodgepole/core/map/camera';
import { buildTrailOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import { buildPinOverlay, buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { compact } from 'es-toolkit';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';

import type { MapInspector } from '../../lib/layers/useMapInspector';
import { useUserLocation } from '../../lib/location/useUserLocation';
import type { MapPress } from '../../lib/map/mapPress';
import { useShownRegionOverlay } from '../../lib/regions/useShownRegionOverlay';
import { useServices } from '../../lib/services';
import { useTheme } from '../../lib/theme/theme';
import { useExplore } from '../../lib/trails/exploreStore';
import { useTrail } from '../../lib/trails/trailQueries';
import { useSelectedTrail, useTrailCards } from '../../lib/trails/useTrailCards';
import { LayeredMap } from '../layers/LayeredMap';
import type { TopoMapHandle } from '../map/TopoMap';

/** Keeps a framed trail above the Record button and the credits. */
const BOTTOM_CLEARANCE = 44;
/** Keeps a chosen trail clear of the column of buttons. */
const RIGHT_CLEARANCE = 44;

interface ExploreMapProps {
  inspector: MapInspector;
  padding: Pick<MapPadding, 'top' | 'bottom'>;
}

export function ExploreMap({ inspector, padding }: ExploreMapProps): ReactElement {
  const { trails } = useTrailCards();
  const selectedTrail = useSelectedTrail(trails);
  const userLocation = useUserLocation();
  const { scheme } = useTheme();
  const { haptics } = useServices();
  const cameraTarget = useExplore((state) => state.cameraTarget);
  const place = useExplore((state) => state.place);
  const openAtLocation = useExplore((state) => state.openAtLocation);
  const frameOpeningTrail = useExplore((state) => state.frameOpeningTrail);
  const selectLine = useExplore((state) => state.selectLine);
  const followViewport = useExplore((state) => state.followViewport);
  const hasChosenTrail = useExplore((state) => state.selectedTrailId !== null);
  const mapRef = useRef<TopoMapHandle>(null);
  // A card's line is simplified. The detail has the full line, and then opens without a wait.
  const highlightedTrail = useTrail(selectedTrail?.id ?? null).data ?? selectedTrail;

  const moveCamera = useEffectEvent((target: CameraTarget) =>
    mapRef.current?.moveCamera(target, {
      padding: {
        bottom: padding.bottom + BOTTOM_CLEARANCE,
        right: hasChosenTrail ? RIGHT_CLEARANCE : 0,
      },
    }),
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

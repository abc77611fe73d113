import { getBbox } from '@lodgepole/core/geo/bbox';
import { type LatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { type CameraTarget, CONTINENTAL_US_BBOX } from '@lodgepole/core/map/camera';
import { buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { STOP_OVERLAY_ID } from '@lodgepole/core/map/overlays/stopOverlay';
import { compact } from 'es-toolkit';
import { type ReactElement, type RefObject, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapInspector } from '../../lib/layers/useMapInspector';
import { useUserLocation } from '../../lib/location/useUserLocation';
import type { MapPress } from '../../lib/map/mapPress';
import type { Planner } from '../../lib/planner/usePlanner';
import { type Scrub, usePlannerOverlays } from '../../lib/planner/usePlannerOverlays';
import { useExplore } from '../../lib/trails/exploreStore';
import { LayeredMap } from '../layers/LayeredMap';
import type { TopoMapHandle } from '../map/TopoMap';
import { PlannerToolbar, TOOLBAR_HEIGHT } from './PlannerToolbar';

/** Shows about 3 miles across, with every path. */
const OPENING_ZOOM = 12.2;

/** Keeps a framed stop above the map's credits, which can take four lines. */
const BOTTOM_CLEARANCE = 44;

/** Frames the route, else its only stop, else `fallbackCenter`. */
function getCamera({ draft, routing }: Planner, fallbackCenter: LatLon | null): CameraTarget {
  const { stops } = draft.request;
  const linePositions = routing.result?.route?.geometry.coordinates ?? [];
  if (stops.length > 1) return { bbox: getBbox([...stops.map(toPosition), ...linePositions]) };
  const center = stops[0] ?? fallbackCenter;
  return center ? { center, zoom: OPENING_ZOOM } : { bbox: CONTINENTAL_US_BBOX };
}

interface PlannerMapProps {
  ref: RefObject<TopoMapHandle | null>;
  planner: Planner;
  inspector: MapInspector;
  scrub: Scrub | null;
  paddingBottom: number;
}

export function PlannerMap({
  ref,
  planner,
  inspector,
  scrub,
  paddingBottom,
}: PlannerMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const userLocation = useUserLocation();
  const center = useExplore((state) => state.center) ?? userLocation;
  const overlays = usePlannerOverlays(planner, scrub);
  const userOverlay = useMemo(() => userLocation && buildUserOverlay(userLocation), [userLocation]);
  const camera = getCamera(planner, center);
  const framePaddingBottom = paddingBottom + BOTTOM_CLEARANCE;

  // The first camera is provisional until a reopened draft has its line, or a new one a location.
  const hasFinalCamera =
    planner.markers.length > 1 ? planner.routing.result !== null : center !== null;
  const isCameraProvisional = useRef(true);
  useEffect(() => {
    if (!isCameraProvisional.current || !hasFinalCamera) return;
    isCameraProvisional.current = false;
    ref.current?.moveCamera(camera, { padding: { bottom: framePaddingBottom } });
  }, [camera, framePaddingBottom, hasFinalCamera, ref]);

  function keepCamera(): void {
    isCameraProvisional.current = false;
  }

  function handlePress({ coordinate, overlayFeatures }: MapPress): void {
    keepCamera();
    const stopIndex = overlayFeatures[STOP_OVERLAY_ID]?.stopIndex;
    if (typeof stopIndex !== 'number') planner.pickPosition(coordinate);
    else if (stopIndex === planner.selection?.stopIndex) planner.setSelection(null);
    else planner.setSelection({ stopIndex, kind: 'move' });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <LayeredMap
        ref={ref}
        inspector={inspector}
        userLocation={null}
        canSelectOnPress={false}
        initialCamera={camera}
        overlays={compact([userOverlay, ...overlays])}
        padding={{ top: insets.top + TOOLBAR_HEIGHT, bottom: paddingBottom }}
        accessibilityLabel="Map of the route"
        onPress={handlePress}
        onGestureStart={keepCamera}
      />
      <PlannerToolbar
        planner={planner}
        onRecenter={() =>
          ref.current?.moveCamera(camera, { padding: { bottom: framePaddingBottom } })
        }
      />
    </View>
  );
}

import { isInArea } from '@lodgepole/core/alerts/areaGeometry';
import { isInBbox } from '@lodgepole/core/geo/bbox';
import type { Viewport } from '@lodgepole/core/map/camera';
import type { Fix } from '@lodgepole/core/track/fix';
import { type ComponentProps, type ReactElement, type RefObject, useEffect, useState } from 'react';

import { FIRE_OVERLAY_ID, useMapAlerts } from '../../lib/alerts/useMapAlerts';
import { useHasFeature } from '../../lib/billing/useTier';
import { useLandStyle } from '../../lib/land/landLayerStore';
import type { MapInspector, MapSelection } from '../../lib/layers/useMapInspector';
import { useSelectionOverlays } from '../../lib/layers/useSelectionOverlays';
import type { MapPress } from '../../lib/map/mapPress';
import { useIsRecording } from '../../lib/recording/recordingStore';
import { AlertLayerBadge } from '../alerts/AlertLayerBadge';
import { CoverageBadge } from '../land/CoverageBadge';
import { CurrentLandBadge } from '../land/CurrentLandBadge';
import { TopoMap, type TopoMapHandle } from '../map/TopoMap';

interface LayeredMapProps extends Omit<
  ComponentProps<typeof TopoMap>,
  'ref' | 'land' | 'badges' | 'onLongPress'
> {
  ref: RefObject<TopoMapHandle | null>;
  inspector: MapInspector;
  /** Null hides the badge that names the land under the hiker. */
  userLocation: Fix | null;
  /** When false, `onPress` gets every press, and only a long press selects. */
  canSelectOnPress?: boolean;
}

/** A full-screen `TopoMap` with the layers of the Map layers sheet, their badges and the selection. */
export function LayeredMap({
  ref,
  inspector: { selection, cardHeight, setSelection, clearSelection },
  userLocation,
  canSelectOnPress = true,
  overlays = [],
  padding,
  onPress,
  onViewportChange,
  ...mapProps
}: LayeredMapProps): ReactElement {
  const landStyle = useLandStyle();
  const isLandUnlocked = useHasFeature('landOwnership');
  const isRecording = useIsRecording();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const mapAlerts = useMapAlerts(viewport?.bbox ?? null);
  const selectionOverlays = useSelectionOverlays(selection);
  const isUserInView = !viewport || (userLocation && isInBbox(userLocation, viewport.bbox));
  // Over a distant view the badge would seem to describe that view, but a hike needs its warnings.
  const hasCurrentLandBadge = !selection && (isUserInView || isRecording);

  useEffect(() => {
    if (selection) ref.current?.moveCamera({ center: selection.coordinate });
  }, [selection, ref]);

  function findSelection(
    { coordinate, trailId, overlayFeatures }: MapPress,
    canSelectLand: boolean,
  ): MapSelection | null {
    const { receivedAlerts } = mapAlerts;
    const fire = receivedAlerts.find(
      ({ alert }) => alert.id === overlayFeatures[FIRE_OVERLAY_ID]?.id,
    );
    if (fire) return { layer: 'wildfires', coordinate, fire };
    if (canSelectLand) return { layer: 'land', coordinate, trailId };
    // A weather area can cover the whole screen, so it yields to trails and land.
    if (trailId !== null) return null;
    const alerts = receivedAlerts.filter(({ alert }) => isInArea(coordinate, alert.area));
    return alerts.length > 0 ? { layer: 'alerts', coordinate, alerts } : null;
  }

  function handlePress(press: MapPress): void {
    const pressedSelection = canSelectOnPress && findSelection(press, landStyle !== null);
    if (pressedSelection) setSelection(pressedSelection);
    else if (selection) clearSelection();
    else onPress?.(press);
  }

  function handleLongPress(press: MapPress): void {
    const pressedSelection = findSelection(press, isLandUnlocked);
    if (pressedSelection) setSelection(pressedSelection);
  }

  return (
    <TopoMap
      {...mapProps}
      ref={ref}
      land={landStyle}
      badges={
        <>
          {hasCurrentLandBadge && userLocation && (
            <CurrentLandBadge
              fix={userLocation}
              onPress={({ lat, lon }) =>
                setSelection({ layer: 'land', coordinate: { lat, lon }, trailId: null })
              }
            />
          )}
          {landStyle && viewport && <CoverageBadge viewport={viewport} />}
          <AlertLayerBadge mapAlerts={mapAlerts} />
        </>
      }
      overlays={[...mapAlerts.overlays, ...overlays, ...selectionOverlays]}
      padding={selection && cardHeight !== null ? { ...padding, bottom: cardHeight } : padding}
      onPress={handlePress}
      onLongPress={handleLongPress}
      onViewportChange={(nextViewport, cause) => {
        setViewport(nextViewport);
        onViewportChange?.(nextViewport, cause);
      }}
    />
  );
}

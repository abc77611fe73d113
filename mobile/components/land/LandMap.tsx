import { isInBbox } from '@lodgepole/core/geo/bbox';
import type { Viewport } from '@lodgepole/core/map/camera';
import { buildParcelOverlay } from '@lodgepole/core/map/overlays/landOverlays';
import { buildPinOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import type { Fix } from '@lodgepole/core/track/fix';
import { compact } from 'es-toolkit';
import {
  type ComponentProps,
  type ReactElement,
  type RefObject,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useHasFeature } from '../../lib/billing/useTier';
import { useLandStyle } from '../../lib/land/landLayerStore';
import { useLandAtPoint } from '../../lib/land/landQueries';
import type { LandInspector } from '../../lib/land/useLandInspector';
import { useTileSets } from '../../lib/map/useTileSets';
import { useIsRecording } from '../../lib/recording/recordingStore';
import { useTheme } from '../../lib/theme/theme';
import { TopoMap, type TopoMapHandle } from '../map/TopoMap';
import { CoverageBadge } from './CoverageBadge';
import { CurrentLandBadge } from './CurrentLandBadge';

interface LandMapProps extends Omit<ComponentProps<typeof TopoMap>, 'ref' | 'land'> {
  ref: RefObject<TopoMapHandle | null>;
  inspector: LandInspector;
  userLocation: Fix | null;
}

/** A full-screen `TopoMap` with the land layer, its badges, and the inspector's pin and outline. */
export function LandMap({
  ref,
  inspector: { selection, cardHeight, selectPoint },
  userLocation,
  overlays = [],
  badges,
  padding,
  onViewportChange,
  ...mapProps
}: LandMapProps): ReactElement {
  const { scheme } = useTheme();
  const tileSets = useTileSets();
  const landStyle = useLandStyle();
  const isUnlocked = useHasFeature('landOwnership');
  const isRecording = useIsRecording();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const point = selection?.coordinate ?? null;
  const land = useLandAtPoint(point).data;
  const isUserInView = !viewport || (userLocation && isInBbox(userLocation, viewport.bbox));
  // Over a distant view the badge would seem to describe that view, but a hike needs its warnings.
  const hasCurrentLandBadge = isUnlocked && !point && (isUserInView || isRecording);

  useEffect(() => {
    if (point) ref.current?.moveCamera({ center: point });
  }, [point, ref]);

  const pinOverlay = useMemo(
    () => point && buildPinOverlay(point, scheme, 'land-pin'),
    [point, scheme],
  );
  const parcelOverlay = useMemo(
    () => land && buildParcelOverlay(land, tileSets, scheme),
    [land, tileSets, scheme],
  );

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
              onPress={() => selectPoint({ coordinate: userLocation, trailId: null })}
            />
          )}
          {landStyle && viewport && <CoverageBadge viewport={viewport} />}
          {badges}
        </>
      }
      overlays={compact([...overlays, pinOverlay, parcelOverlay])}
      padding={point && cardHeight !== null ? { ...padding, bottom: cardHeight } : padding}
      onViewportChange={(nextViewport, cause) => {
        setViewport(nextViewport);
        onViewportChange?.(nextViewport, cause);
      }}
    />
  );
}
